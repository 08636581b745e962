import * as z from 'zod';
import { awaitedSchema } from './awaited';
import { idSchema, instantSchema, plainDateSchema, signSchema, writerSchema, writtenText } from './fields';
import { imageLinksSchema } from './images';

export const DREAM_TEXT = { min: 20, max: 3000 } as const;
export const DREAM_TITLE_MAX = 80;

export const newDreamSchema = z.object({
  id: idSchema,
  text: writtenText(DREAM_TEXT.min, DREAM_TEXT.max),
  dreamDate: plainDateSchema,
  title: writtenText(0, DREAM_TITLE_MAX).nullish(),
});

/** What is left out stays as it is. An empty or null title removes it. */
export const dreamChangesSchema = newDreamSchema
  .omit({ id: true })
  .extend({ favorite: z.boolean('true ya da false olmalı') })
  .partial();

/** In UTF-16 offsets into the stored text. */
const spanSchema = z.object({ start: z.int(), end: z.int() });

/** One mention of a symbol. `symbol` is its headword. */
export const foundSymbolSchema = z.object({ id: z.string(), symbol: z.string(), ...spanSchema.shape });

export const symbolMeaningSchema = z.object({ id: z.string(), symbol: z.string(), meaning: z.string() });

export const DREAM_ERRORS = {
  model_failed: 'Yorum bu kez hazırlanamadı. Rüyan defterinde duruyor; yeniden deneyebilirsin.',
  not_turkish:
    'Şimdilik yalnızca Türkçe yazılmış rüyaları yorumlayabiliyoruz. Rüyanı bir de Türkçe anlatır mısın?',
  not_words:
    'Yazdıklarından bir rüya çıkaramadık. Nerede olduğunu ve ne gördüğünü birkaç cümleyle anlatır mısın?',
} as const;
export type DreamError = keyof typeof DREAM_ERRORS;

export const dreamSchema = z.object({
  id: z.string(),
  userId: z.string(),
  title: z.string().nullable(),
  text: z.string(),
  dreamDate: z.string(),
  ...awaitedSchema.shape,
  summary: z.string().nullable(),
  symbols: z.array(symbolMeaningSchema),
  psychMessage: z.string().nullable(),
  guidance: z.string().nullable(),
  affirmation: z.string().nullable(),
  found: z.array(foundSymbolSchema),
  writer: writerSchema.nullable(),
  signAtTime: signSchema,
  errorCode: z.enum(Object.keys(DREAM_ERRORS) as DreamError[]).nullable(),
  createdAt: instantSchema,
  favorite: z.boolean(),
  /** She has corrected the text since its reading was written. */
  outdated: z.boolean(),
  /** Only in a search for words: where they stand in the text. */
  matches: z.array(spanSchema).optional(),
  /** Only in lists: its newest picture. */
  cover: imageLinksSchema.optional(),
});

export const pageQuerySchema = z.object({
  cursor: z.string().max(200).optional(),
  limit: z.coerce.number().int().min(1).max(100).default(20),
});

export type NewDream = z.infer<typeof newDreamSchema>;
export type DreamChanges = z.infer<typeof dreamChangesSchema>;
export type Span = z.infer<typeof spanSchema>;
export type FoundSymbol = z.infer<typeof foundSymbolSchema>;
export type SymbolMeaning = z.infer<typeof symbolMeaningSchema>;
export type Dream = z.infer<typeof dreamSchema>;

/** The five sections. */
export interface Interpretation {
  summary: string;
  symbols: SymbolMeaning[];
  psychMessage: string;
  guidance: string;
  affirmation: string;
}
