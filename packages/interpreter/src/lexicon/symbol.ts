import * as z from 'zod';

export const THEMES = [
  'pursuit',
  'threat',
  'loss',
  'exposure',
  'control',
  'confinement',
  'conflict',
  'trial',
  'burden',
  'search',
  'change',
  'journey',
  'secret',
  'freedom',
  'love',
  'belonging',
  'longing',
  'care',
  'trust',
  'voice',
  'worth',
  'abundance',
  'beginning',
  'cleansing',
  'protection',
  'faith',
  'joy',
  'peace',
] as const;
export type Theme = (typeof THEMES)[number];

export const TONES = ['bright', 'neutral', 'dark'] as const;
export type Tone = (typeof TONES)[number];

export const phraseSchema = z
  .string()
  .regex(/^[a-zçğıöşüâîû]+([ '’-][a-zçğıöşüâîû]+)*$/, 'write lower-case words, in dictionary form');

const textSchema = z.string().trim().min(1, 'is empty');
const themesSchema = z.array(z.enum(THEMES)).min(1).max(2);

const sceneSchema = z.strictObject({
  when: z.array(phraseSchema).min(1),
  reading: textSchema,
  themes: themesSchema.optional(),
  tone: z.enum(TONES).optional(),
});

export const entrySchema = z.strictObject({
  id: z.string().regex(/^[a-z]+(-[a-z]+)*$/, 'write ASCII lower-case words with hyphens'),
  name: phraseSchema,
  words: z.array(phraseSchema).default([]),
  weight: z.literal([1, 2, 3]),
  tone: z.enum(TONES),
  themes: themesSchema,
  essence: textSchema,
  tradition: textSchema,
  inner: textSchema,
  question: textSchema,
  scenes: z.array(sceneSchema).default([]),
});

export type Scene = z.infer<typeof sceneSchema>;
export type Entry = z.infer<typeof entrySchema>;

export interface DreamSymbol extends Entry {
  /** The id of its group: the name of its file. */
  group: string;
}

export interface SymbolGroup {
  id: string;
  name: string;
}
