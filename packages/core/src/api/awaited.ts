import * as z from 'zod';
import { placeInLineSchema } from './fields';

/** What becomes of a generated text. It is `blocked` where she wrote crisis wording. */
export const AWAITED_STATUSES = ['pending', 'ready', 'failed', 'blocked'] as const;

/** The fields of a dream, a reading and a mood entry by which she waits for its text. */
export const awaitedSchema = z.object({
  status: z.enum(AWAITED_STATUSES),
  /** Only while it waits for the language model, and not in lists. */
  line: placeInLineSchema.optional(),
});

export type AwaitedState = z.infer<typeof awaitedSchema>;
