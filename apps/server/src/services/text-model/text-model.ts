import type { Writer } from '@ruya/core';
import type * as z from 'zod';

/** One text to write, described both for the lexicon and for a language model. */
export interface TextTask<Result, Reply = unknown> {
  /** The lexicon's version. */
  compose(): Result;
  /** The same for every task of one kind, so that a model can cache it. */
  system: string;
  /** The facts of this one. Her words go here only as a JSON string. */
  prompt: string;
  reply: z.ZodType<Reply>;
  /** Joins a valid reply to what the lexicon knows. */
  accept(reply: Reply): Result;
}

export interface TextModel {
  writer: Writer;
  /** Rejects with a `ModelFailure` when no valid text could be had. */
  write<Result, Reply>(task: TextTask<Result, Reply>): Promise<Result>;
}

/** `code` says why, and holds nothing that anyone wrote, so it may be logged. */
export class ModelFailure extends Error {
  constructor(readonly code: string) {
    super(`The model failed: ${code}`);
  }
}

export const lexiconModel: TextModel = { writer: 'lexicon', write: async (task) => task.compose() };

/** Who writes at present. */
export interface TextModels {
  current(): TextModel;
  stop(): Promise<void>;
}
