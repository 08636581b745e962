import { ELEMENTS } from '../elements';
import type { SymbolPicture } from './content';
import type { Layout } from './layout';
import type { SceneElement, SceneEmblem } from './scene';

const MOST_ELEMENTS = 3;
const MOST_EMBLEMS = 2;
const MOST_SYMBOLS = 4;

export interface Cast {
  elements: SceneElement[];
  emblems: SceneEmblem[];
  /** The caption's name for the most central symbol that found a place and has one. */
  title?: string;
}

/** Places the symbols in order: as a part of the scene where there is room, or else as an emblem. */
export function cast(pictures: SymbolPicture[], layout: Layout): Cast {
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
