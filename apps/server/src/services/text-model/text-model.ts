import type { Writer } from '@ruya/core';

/** One passage of plain prose. Tokens are dear on a CPU: 25 seconds buy about 100 words in all. */
export interface Section {
  /** In Turkish: what the model should say here, and in how many sentences. */
  about: string;
  /** The length to ask for. A passage of up to twice that is accepted. */
  words: number;
  /** Decoding stops after so many sentences. By default, one for every eight words. */
  sentences?: number;
}

/**
 * One text to write, described both for the lexicon and for a language model. The rules that hold for every
 * text (Turkish, "sen", JSON, no foretelling, no advice) are asked for and checked for all tasks alike.
 */
export interface TextTask<Result, Name extends string = string> {
  /** The lexicon's version. */
  compose(): Result;
  /** In Turkish. With `sections`, the same for every task of one kind, so that a model can cache it. */
  instructions: string;
  /** What the model writes, in this order. */
  sections: Record<Name, Section>;
  /** What is known of this one, under Turkish keys. It is sent as JSON, so her words stay data. */
  facts: Record<string, unknown>;
  /** A check of this kind's own. Returns a code that may be logged, or null for a good passage. */
  fault?(name: Name, passage: string): string | null;
  /** Joins the checked passages to what the lexicon knows. */
  accept(passages: Record<Name, string>): Result;
}

export interface WriteOptions<Name extends string = string> {
  /** Nobody is waiting for it: it gives way to those who are, and so may take long. */
  background?: boolean;
  /** Called with all that is whole and checked so far, each time that grows. A retry keeps these. */
  onPassages?(passages: Partial<Record<Name, string>>): void;
  signal?: AbortSignal;
}

export interface TextModel {
  writer: Writer;
  /** Tries twice, for 25 seconds each, and then rejects with a `ModelFailure`. */
  write<Result, Name extends string>(
    task: TextTask<Result, Name>,
    options?: WriteOptions<Name>,
  ): Promise<Result>;
}

/** `code` says why, and holds nothing that anyone wrote, so it may be logged. */
export class ModelFailure extends Error {
  constructor(readonly code: string) {
    super(`The model failed: ${code}`);
  }
}

/** The server is stopping. The text has not failed: whoever runs next writes it. */
export class Interrupted extends Error {}

export const lexiconModel: TextModel = { writer: 'lexicon', write: async (task) => task.compose() };

/** Who writes at present. */
export interface TextModels {
  current(): TextModel;
  /** Set in a process that only serves the API, where a worker may have a model although `current` has none. */
  inWorker?: boolean;
  /** Resolves once an embedded model has taken over, or is known not to. */
  settled?: Promise<void>;
  stop(): Promise<void>;
}
