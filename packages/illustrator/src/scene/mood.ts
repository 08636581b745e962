import { inTurn, pickOne, ZODIAC, type Element, type Random, type Sign } from '@ruya/core';
import { POSES, type PoseName } from '../figures/poses';
import type { SettingName } from '../settings';
import type { InkName } from '../shapes/inks';
import type { SymbolPicture } from './content';
import type { Time, Tone, Weather } from './scene';

export interface Mood {
  setting: SettingName;
  /** The dream itself named the place. */
  placeNamed: boolean;
  pose: PoseName;
  time: Time;
  weather: Weather;
  dress: InkName;
}

const PLACES: Record<Tone, SettingName[]> = {
  bright: ['garden', 'meadow', 'sea', 'lake'],
  neutral: ['lake', 'sea', 'meadow', 'mountains', 'road'],
  dark: ['forest', 'mountains', 'lake', 'sea'],
};

const STANCES: Record<Tone, PoseName[]> = {
  bright: ['standing', 'reaching', 'walking'],
  neutral: ['standing', 'reaching', 'walking'],
  dark: ['standing', 'walking'],
};

const HOURS: Record<Tone, Time[]> = {
  bright: ['dawn', 'dusk', 'day'],
  neutral: ['dusk', 'night', 'dawn'],
  dark: ['night', 'dusk', 'night'],
};
const SKIES: Record<Tone, Weather[]> = {
  bright: ['clear'],
  neutral: ['clear', 'clear', 'cloudy'],
  dark: ['fog', 'cloudy', 'clear'],
};

/** A second and third picture show the same action at another moment. */
const MOMENTS: Record<PoseName, PoseName[]> = {
  standing: ['standing', 'reaching', 'sitting'],
  reaching: ['reaching', 'standing', 'walking'],
  walking: ['walking', 'standing', 'reaching'],
  running: ['running', 'walking', 'running'],
  dancing: ['dancing', 'reaching', 'dancing'],
  sitting: ['sitting', 'standing', 'sitting'],
  flying: ['flying', 'floating', 'flying'],
  floating: ['floating', 'floating', 'flying'],
  swimming: ['swimming', 'floating', 'swimming'],
};

const DRESSES: Record<Element, InkName[]> = {
  fire: ['red', 'wine', 'violet'],
  earth: ['coral', 'wine', 'teal'],
  air: ['blue', 'pink', 'violet'],
  water: ['violet', 'teal', 'coral'],
};

/** The most central symbol that says anything about a matter decides it. `random` is the dream's, not the variant's. */
export function moodOf(
  pictures: SymbolPicture[],
  { tone, sign, variant }: { tone: Tone; sign: Sign; variant: number },
  random: Random,
): Mood {
  const said = <K extends keyof SymbolPicture>(key: K): SymbolPicture[K] | undefined =>
    pictures.find((picture) => picture[key])?.[key];
  const action = said('pose') ?? pickOne(STANCES[tone], random);
  const place =
    said('setting') ??
    (action === 'flying' || action === 'floating' ? 'sky' : said('near')) ??
    pickOne(PLACES[tone], random);
  const setting = action === 'swimming' ? 'underwater' : place;
  const underwater = setting === 'underwater';
  return {
    setting,
    placeNamed: said('setting') === setting || underwater,
    pose: inTurn(MOMENTS[underwater && !POSES[action].airborne ? 'swimming' : action], variant),
    time: said('time') ?? inTurn(HOURS[tone], variant),
    weather: underwater ? 'clear' : (said('weather') ?? inTurn(SKIES[tone], variant)),
    dress: said('wears') ?? inTurn(DRESSES[ZODIAC[sign].element], variant),
  };
}
