import * as z from 'zod';
import {
  idSchema,
  instantSchema,
  monthSchema,
  placeInLineSchema,
  plainDateSchema,
  signSchema,
  writerSchema,
  writtenText,
} from './fields';

export const DREAM_TEXT = { min: 20, max: 3000 } as const;
export const DREAM_TITLE_MAX = 80;

export const newDreamSchema = z.object({
  id: idSchema,
  text: writtenText(DREAM_TEXT.min, DREAM_TEXT.max),
  dreamDate: plainDateSchema,
  title: writtenText(0, DREAM_TITLE_MAX).nullish(),
});

/** One mention of a symbol. `symbol` is its headword; the span is in UTF-16 offsets into the stored text. */
export const foundSymbolSchema = z.object({
  id: z.string(),
  symbol: z.string(),
  start: z.int(),
  end: z.int(),
});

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
  status: z.enum(['pending', 'ready', 'failed', 'blocked']),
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
  /** Only while it waits for the language model, and not in lists. */
  line: placeInLineSchema.optional(),
});

export const pageQuerySchema = z.object({
  cursor: z.string().max(200).optional(),
  limit: z.coerce.number().int().min(1).max(100).default(20),
});

export const dreamListQuerySchema = pageQuerySchema.extend({ month: monthSchema.optional() });
export const dreamSearchSchema = dreamListQuerySchema.extend({ query: writtenText(0, 100).optional() });
export const dreamPageSchema = z.object({ items: z.array(dreamSchema), nextCursor: z.string().nullable() });

/** The months in which she has dreams, newest first. */
export const dreamMonthsSchema = z.object({
  items: z.array(z.object({ month: z.string(), count: z.int() })),
});

export type NewDream = z.infer<typeof newDreamSchema>;
export type FoundSymbol = z.infer<typeof foundSymbolSchema>;
export type SymbolMeaning = z.infer<typeof symbolMeaningSchema>;
export type Dream = z.infer<typeof dreamSchema>;
export type DreamSearch = z.infer<typeof dreamSearchSchema>;
export type DreamPage = z.infer<typeof dreamPageSchema>;
export type DreamMonths = z.infer<typeof dreamMonthsSchema>;

/** The five sections. */
export interface Interpretation {
  summary: string;
  symbols: SymbolMeaning[];
  psychMessage: string;
  guidance: string;
  affirmation: string;
}
