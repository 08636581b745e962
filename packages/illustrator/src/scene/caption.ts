import { formatDay, upperCase, ZODIAC, type PlainDate, type Sign } from '@ruya/core';
import { ELEMENTS } from '../elements';
import { SETTINGS } from '../settings';
import type { PictureContent, SymbolPicture } from './content';
import type { Mood } from './mood';

/** Names the lead symbol if there is one, and otherwise the weather or the place. */
export function titleOf(
  content: PictureContent,
  { setting, placeNamed, time, weather }: Mood,
  lead?: SymbolPicture,
): string {
  const place = content.settings[setting];
  if (!lead?.title) return content.weathers[weather] ?? place.titles[time];
  const habitat = lead.element && ELEMENTS[lead.element].habitat;
  const isThere = habitat === 'sky' ? setting === 'sky' : !(habitat === 'far' && SETTINGS[setting].enclosed);
  // An emblem hovers over the scene, and is not in its place.
  const fits = lead.near === setting || (placeNamed && habitat && isThere);
  return `${(fits && place.within) || content.anywhere} ${lead.title}`;
}

export const subtitleOf = (sign: Sign, date: PlainDate): string =>
  upperCase(`${ZODIAC[sign].name} · ${formatDay(date)}`);
