import {
  formatDay,
  hashOf,
  seededRandom,
  upperCase,
  ZODIAC,
  type Gender,
  type PlainDate,
  type Sign,
} from '@ruya/core';
import { ELEMENTS } from '../elements';
import { SETTINGS } from '../settings';
import { compose } from './composition';
import type { PictureContent, SymbolPicture } from './content';
import { figureBoxes } from './figure-room';
import { Layout } from './layout';
import { moodOf } from './mood';
import type { Scene, SceneElement, SceneEmblem, SceneFigure, Tone } from './scene';

export interface DreamBrief {
  /** Lexicon ids, the most central first. */
  symbols: readonly string[];
  tone: Tone;
  sign: Sign;
  gender: Gender;
  date: PlainDate;
  /** The same for every picture of one dream. */
  seed: string;
  /** 0 for the first picture, 1 for the second, and so on. */
  variant: number;
}

const MOST_ELEMENTS = 3;
const MOST_EMBLEMS = 2;
const MOST_SYMBOLS = 4;
const MOST_ENGLISH_NAMES = 6;

interface Cast {
  elements: SceneElement[];
  emblems: SceneEmblem[];
  /** The caption's name for the most central symbol that found a place and has one. */
  title?: string;
}

/** Places the symbols in order: as a part of the scene where there is room, or else as an emblem. */
function cast(pictures: SymbolPicture[], layout: Layout): Cast {
  const { elements, emblems }: Cast = { elements: [], emblems: [] };
  const titles: string[] = [];
  const coat = pictures.map(({ wears }) => wears).find((ink) => ink === 'white' || ink === 'black');
  for (const { element: name, emblem: icon, color, title } of pictures) {
    if (elements.length + emblems.length === MOST_SYMBOLS) break;
    if (elements.some((other) => other.name === name) || emblems.some((other) => other.icon === icon))
      continue;
    const place = name && elements.length < MOST_ELEMENTS && layout.element(ELEMENTS[name]);
    const medallion =
      !place && icon && emblems.length < MOST_EMBLEMS && layout.emblem(elements.length + emblems.length);
    if (name && place) {
      const own = (ELEMENTS[name].coated && elements.length === 0 && coat) || color;
      elements.push({ name, box: place, ...(own && { color: own }) });
    } else if (icon && medallion) emblems.push({ icon, box: medallion, color: color ?? 'violet' });
    if (title && (place || medallion)) titles.push(title);
  }
  return { elements, emblems, title: titles[0] };
}

export function planScene(content: PictureContent, brief: DreamBrief): Scene {
  const { sign, gender, tone, variant } = brief;
  const pictures = brief.symbols.flatMap((id) => content.symbols.get(id) ?? []);
  const mood = moodOf(pictures, brief, seededRandom(brief.seed));
  const { setting, pose, time, weather, dress } = mood;
  const seed = `${hashOf(brief.seed)}/${variant}`;
  const random = seededRandom(seed);
  const { at, scale, ...view } = compose(mood, variant, hashOf(`order/${brief.seed}`), random);
  const figure: SceneFigure = {
    gender,
    sign,
    pose,
    at,
    scale,
    color: dress,
    winged: pose === 'flying' && setting !== 'underwater',
  };
  const layout = new Layout({ ...view, scale }, SETTINGS[setting], figureBoxes(figure), random);
  const constellation = layout.constellation();
  const { elements, emblems, title } = cast(pictures, layout);
  const place = content.settings[setting];
  return {
    ...view,
    seed,
    setting,
    time,
    weather,
    tone,
    mirrored: (hashOf(brief.seed) + variant) % 2 === 1,
    figure,
    elements,
    emblems,
    constellation,
    caption: {
      title:
        title && variant % 2 === 0
          ? `${place.within} ${title}`
          : (content.weathers[weather] ?? place.titles[time]),
      subtitle: upperCase(`${ZODIAC[sign].name} · ${formatDay(brief.date)}`),
    },
    english: {
      setting: place.en,
      pose: content.poses[pose],
      motif: content.motifs[sign],
      symbols: [...new Set(pictures.flatMap(({ en }) => en ?? []))].slice(0, MOST_ENGLISH_NAMES),
    },
  };
}
