import { Draft } from './draft';
import type { Engine } from './engine';
import { ModelFailure, type TextModel } from './text-model';
import { Turns } from './turns';

export const TIMEOUT_MS = 25_000;
const TRIES = 2;

export interface ModelOptions {
  /** How many texts the engine writes at once. */
  slots?: number;
  timeoutMs?: number;
  /** Ends every text with its reason. */
  stopping?: AbortSignal;
  /** Hears of every failed try, also those that a retry makes good. */
  onFault?(code: string): void;
}

/** The one path from a task to a checked text, whatever runs the model. */
export function languageModel(engine: Engine, options: ModelOptions = {}): TextModel {
  const { slots = 1, timeoutMs = TIMEOUT_MS, stopping, onFault } = options;
  const turns = new Turns(slots);

  async function persevere<Name extends string>(
    draft: Draft<Name>,
    ...stops: (AbortSignal | undefined)[]
  ): Promise<void> {
    for (;;) {
      for (const stop of stops) stop?.throwIfAborted();
      // Listeners, since AbortSignal.any keeps every signal that is made from a long-lived one.
      const thisTry = new AbortController();
      const end = (): void => thisTry.abort();
      const timer = setTimeout(end, timeoutMs);
      for (const stop of stops) stop?.addEventListener('abort', end);
      try {
        return await draft.finish(engine, thisTry.signal);
      } catch (error) {
        for (const stop of stops) stop?.throwIfAborted();
        const failure = thisTry.signal.aborted ? new ModelFailure('timeout') : asFailure(error);
        onFault?.(failure.code);
        if (++draft.failures === TRIES) throw failure;
      } finally {
        clearTimeout(timer);
        for (const stop of stops) stop?.removeEventListener('abort', end);
        end();
      }
    }
  }

  return {
    writer: 'model',
    async write(task, { background, onPassages, signal } = {}) {
      const draft = new Draft(task, onPassages);
      const work = (giveWay?: AbortSignal): Promise<void> => persevere(draft, stopping, signal, giveWay);
      await (background ? turns.inBackground(work) : turns.forPerson(work));
      return task.accept(draft.passages);
    },
  };
}

/** Another error's message may quote the answer, and so her dream. */
function asFailure(error: unknown): ModelFailure {
  return error instanceof ModelFailure ? error : new ModelFailure((error as Error).name);
}
