import type { Question } from '../engine';

export interface ModelSource {
  /** A GGUF file's path, or an `hf:` URI. */
  uri: string;
  /** Where it is known, a file that differs is never loaded. */
  sha256?: string;
  /** Where downloads are kept. */
  folder: string;
  /** The model hub's address. */
  hub: string;
  mayDownload: boolean;
}

export type Fetching = { percent: number; bytes: number } | { path: string };

export interface Loading {
  path: string;
  threads?: number;
}

/** What the model's process does for the server. Each call yields its results as they come. */
export interface Calls {
  /** Yields the download's progress, and at last the checked file. */
  fetch(source: ModelSource, signal: AbortSignal): AsyncIterable<Fetching>;
  /** Yields the names of the GPUs that llama.cpp can use. */
  gpus(nothing: null, signal: AbortSignal): AsyncIterable<string>;
  load(loading: Loading, signal: AbortSignal): AsyncIterable<never>;
  answer(question: Question, signal: AbortSignal): AsyncIterable<string>;
}

export type Request = { id: number; call: keyof Calls; input: unknown } | { id: number; cancel: true };

/** `failure` is a `ModelFailure`'s code. */
export type Reply = { id: number; value: unknown } | { id: number; done: true; failure?: string };
