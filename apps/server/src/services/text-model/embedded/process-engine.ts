import type { Engine, Question } from '../engine';
import type { ModelFailure } from '../text-model';
import type { Loading } from './calls';
import { ModelProcess } from './model-process';

/** A model that dies so often without answering in between is given up. */
const MOST_CRASHES = 3;

export interface Supervision {
  onRestart(): void;
  onGivingUp(code: string): void;
}

/** The embedded model. Its process is started again whenever it dies. */
export class ProcessEngine implements Engine {
  process = new ModelProcess();
  #crashes = 0;
  #stopped = false;
  #loaded?: Promise<unknown>;

  async load(loading: Loading, supervision: Supervision): Promise<void> {
    await (this.#loaded = this.process.all('load', loading));
    void this.process.ended.then(() => this.#restart(loading, supervision));
  }

  async *answer(question: Question, signal: AbortSignal): AsyncGenerator<string> {
    // Loading again may take longer than a try, and must not be taken for a stuck answer.
    const givenUp = new Promise((resolve) => signal.addEventListener('abort', resolve));
    await Promise.race([this.#loaded, givenUp]);
    signal.throwIfAborted();
    yield* this.process.call('answer', question, signal);
    this.#crashes = 0;
  }

  stop(): Promise<void> {
    this.#stopped = true;
    return this.process.kill();
  }

  #restart(loading: Loading, supervision: Supervision): void {
    if (this.#stopped) return;
    if (++this.#crashes === MOST_CRASHES) return supervision.onGivingUp('crashed');
    supervision.onRestart();
    this.process = new ModelProcess();
    this.load(loading, supervision).catch((error: ModelFailure) => {
      if (!this.#stopped) supervision.onGivingUp(error.code);
    });
  }
}
