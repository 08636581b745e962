/** A string of the answer's JSON object: so many sentences at most, or one of a few words. */
export type Field = { name: string } & ({ sentences: number; fewest?: number } | { choices: string[] });

/** One question to a model. It is plain data, so that it can be sent to another process. */
export interface Question {
  /** Questions of one kind begin alike, and share a cache. */
  kind: string;
  system: string;
  prompt: string;
  /** What decoding is constrained to. Without them the model writes freely. */
  fields?: Field[];
  maxTokens: number;
  temperature?: number;
}

/** Varied enough that a retry differs, and sober enough for a small model's grammar. */
export const SAMPLING = { temperature: 0.6, topP: 0.9 };

/** What runs a language model: a server, or a process of our own. */
export interface Engine {
  /** Yields the answer piece by piece. Leaving the loop early stops the model. */
  answer(question: Question, signal: AbortSignal): AsyncIterable<string>;
}
