import { ELEMENTS } from '../elements';
import { PEOPLE } from '../elements/people';
import type { SymbolPicture } from './content';
import type { Layout } from './layout';
import type { SceneElement, SceneEmblem } from './scene';

/** How many may be shown, and how far down the dream's symbols one may stand and still be. */
const LIMITS = { elements: 3, emblems: 2, shown: 4, elementRank: 5, emblemRank: 3, titleRank: 2 };

export interface Cast {
  elements: SceneElement[];
  emblems: SceneEmblem[];
  /** The central symbol that was shown and that a caption may name. */
  lead?: SymbolPicture;
}

/** Shows each central symbol as a part of the scene where there is room, or else as an emblem. */
export function cast(pictures: SymbolPicture[], layout: Layout): Cast {
  const { elements, emblems }: Cast = { elements: [], emblems: [] };
  const namesSomeone = pictures.some(({ element, unnamed }) => element && element in PEOPLE && !unnamed);
  const drawable = pictures.filter(
    ({ element, emblem, unnamed }) => (element ?? emblem) && !(unnamed && namesSomeone),
  );
  const coat = pictures.map(({ wears }) => wears).find((ink) => ink === 'white' || ink === 'black');
  const isShown = ({ element, emblem }: SymbolPicture): boolean =>
    elements.some(({ name }) => name === element) || emblems.some(({ icon }) => icon === emblem);

  const addElement = ({ element: name, color: usual }: SymbolPicture): void => {
    const box = name && elements.length < LIMITS.elements && layout.element(ELEMENTS[name]);
    if (!name || !box) return;
    const color = (ELEMENTS[name].coated && elements.length === 0 && coat) || usual;
    elements.push({ name, box, ...(color && { color }) });
  };
  const addEmblem = ({ emblem: icon, color = 'violet' }: SymbolPicture): void => {
    const shown = elements.length + emblems.length;
    const box = icon && emblems.length < LIMITS.emblems && shown < LIMITS.shown && layout.emblem(shown);
    if (icon && box) emblems.push({ icon, box, color });
  };
  const offer = (count: number, add: (picture: SymbolPicture) => void): void => {
    for (const picture of drawable.slice(0, count)) if (!isShown(picture)) add(picture);
  };

  // The most central symbol chooses first. Then come the things that need ground, since an emblem fits anywhere.
  offer(1, addElement);
  offer(1, addEmblem);
  offer(LIMITS.elementRank, addElement);
  offer(LIMITS.emblemRank, addEmblem);
  return {
    elements,
    emblems,
    lead: drawable.slice(0, LIMITS.titleRank).find((picture) => picture.title && isShown(picture)),
  };
}
