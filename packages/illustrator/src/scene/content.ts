import { ContentFolder, failOn, type ContentProblem } from '@ruya/content';
import { SIGNS } from '@ruya/core';
import * as z from 'zod';
import { ELEMENT_NAMES } from '../elements';
import { POSE_NAMES } from '../figures/poses';
import { SETTING_NAMES } from '../settings';
import { hasIcon } from '../shapes/icons';
import { INK_NAMES } from '../shapes/inks';
import { TIMES, WEATHERS } from './scene';

const words = z.string().min(1);
const ink = z.enum(INK_NAMES);

const symbolSchema = z.strictObject({
  en: words.optional(),
  setting: z.enum(SETTING_NAMES).optional(),
  /** Where it usually is. Counts only when the dream names no place. */
  near: z.enum(SETTING_NAMES).optional(),
  pose: z.enum(POSE_NAMES).optional(),
  time: z.enum(TIMES).optional(),
  weather: z.enum(WEATHERS).optional(),
  element: z.enum(ELEMENT_NAMES).optional(),
  emblem: z.string().refine(hasIcon, 'no icon has this name').optional(),
  color: ink.optional(),
  wears: ink.optional(),
  /** Belongs to worship. */
  devout: z.literal(true).optional(),
  /** Says something of a person, and is drawn only where the dream names nobody. */
  unnamed: z.literal(true).optional(),
  /** What a caption may call it. */
  title: words.optional(),
});

const wordingSchema = z.strictObject({
  settings: z.record(
    z.enum(SETTING_NAMES),
    z.strictObject({ en: words, within: words.optional(), titles: z.record(z.enum(TIMES), words) }),
  ),
  anywhere: words,
  weathers: z.partialRecord(z.enum(WEATHERS), words),
  poses: z.record(z.enum(POSE_NAMES), words),
  motifs: z.record(z.enum(SIGNS), words),
});

export type SymbolPicture = z.infer<typeof symbolSchema>;

export interface PictureContent extends z.infer<typeof wordingSchema> {
  /** By lexicon id. */
  symbols: ReadonlyMap<string, SymbolPicture>;
}

export function loadPictureContent(content = new ContentFolder()): PictureContent {
  const symbols = new Map<string, SymbolPicture>();
  const problems: ContentProblem[] = [];
  for (const { file, data } of content.readAll('pictures/symbols', z.record(z.string(), symbolSchema))) {
    for (const [id, picture] of Object.entries(data)) {
      if (symbols.has(id))
        problems.push(content.problem(file, [id], `${id} is already pictured in another file`));
      symbols.set(id, picture);
    }
  }
  failOn(problems);
  return { ...content.read('pictures/wording.yaml', wordingSchema), symbols };
}
