import { MAX_TEST_QUESTIONS, TEST_BACKDROPS } from '@ruya/core';
import { proseSchema } from '@ruya/interpreter';
import * as z from 'zod';

const MAX_OUTCOMES = 100;
const MAX_OPTIONS = 12;

const nameSchema = z
  .string()
  .trim()
  .max(100)
  .regex(/^[a-z0-9]+([-_][a-z0-9]+)*$/, 'may hold only a to z, digits and hyphens, such as "yeni-ay"');

const weightSchema = z.int('must be a whole number from 0 to 100').min(0).max(100);

const outcomeSchema = z.strictObject({
  key: nameSchema,
  title: proseSchema,
  emblem: z.string().trim().optional(),
  motto: proseSchema.optional(),
  text: proseSchema,
});

const questionSchema = z.strictObject({
  text: proseSchema,
  options: z
    .array(z.strictObject({ label: proseSchema, weights: z.record(z.string(), weightSchema) }))
    .min(2)
    .max(MAX_OPTIONS),
});

export const testFileSchema = z.strictObject({
  id: nameSchema,
  title: proseSchema,
  intro: proseSchema,
  group: nameSchema,
  featured: z.boolean().default(false),
  emblem: z.string().trim(),
  backdrop: z.enum(TEST_BACKDROPS).default('stars'),
  outcomes: z.array(outcomeSchema).min(2).max(MAX_OUTCOMES),
  questions: z.array(questionSchema).min(1).max(MAX_TEST_QUESTIONS),
});

export const groupsFileSchema = z.array(z.strictObject({ id: nameSchema, name: proseSchema }));

export type TestFile = z.infer<typeof testFileSchema>;
