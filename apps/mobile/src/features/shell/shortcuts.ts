import { SPREAD_NAMES } from '@ruya/core';
import type { Shortcut } from '@/device/types';

export const SHORTCUTS: Shortcut[] = [
  { title: 'Rüyanı yaz', href: '/dream/new', symbol: 'square.and.pencil' },
  { title: SPREAD_NAMES.daily, href: '/cards/daily', symbol: 'sparkles' },
];
