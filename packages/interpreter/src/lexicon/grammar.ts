import { gather, type ContentFolder } from '@ruya/content';
import * as z from 'zod';
import { phraseSchema } from './symbol';

/** Long lists are written as running text, with a comma after each item. */
const list = z
  .string()
  .transform((text) =>
    text
      .split(',')
      .map((item) => item.trim())
      .filter(Boolean),
  )
  .pipe(z.array(phraseSchema));

const stemsSchema = z.strictObject({
  softening: list,
  hard: list,
  vowelDrop: list,
  doubling: list,
  frontHarmony: list,
  compounds: list,
  nounsInMak: list,
  highAorist: list,
  misspellings: z.record(phraseSchema, list),
});

const everydaySchema = z.strictObject({ fixed: list, nouns: list, verbs: list, rare: list });

const signsSchema = z
  .strictObject({ forms: list, before: list, after: list, near: list })
  .partial()
  .default({});

const homonymSchema = z.strictObject({
  word: phraseSchema,
  rivals: list.optional(),
  usually: z.enum(['word', 'other']),
  otherwise: phraseSchema.optional(),
  for: signsSchema,
  against: signsSchema,
});

const figuresSchema = z.strictObject({
  idioms: list,
  framing: list,
  literal: list,
  literalHeads: list,
});
const tellingSchema = z.strictObject({
  opening: list,
  announcing: list,
  sleeping: list,
  night: list,
  closing: list,
  resuming: list,
  morning: list,
  aside: list,
  asking: list,
  daytime: list,
  introducing: list,
  remarking: list,
  greetings: list,
});
const namesSchema = z.strictObject({ names: list, before: list, after: list, endearments: list });

const syntaxSchema = z.strictObject({
  clauseOpeners: list,
  particles: list,
  articles: list,
  subjects: list,
  lightVerbs: list,
  auxiliaries: list,
  dativeVerbs: list,
  quantities: list,
  intentions: list,
  attacks: list,
  likeness: list,
  vagueNouns: list,
  denial: list,
  absence: list,
  noticing: list,
  motions: list,
  speech: list,
  roomVerbs: list,
});

export type StemFacts = z.infer<typeof stemsSchema>;
export type Homonym = z.infer<typeof homonymSchema>;

/** What the finder knows of Turkish besides the symbols. */
export interface Grammar {
  stems: StemFacts;
  everyday: z.infer<typeof everydaySchema>;
  homonyms: Homonym[];
  figures: z.infer<typeof figuresSchema>;
  telling: z.infer<typeof tellingSchema>;
  names: z.infer<typeof namesSchema>;
  syntax: z.infer<typeof syntaxSchema>;
}

const SCHEMAS: { [Part in keyof Grammar]: z.ZodType<Grammar[Part]> } = {
  stems: stemsSchema,
  everyday: everydaySchema,
  homonyms: z.array(homonymSchema),
  figures: figuresSchema,
  telling: tellingSchema,
  names: namesSchema,
  syntax: syntaxSchema,
};

export function loadGrammar(content: ContentFolder): Grammar {
  const parts = Object.entries<z.ZodType>(SCHEMAS).map(([part, schema]) => () => [
    part,
    content.read(`grammar/${part}.yaml`, schema),
  ]);
  return Object.fromEntries(gather(parts)) as Grammar;
}
