import type { Random } from '@ruya/core';
import type { Scene } from '../scene/scene';
import type { Layer } from '../styles/style';

/** A place, from back to front. Far symbols stand before `distance`, near ones and the figure before `near`. */
export interface Stage {
  distance: Layer[];
  near: Layer[];
  foreground: Layer[];
}

export interface Setting {
  /** What lies between the horizon and the near ground. */
  middle: 'land' | 'water' | 'air' | 'deep';
  /** The outside is seen only through an opening. */
  enclosed?: boolean;
  /** Open country, where a style may plant trees of its own. */
  wild?: boolean;
  stage: (scene: Scene, random: Random) => Stage;
}

/** The opening of an enclosed setting: its sides, and how high far things may reach. */
export const OPENING = { left: 150, right: 930, top: 640 };
