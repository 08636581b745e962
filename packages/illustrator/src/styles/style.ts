import type { Random } from '@ruya/core';
import type { Context } from '../paint/brush';
import type { Scene } from '../scene/scene';
import type { Art, Color, Part } from '../shapes/art';
import type { Point } from '../shapes/geometry';
import type { Shape } from '../shapes/paths';

export interface Palette {
  /** From overhead down to the horizon. */
  sky: readonly Color[];
  /** What distant things fade into. */
  haze: Color;
  light: Color;
  shade: Color;
  water: Color;
}

/** A picture being painted. */
export interface Sheet {
  context: Context;
  scene: Scene;
  palette: Palette;
  random: Random;
  /** Where this picture reads the noise. */
  drift: number;
}

export interface Layer {
  /** `rock` and `ground` are the land; `scenery` stands on it; `plant` frames the picture; `subject` is a symbol. */
  role: 'rock' | 'ground' | 'cloud' | 'scenery' | 'plant' | 'subject' | 'figure';
  /** From 0, close by, to 1, on the horizon. */
  depth: number;
  art: Art;
}

export interface Style {
  palette: (scene: Scene) => Palette;
  /** The sky with its clouds, stars and sun or moon. */
  sky: (sheet: Sheet) => void;
  /** What a daylight colour becomes in a layer. */
  tone: (sheet: Sheet, color: Color, layer: Layer) => Color;
  /** Shades one volume, whose colour is already toned. */
  form: (sheet: Sheet, part: Part, layer: Layer) => void;
  /** Paints gold in this style's medium. */
  gold: (sheet: Sheet, part: Part) => void;
  water: (sheet: Sheet, surface: Shape) => void;
  /** Shows an emblem's shape, with this style's ornament around it. */
  emblem: (sheet: Sheet, emblem: { shape: Shape; color: Color; centre: Point; radius: number }) => void;
  /** How thickly mist lies on the horizon in clear weather, from 0 to 1. */
  mist: number;
  /** Whether lights shed a glow. Paint and chalk cannot. */
  luminous: boolean;
  /** The colour that the figure always wears in this style. */
  dress?: Color;
  /** Scenery of the style's own. */
  props?: (sheet: Sheet) => Layer[];
  /** Works on the finished setting, before anyone steps into it. */
  backdrop?: (sheet: Sheet) => void;
  /** Stands in front of everything. */
  foreground?: (sheet: Sheet) => Layer[];
  /** Light that falls across the finished scene, before it is mirrored. */
  glare?: (sheet: Sheet) => void;
  /** The medium itself: lens, paper, chalk or frame. */
  finish: (sheet: Sheet) => void;
  caption: { face: 'script' | 'capitals'; onDark: Color; onLight: Color };
}

export const isLand = ({ role }: Layer): boolean => role === 'rock' || role === 'ground' || role === 'cloud';
export const isActor = ({ role }: Layer): boolean => role === 'subject' || role === 'figure';
