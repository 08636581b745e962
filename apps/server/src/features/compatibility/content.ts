import { failOn, gather, type ContentFolder } from '@ruya/content';
import { ELEMENTS, MODALITIES, SIGNS, type Sign } from '@ruya/core';
import { proseSchema, sentencesOf } from '@ruya/interpreter';
import * as z from 'zod';
import { ASPECTS, pairKeys, RULERS } from './pairing';

const WORDS = { min: 50, max: 80 };
/** What fits on a Story picture in two lines. */
const HEADLINE_LENGTH = 40;

const noteSchema = z.strictObject({ points: z.int().min(0).max(100), note: proseSchema });
const pairsOf = (all: readonly string[]): z.ZodType<Record<string, z.infer<typeof noteSchema>>> =>
  z.record(z.enum(pairKeys(all)), noteSchema);

const notesSchema = z.strictObject({
  names: z.record(z.enum([...ELEMENTS, ...RULERS, ...MODALITIES, ...ASPECTS]), proseSchema),
  elements: pairsOf(ELEMENTS),
  planets: pairsOf(RULERS),
  modalities: pairsOf(MODALITIES),
  aspects: z.record(z.enum(ASPECTS), noteSchema),
});

const loveSchema = z.record(
  z.enum(SIGNS),
  z.strictObject({
    headline: proseSchema.max(HEADLINE_LENGTH),
    text: proseSchema.refine((text) => {
      const words = text.split(/\s+/).length;
      return words >= WORDS.min && words <= WORDS.max;
    }, `must have ${WORDS.min} to ${WORDS.max} words`),
  }),
);

export type Notes = z.infer<typeof notesSchema>;
export type LoveTexts = Record<Sign, z.infer<typeof loveSchema>>;

const loveFile = (sign: Sign): string => `compatibility/love/${sign}.yaml`;

/** Each text is written for its own pair, so none may share its headline or a sentence with another. */
function loadLove(content: ContentFolder): LoveTexts {
  const files = gather(SIGNS.map((sign) => () => [sign, content.read(loveFile(sign), loveSchema)]));
  const love: LoveTexts = Object.fromEntries(files);
  const owners = new Map<string, string>();
  failOn(
    SIGNS.flatMap((a) =>
      SIGNS.flatMap((b) =>
        [love[a][b].headline, ...sentencesOf(love[a][b].text)].flatMap((line) => {
          const owner = owners.get(line);
          if (owner) return [content.problem(loveFile(a), [b], `"${line}" is also in ${owner}`)];
          owners.set(line, `${a} and ${b}`);
          return [];
        }),
      ),
    ),
  );
  return love;
}

export function loadCompatibilityContent(content: ContentFolder): { notes: Notes; love: LoveTexts } {
  const [notes, love] = gather<unknown>([
    () => content.read('compatibility/notes.yaml', notesSchema),
    () => loadLove(content),
  ]);
  return { notes: notes as Notes, love: love as LoveTexts };
}
