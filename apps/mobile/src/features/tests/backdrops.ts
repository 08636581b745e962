import type { TestBackdrop } from '@ruya/core';
import { circle, sparkle, wave } from '@/ui';

/** The artwork's own coordinates. */
export const ART_BOX: [number, number] = [160, 190];

/** Two silhouettes, one behind the other, and what is drawn over them in gold. */
interface Backdrop {
  far: string;
  near: string;
  gold: string;
}

const TO_GROUND = 'V190H0Z';

const dome = (x: number, y: number, r: number): string =>
  `L${x - r} ${y}a${r} ${r} 0 0 1 ${r} ${-r}v-4 4a${r} ${r} 0 0 1 ${r} ${r}`;
const tower = (x: number, top: number, foot: number, half: number): string =>
  `L${x - half} ${foot}V${top + half * 4}L${x} ${top}l${half} ${half * 4}V${foot}`;
const cypress = (x: number, top: number, foot: number): string =>
  `L${x - 2} ${foot}Q${x - 11} ${foot - 14} ${x} ${top}Q${x + 11} ${foot - 14} ${x + 2} ${foot}`;
const lit = (x: number, y: number): string => `M${x} ${y}v-4l1.5-2 1.5 2v4Z`;
const tulip = (x: number, y: number): string =>
  `M${x - 0.3} ${y + 12}v-8q-4-1-3-8l2 3 1.3-4 1.3 4 2-3q1 7-3 8v8Z`;
const glint = (x: number, y: number, half: number): string =>
  `M${x - half} ${y}q${half} -1.6 ${half * 2} 0q${-half} 1.6 ${-half * 2} 0Z`;

export const BACKDROPS: Record<TestBackdrop, Backdrop> = {
  stars: {
    far: `M0 178Q80 138 160 178${TO_GROUND}`,
    near: `M0 192Q80 152 160 192${TO_GROUND}`,
    gold:
      sparkle(80, 172, 6) +
      sparkle(46, 165, 3) +
      sparkle(114, 165, 3) +
      sparkle(20, 146, 4) +
      sparkle(140, 146, 4),
  },
  clouds: {
    far: `M0 146a15 15 0 0 1 24 8a14 14 0 0 1 24 10h62a14 14 0 0 1 22-12a17 17 0 0 1 28-8${TO_GROUND}`,
    near: `M0 172a14 14 0 0 1 24 0a17 17 0 0 1 31 2a15 15 0 0 1 26 0a19 19 0 0 1 34-2a14 14 0 0 1 23 0a14 14 0 0 1 22 0${TO_GROUND}`,
    gold: sparkle(18, 130, 4) + sparkle(144, 126, 3),
  },
  hills: {
    far: `M0 158l22-20 16 15 9-6 26 20 30-12 10 4 25-25 22 22${TO_GROUND}`,
    near: `M0 170q34-12 72 4t88-8${TO_GROUND}`,
    gold: 'M22 138l6 5.6-4-1-2 3-2-3-4 1ZM138 134l7 7-4.5-1.5-2.5 4-2.5-4-4.5 1.5Z',
  },
  sea: {
    far: `M0 156H160${TO_GROUND}`,
    near: wave(0, 178, 20, 6, 8) + TO_GROUND,
    gold:
      glint(80, 160, 26) + glint(77, 165, 17) + glint(83, 170, 10) + glint(22, 163, 7) + glint(138, 166, 8),
  },
  city: {
    far: `M0 162${tower(12, 124, 162, 2)}${dome(28, 160, 11)}${tower(44, 134, 162, 2)}H62v-6h14v8h22v-5h26${tower(138, 122, 160, 6)}H160${TO_GROUND}`,
    near: `M0 174l12-7 12 7h10v-5h18v7l14-8 14 8${dome(98, 176, 9)}H118v-6l12-6 12 6v5h18${TO_GROUND}`,
    gold:
      lit(10.5, 181) + lit(41.5, 179) + lit(64.5, 182) + lit(96.5, 181) + lit(128.5, 178) + lit(136.5, 155),
  },
  garden: {
    far: `M0 166${cypress(12, 118, 164)}${cypress(29, 136, 163)}Q80 156 128 163${cypress(131, 138, 163)}${cypress(148, 116, 164)}H160${TO_GROUND}`,
    near: `M0 176q80-12 160 0${TO_GROUND}`,
    gold: tulip(56, 173) + tulip(80, 170) + tulip(104, 173) + circle(68, 180, 1) + circle(92, 180, 1),
  },
};
