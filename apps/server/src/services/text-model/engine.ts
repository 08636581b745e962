/** One question to a model. It is plain data, so that it can be sent to another process. */
export interface Question {
  system: string;
  prompt: string;
  /** The JSON schema that decoding is constrained to. */
  schema: { type: 'object'; properties: Record<string, object>; [keyword: string]: unknown };
  maxTokens: number;
}

/** What runs a language model: a server, or a process of our own. */
export interface Engine {
  /** Yields the answer piece by piece. Leaving the loop early stops the model. */
  answer(question: Question, signal: AbortSignal): AsyncIterable<string>;
}
