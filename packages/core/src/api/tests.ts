import * as z from 'zod';
import { idSchema, instantSchema } from './fields';

export const TEST_BACKDROPS = ['stars', 'clouds', 'hills', 'sea', 'city', 'garden'] as const;
export type TestBackdrop = (typeof TEST_BACKDROPS)[number];

export const MAX_TEST_QUESTIONS = 200;

/** A gold emblem before a backdrop. `path` is SVG path data in a square of side `size`. */
export const testArtSchema = z.object({
  path: z.string(),
  size: z.number(),
  backdrop: z.enum(TEST_BACKDROPS),
});

export const testSummarySchema = z.object({
  id: z.string(),
  title: z.string(),
  intro: z.string(),
  /** The id of one of the list's `groups`. */
  group: z.string(),
  art: testArtSchema,
  questionCount: z.int(),
});

export const testListSchema = z.object({
  items: z.array(testSummarySchema),
  groups: z.array(z.object({ id: z.string(), name: z.string() })),
});

/** A test as she sees it. Its weights and outcomes stay on the server. */
export const testSchema = testSummarySchema.extend({
  /** Changes with any question or option. Answers are sent with it. */
  version: z.string(),
  questions: z.array(z.object({ text: z.string(), options: z.array(z.object({ label: z.string() })) })),
});

export const testParamsSchema = z.object({ testId: z.string().max(100) });

export const testAnswersSchema = z.object({
  /** Made by the app, so that a resend saves no second result. */
  id: idSchema,
  version: z.string('Metin olmalı').max(100),
  /** For each question in turn, the place of the chosen option, from 0. */
  answers: z
    .array(z.int('Tam sayı olmalı').min(0, 'Sıfırdan küçük olamaz'), 'Liste olmalı')
    .max(MAX_TEST_QUESTIONS),
});

/** An outcome as it read on the day she took the test. */
export const testResultSchema = z.object({
  id: z.string(),
  userId: z.string(),
  testId: z.string(),
  testTitle: z.string(),
  outcomeKey: z.string(),
  title: z.string(),
  /** One line to keep, and to share. */
  motto: z.string().nullable(),
  text: z.string(),
  art: testArtSchema,
  /** The outcomes that her answers gave points to, hers first, with their share of all the points. */
  blend: z.array(z.object({ title: z.string(), percent: z.int() })),
  takenAt: instantSchema,
});

export const testResultPageSchema = z.object({
  items: z.array(testResultSchema),
  nextCursor: z.string().nullable(),
});

/** Her newest result of each test that she has taken. */
export const latestTestResultsSchema = z.object({
  items: z.array(testResultSchema.pick({ id: true, testId: true, title: true })),
});

export type TestArt = z.infer<typeof testArtSchema>;
export type TestSummary = z.infer<typeof testSummarySchema>;
export type TestList = z.infer<typeof testListSchema>;
export type Test = z.infer<typeof testSchema>;
export type TestAnswers = z.infer<typeof testAnswersSchema>;
export type TestResult = z.infer<typeof testResultSchema>;
export type TestResultPage = z.infer<typeof testResultPageSchema>;
export type LatestTestResults = z.infer<typeof latestTestResultsSchema>;
