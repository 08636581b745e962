import type { Gender, Sign } from '@ruya/core';
import type { ElementName } from '../elements';
import type { PoseName } from '../figures/poses';
import type { SettingName } from '../settings';
import type { Box } from '../shapes/art';
import type { Point } from '../shapes/geometry';
import type { InkName } from '../shapes/inks';

export const WIDTH = 1080;
export const HEIGHT = 1920;
export const PAGE: Box = { x: 0, y: 0, width: WIDTH, height: HEIGHT };

/** A Story's bars cover the top and bottom 250 pixels. */
export const SAFE_AREA: Box = { x: 40, y: 250, width: 1000, height: 1420 };
export const CAPTION_AREA: Box = { x: 110, y: 262, width: 860, height: 170 };

export const TIMES = ['dawn', 'day', 'dusk', 'night'] as const;
export const WEATHERS = ['clear', 'cloudy', 'rain', 'storm', 'snow', 'fog'] as const;
export type Time = (typeof TIMES)[number];
export type Weather = (typeof WEATHERS)[number];
export type Tone = 'bright' | 'neutral' | 'dark';
export type Viewpoint = 'wide' | 'vista' | 'close' | 'portrait';

export interface SceneFigure {
  gender: Gender;
  sign: Sign;
  pose: PoseName;
  color: InkName;
  winged: boolean;
  /** At worship: nobody carries a golden figure there, and a woman covers her head and arms. */
  devout: boolean;
  /** Where the hips are. */
  at: Point;
  scale: number;
}

export interface SceneElement {
  name: ElementName;
  box: Box;
  color?: InkName;
}

export interface SceneEmblem {
  icon: string;
  box: Box;
  color: InkName;
}

/** Plain JSON, and none of her words. It is laid out with the figure facing right, then `mirrored` or not. */
export interface Scene {
  seed: string;
  setting: SettingName;
  time: Time;
  weather: Weather;
  tone: Tone;
  viewpoint: Viewpoint;
  mirrored: boolean;
  horizon: number;
  /** Where the near ground begins. */
  shore: number;
  /** The sun or the moon. */
  orb: { at: Point; radius: number };
  figure: SceneFigure;
  elements: SceneElement[];
  emblems: SceneEmblem[];
  constellation: Box;
  caption: { title: string; subtitle: string };
  /** The scene in English, for a diffusion prompt. Symbols come most central first. */
  english: { setting: string; pose: string; motif: string; symbols: string[] };
}
