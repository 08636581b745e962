import * as z from 'zod';
import { awaitedSchema } from './awaited';
import { pageQuerySchema } from './dreams';
import { instantSchema, signSchema, writerSchema } from './fields';

export const SPREADS = ['daily', 'three', 'love', 'energy'] as const;
export type Spread = (typeof SPREADS)[number];

export const SPREAD_NAMES: Record<Spread, string> = {
  daily: 'Günün kartı',
  three: 'Üç kart açılımı',
  love: 'Aşk açılımı',
  energy: 'Enerji açılımı',
};

export const spreadSchema = z.enum(SPREADS, 'Geçerli bir açılım seç');
export const newReadingSchema = z.object({ spread: spreadSchema });

/** A card as it read on the day it was drawn. */
export const drawnCardSchema = z.object({
  cardId: z.int(),
  position: z.string(),
  /** What the position stands for. */
  positionNote: z.string().nullable(),
  name: z.string(),
  keywords: z.array(z.string()),
  meaning: z.string(),
});

export const readingSchema = z.object({
  id: z.string(),
  userId: z.string(),
  spread: spreadSchema,
  cards: z.array(drawnCardSchema),
  /** Ties the cards together for her sign. Only this is waited for. */
  text: z.string().nullable(),
  /** Something to reflect on. */
  question: z.string(),
  readingDate: z.string(),
  ...awaitedSchema.shape,
  writer: writerSchema.nullable(),
  signAtTime: signSchema,
  createdAt: instantSchema,
});

export const readingListQuerySchema = pageQuerySchema.extend({ spread: spreadSchema.optional() });
export const readingPageSchema = z.object({
  items: z.array(readingSchema),
  nextCursor: z.string().nullable(),
});

/** A card's id, or `back`. */
export const cardFaceParamsSchema = z.object({ face: z.string().regex(/^(\d{1,9}|back)$/, 'Geçersiz') });

export type DrawnCard = z.infer<typeof drawnCardSchema>;
export type Reading = z.infer<typeof readingSchema>;
export type ReadingListQuery = z.infer<typeof readingListQuerySchema>;
export type ReadingPage = z.infer<typeof readingPageSchema>;
