import * as z from 'zod';
import { signSchema } from './fields';

export const compatibilityParamsSchema = z.object({ a: signSchema, b: signSchema });

/** What one thing says of a pair: whom it joins ("Ateş ve Hava"), and its points out of 100. */
const factorSchema = z.object({ title: z.string(), points: z.int().min(0).max(100) });

export const compatibilitySchema = z.object({
  signA: signSchema,
  signB: signSchema,
  /** The same in both directions. */
  score: z.int().min(0).max(100),
  elementNote: z.string(),
  planetNote: z.string(),
  modalityNote: z.string(),
  aspectNote: z.string(),
  /** From the side of `signA`, as is the headline. */
  loveText: z.string(),
  headline: z.string(),
  /** What the score is made of. */
  factors: z.object({
    element: factorSchema,
    planet: factorSchema,
    modality: factorSchema,
    aspect: factorSchema,
  }),
});

export type Compatibility = z.infer<typeof compatibilitySchema>;
export type CompatibilityFactor = keyof Compatibility['factors'];
