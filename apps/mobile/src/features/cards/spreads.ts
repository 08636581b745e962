import type { Spread } from '@ruya/core';
import { match } from 'ts-pattern';
import type { IconName } from '@/ui';

interface SpreadLook {
  icon: IconName;
  hint: string;
  /** Read before the draw. */
  invitation: string;
  /** For each card, how far it lies below the highest, in card widths. */
  drops: number[];
}

export function lookOf(spread: Spread): SpreadLook {
  return match<Spread, SpreadLook>(spread)
    .with('daily', () => ({
      icon: 'sun',
      hint: 'Güne eşlik eden tek kart',
      invitation: 'Derin bir nefes al ve bugünü aklından geçir.',
      drops: [0],
    }))
    .with('three', () => ({
      icon: 'moon',
      hint: 'Geçmiş, şimdi, gelecek',
      invitation: 'Aklını kurcalayan bir konuyu içinden geçir.',
      drops: [0, 0, 0],
    }))
    .with('love', () => ({
      icon: 'heart',
      hint: 'Kalbin, bağların, pusulan',
      invitation: 'Elini kalbine koy ve sevginin sendeki hâlini düşün.',
      drops: [0, 0.3, 0],
    }))
    .with('energy', () => ({
      icon: 'sparkle',
      hint: 'Zihin, beden, ruh',
      invitation: 'Omuzlarını gevşet ve şu an nasıl olduğunu dinle.',
      drops: [0.3, 0, 0.3],
    }))
    .exhaustive();
}
