// A face is 600 by 1020, with x = 0 down its middle. Its window spans x ±254, and y from 84 to 886.
import type { Random } from '@ruya/core';
import { fitted, placed, type Art, type Placement } from '../shapes/art';
import { points, type Point } from '../shapes/geometry';

export const FACE = { width: 600, height: 1020 };
export const WINDOW = { half: 254, top: 84, floor: 886 };

export const VIOLET = {
  night: '#150933',
  deep: '#22104d',
  dusk: '#331a70',
  royal: '#4d2a9a',
  bright: '#6b44c0',
} as const;

/** What the window shows, from back to front. */
export type Composition = (random: Random) => Art[];

export const RANKS = [
  'ace',
  'two',
  'three',
  'four',
  'five',
  'six',
  'seven',
  'eight',
  'nine',
  'ten',
  'prince',
  'knight',
  'queen',
  'king',
] as const;
export type Suit = Record<(typeof RANKS)[number], Composition>;

export const put = (art: Art, at: Point, scale = 1, more: Placement = {}): Art =>
  placed(art, { at, scale, ...more });

/** Stands a drawing of any scale on `foot`, within a square of `size`. */
export const stand = (art: Art, [x, y]: Point, size: number, flip = false): Art =>
  fitted(art, { x: x - size / 2, y: y - size, width: size, height: size }, { standing: true, flip });

export const mirrored = (art: Art): Art => [...art, ...placed(art, { flip: true })];

/** A copy at each of "x,y x,y,turn …". */
export const arrayed = (art: Art, scale: number, places: string): Art =>
  points(places).flatMap((at, index) =>
    put(art, at, scale, { turn: Number(places.split(' ')[index]?.split(',')[2] ?? 0) }),
  );
