import { flat, form, type Art, type Color } from '../shapes/art';
import { INK } from '../shapes/inks';
import { ellipse, limb, svg, type Shape } from '../shapes/paths';

/** Heads are drawn in profile around the ear, facing +x, about 100 tall. */
const PROFILES = {
  soft: 'M-4-54C14-55 30-47 35-32C37-25 38-19 37.5-14C37-10 36.5-8 38-4C40 1 43.5 5.5 46 9C47.5 12.5 44 14.5 40.5 15.5C40 17.5 41 20 42.5 22C42.2 23.8 40.3 24.6 39.2 25.2C40.6 26.2 41.4 27.6 40.6 29.4C39.2 31 37.4 31.6 37.4 33.6C38 38 37.5 43 31.5 44.5C25 45.5 16 41 8 36L-10 22C-30 20-42 4-42-16C-42-39-26-53-4-54Z',
  strong:
    'M-4-55C16-56 32-49 36-34C38-27 40.5-19 40.5-15C40-12 38.5-10 40-6C42.5 0 47 6 49 10.5C50 14 46 15.5 42 16.5C41.5 19 42.5 21.5 43.4 23.5C43 25 41.5 25.8 40.5 26.3C41.8 27.3 42.3 28.6 41.6 30C40.4 31.6 39 32.6 39.2 35C40.5 40 41 47 34 48.5C26 49.5 12 45 3 39L-12 22C-30 20-43 4-43-16C-43-40-26-54-4-55Z',
} as const;

export type Profile = keyof typeof PROFILES;

export const headShape = (profile: Profile): Shape => svg(PROFILES[profile]);

/** The eye is closed: whoever is drawn here is dreaming. */
export function face(profile: Profile, hair: Color, madeUp: boolean): Art {
  const inside = headShape(profile);
  const lips = svg('M42.5 21.5C39 21.5 36 24.5 32.5 25.6C35 28.5 38 31.5 41.5 29.8Z');
  const lashes = [
    limb('21,-4.5,0.7 18,-1.5,0.2'),
    limb('24,-3.5,0.7 22,0.3,0.2'),
    limb('27,-3.2,0.7 26.2,0.8,0.2'),
  ];
  return [
    ...[13, 10, 7].map((size) =>
      flat(ellipse([20, 12], size, size * 0.75), INK.coral, { alpha: madeUp ? 0.13 : 0.06 }),
    ),
    flat([limb('18,-7,0.4 24,-3.8,1.2 31.5,-4.8,0.5'), ...(madeUp ? lashes : [])], INK.black),
    flat(limb(madeUp ? '16,-15,0.3 25,-18,1.1 34,-16,0.8' : '16,-15,0.7 26,-17.5,1.9 36,-15.5,1.6'), hair),
    madeUp ? flat(lips, INK.red, { inside }) : flat(limb('33,25.6,0.4 41,26,0.8'), INK.tile, { inside }),
  ];
}

export const ear = (skin: Color): Art => [
  form(ellipse([-5, 2], 6.5, 10.5, -12), skin),
  flat(limb('-3,-3,0.5 -7,-2,1 -5,6,0.4'), INK.tile, { alpha: 0.5 }),
];
