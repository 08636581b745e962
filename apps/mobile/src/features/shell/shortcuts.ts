import { SPREAD_NAMES } from '@ruya/core';
import type { Shortcut } from '@/device/types';

/** app.json has them for iOS, and public/manifest.webmanifest for the web. prebuild.test.ts compares the three. */
export const SHORTCUTS: Shortcut[] = [
  { title: 'Rüyanı yaz', href: '/dream/new' },
  { title: SPREAD_NAMES.daily, href: '/cards/daily' },
];
