import type { Random } from '@ruya/core';
import { hashOf, seededRandom, type Gender, type PlainDate, type Sign } from '@ruya/core';
import { SETTINGS } from '../settings';
import { nth } from '../shapes/geometry';
import { subtitleOf, titleOf } from './caption';
import { cast, type Cast } from './cast';
import { compose, viewpointsFor } from './composition';
import type { PictureContent, SymbolPicture } from './content';
import { figureBoxes } from './figure-room';
import { Layout } from './layout';
import type { Mood } from './mood';
import { moodOf } from './mood';
import type { Scene, SceneFigure, Tone, Viewpoint } from './scene';

export interface DreamBrief {
  /** Lexicon ids, the most central first. */
  symbols: readonly string[];
  /** Those of them that are acts of others. They give the figure no pose. */
  watched?: readonly string[];
  tone: Tone;
  sign: Sign;
  gender: Gender;
  date: PlainDate;
  /** The same for every picture of one dream. */
  seed: string;
  /** 0 for the first picture, 1 for the second, and so on. */
  variant: number;
}

const MOST_ENGLISH_NAMES = 6;

type Arrangement = Cast & Pick<Scene, 'viewpoint' | 'horizon' | 'shore' | 'orb' | 'figure' | 'constellation'>;

function arrange(
  pictures: SymbolPicture[],
  mood: Mood,
  { gender, sign }: DreamBrief,
  viewpoint: Viewpoint,
  random: Random,
): Arrangement {
  const { pose, setting, dress } = mood;
  const { at, scale, ...view } = compose(mood, viewpoint, random);
  const winged = pose === 'flying' && setting !== 'underwater';
  const devout = pictures.some((picture) => picture.devout);
  const figure: SceneFigure = { gender, sign, pose, at, scale, color: dress, winged, devout };
  const layout = new Layout({ ...view, at, scale }, SETTINGS[setting], figureBoxes(figure), random);
  return { ...view, figure, constellation: layout.constellation(), ...cast(pictures, layout) };
}

export function planScene(content: PictureContent, brief: DreamBrief): Scene {
  const { sign, tone, variant } = brief;
  const pictures = brief.symbols.flatMap((id) => {
    const picture = content.symbols.get(id);
    return !picture || (picture.pose && brief.watched?.includes(id)) ? [] : picture;
  });
  const mood = moodOf(pictures, brief, seededRandom(brief.seed));
  const { setting, pose, time, weather } = mood;
  const seed = `${hashOf(brief.seed)}/${variant}`;
  const viewpoints = viewpointsFor(pose, variant, hashOf(`view/${brief.seed}`) % 3 === 0);
  const tries = viewpoints.map((viewpoint) => arrange(pictures, mood, brief, viewpoint, seededRandom(seed)));
  const central = pictures.find(({ element }) => element)?.element;
  const { lead, ...arrangement } =
    tries.find(({ elements }) => elements[0]?.name === central) ?? nth(tries, 0);

  return {
    ...arrangement,
    seed,
    setting,
    time,
    weather,
    tone,
    mirrored: (hashOf(brief.seed) + variant) % 2 === 1,
    caption: {
      title: titleOf(content, mood, variant % 2 === 0 ? lead : undefined),
      subtitle: subtitleOf(sign, brief.date),
    },
    english: {
      setting: content.settings[setting].en,
      pose: content.poses[pose],
      motif: arrangement.figure.devout ? `the stars of ${sign} overhead` : content.motifs[sign],
      symbols: [...new Set(pictures.flatMap(({ en }) => en ?? []))].slice(0, MOST_ENGLISH_NAMES),
    },
  };
}
