import type { Random } from '@ruya/core';
import type { Art, Color } from '../shapes/art';

/** Where a thing belongs: in the air, on the horizon, on the near ground, on the water or in it. */
export type Habitat = 'sky' | 'far' | 'ground' | 'afloat' | 'swims';

/** A symbol that is drawn as part of the scene. */
export interface Element {
  habitat: Habitat;
  /** Its width and height in pixels when there is room for it. */
  size: readonly [width: number, height: number];
  /** Faces +x, at any scale. `color` is given when the dream names one. */
  draw: (random: Random, color?: Color) => Art;
  /** Takes a white or black coat from the dream. */
  coated?: boolean;
  /** Can't be shown under water. */
  surface?: boolean;
  /** Needs no ground under its middle. */
  spans?: boolean;
}

export const element = (habitat: Habitat, width: number, height: number, draw: Element['draw']): Element => ({
  habitat,
  size: [width, height],
  draw,
});
