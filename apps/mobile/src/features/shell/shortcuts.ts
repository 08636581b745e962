import { SPREAD_NAMES } from '@ruya/core';
import type { Shortcut } from '@/device/types';

export const SHORTCUTS: Shortcut[] = [
  { title: SPREAD_NAMES.daily, href: '/cards/daily', symbol: 'sparkles' },
];
