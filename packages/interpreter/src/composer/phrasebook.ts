import { gather, type ContentFolder } from '@ruya/content';
import { ELEMENTS, SIGNS, type Sign } from '@ruya/core';
import * as z from 'zod';
import { phraseSchema, THEMES, TONES } from '../lexicon/symbol';
import { proseSchema } from '../wording';
import { WORD_LISTS } from './retelling/rules';
import { slotsOf } from './slots';

export const FEELINGS = [
  'fear',
  'anxiety',
  'helplessness',
  'sadness',
  'anger',
  'shame',
  'guilt',
  'jealousy',
  'loneliness',
  'disgust',
  'surprise',
  'longing',
  'joy',
  'calm',
  'affection',
] as const;
export type FeelingName = (typeof FEELINGS)[number];

/** The lexicon's themes, and four that only a whole dream can have. */
export const SUBJECTS = [...THEMES, 'mourning', 'farewell', 'worry', 'unnamed'] as const;
export type Subject = (typeof SUBJECTS)[number];

/** What a piece of counsel serves. It names its kind as a slot, and each theme has an aim of every kind. */
const AIMS = ['calm', 'insight', 'action', 'kindness', 'release'] as const;

/** Sentences that may hold the given slots and no others. */
const pool = (...slots: string[]): z.ZodArray<z.ZodString> =>
  z
    .array(
      proseSchema.refine(
        (sentence) => slotsOf(sentence).every((slot) => slots.includes(slot)),
        `has an unknown slot; it may have: ${slots.join(', ') || 'none'}`,
      ),
    )
    .min(1);
const phrases = z.array(phraseSchema).min(1);

const themeSchema = z.strictObject({
  aims: z.record(z.enum(AIMS), proseSchema),
  meanings: pool(),
  questions: pool(),
  steps: pool(),
  affirmations: pool(),
});
const signSchema = z.strictObject({ gifts: pool(), guidance: pool(...AIMS) });

const feelingSchema = z.strictObject({
  noun: proseSchema,
  tone: z.enum(TONES),
  themes: z.array(z.enum(THEMES)),
  words: phrases,
  /** Beginnings of words by which a sentence of ours would claim this feeling. */
  claims: phrases,
  openings: pool(),
});

const SCHEMAS = {
  feelings: z.record(z.enum(FEELINGS), feelingSchema),
  openings: z.strictObject({
    eased: pool('from', 'to'),
    darkened: pool('from', 'to'),
    denied: pool('feeling'),
  }),
  ties: z.strictObject({
    pair: pool('a', 'b', 'essenceA', 'essenceB'),
    single: pool('a', 'essenceA'),
    mishap: pool('moment'),
    departed: pool('who'),
    dear: pool('who'),
  }),
  mishaps: z.partialRecord(z.enum(THEMES), phrases),
  names: z.record(z.string(), z.string()),
  comfort: z.strictObject({
    nightmare: pool(),
    mourning: pool(),
    farewell: pool(),
    peril: pool(),
    violation: pool(),
    expecting: pool(),
  }),
  groundings: z.record(z.enum(TONES), pool()),
  elements: z.record(z.enum(ELEMENTS), pool(...AIMS, 'sign', 'gift')),
  address: z.strictObject({ opening: proseSchema, rulers: z.array(z.string()), levity: phrases }),
  situations: z.strictObject({
    loved: phrases,
    departed: phrases,
    ago: phrases,
    dying: phrases,
    harm: phrases,
    violation: phrases,
    expecting: phrases,
    tears: phrases,
    nightmare: phrases,
    manners: phrases,
  }),
  retelling: z.strictObject({
    quoting: pool('words'),
    appearing: proseSchema,
    untold: proseSchema,
    pronouns: z.record(z.string(), z.string()),
    keptJoiners: z.record(z.string(), z.string()),
    bridges: z.strictObject({ opening: phraseSchema, later: phrases, last: phraseSchema }),
    ...(Object.fromEntries(WORD_LISTS.map((name) => [name, phrases])) as Record<
      (typeof WORD_LISTS)[number],
      typeof phrases
    >),
  }),
};

type Parts = { [Part in keyof typeof SCHEMAS]: z.infer<(typeof SCHEMAS)[Part]> };

/** All the Turkish that the composer writes with. */
export interface Phrasebook extends Parts {
  themes: Record<Subject, z.infer<typeof themeSchema>>;
  signs: Record<Sign, z.infer<typeof signSchema>>;
}

export function loadPhrasebook(content: ContentFolder): Phrasebook {
  const readEach = (folder: string, schemas: [string, z.ZodType][]): object =>
    Object.fromEntries(
      gather(schemas.map(([name, schema]) => () => [name, content.read(`${folder}/${name}.yaml`, schema)])),
    );
  const [parts, themes, signs] = gather([
    () => readEach('composer', Object.entries(SCHEMAS)),
    () =>
      readEach(
        'composer/themes',
        SUBJECTS.map((subject) => [subject, themeSchema]),
      ),
    () =>
      readEach(
        'composer/signs',
        SIGNS.map((sign) => [sign, signSchema]),
      ),
  ]);
  return { ...parts, themes, signs } as Phrasebook;
}
