import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { availableParallelism, cpus, totalmem } from 'node:os';
import { join } from 'node:path';
import * as z from 'zod';
import type { Clock } from '../../../clock';
import type { Engine } from '../engine';
import { languageModel, TIMEOUT_MS } from '../language-model';
import { questionOf } from '../question';
import { ModelFailure, type TextTask } from '../text-model';
import { PASS_MARK, quizScore } from './quiz';

/** The machine may only have been busy, so a failure is remembered for this long. A pass is remembered for good. */
const FAILURE_HOLDS_MS = 24 * 60 * 60 * 1000;

const verdictSchema = z.object({ gpus: z.string(), at: z.number(), failure: z.string().optional() });
export type Verdict = z.infer<typeof verdictSchema>;

/** Whether a model understands Turkish, and writes the sample tasks validly and in time on this hardware. */
export class Trial {
  readonly #file: string;

  /** `subject` is what is on trial: the model, and how it is run. */
  constructor(
    folder: string,
    subject: unknown,
    private readonly tasks: TextTask<unknown>[],
    private readonly clock: Clock,
  ) {
    const hardware = [cpus()[0]?.model, availableParallelism(), Math.round(totalmem() / 2 ** 30)];
    const prompts = tasks.map((task) => questionOf(task).system);
    const key = createHash('sha256').update(JSON.stringify([subject, hardware, prompts]));
    this.#file = join(folder, `${key.digest('hex').slice(0, 16)}.trial`);
  }

  /** The verdict that still holds. Only the model's process can name the GPUs; without them, any will do. */
  remembered(gpus?: string): Verdict | undefined {
    try {
      const verdict = verdictSchema.parse(JSON.parse(readFileSync(this.#file, 'utf8')));
      const lapsed = verdict.failure && this.clock().getTime() - verdict.at > FAILURE_HOLDS_MS;
      return lapsed || (gpus ?? verdict.gpus) !== verdict.gpus ? undefined : verdict;
    } catch {
      return undefined;
    }
  }

  async hold(engine: Engine, gpus: string, stopping?: AbortSignal, timeoutMs = TIMEOUT_MS): Promise<Verdict> {
    const model = languageModel(engine, { stopping });
    let failure: string | undefined;
    try {
      if ((await quizScore(engine, timeoutMs)) < PASS_MARK) throw new ModelFailure('no_turkish');
      for (const task of this.tasks) await model.write(task, { signal: AbortSignal.timeout(timeoutMs) });
    } catch (error) {
      stopping?.throwIfAborted();
      const tooSlow = ['TimeoutError', 'AbortError'].includes((error as Error).name);
      if (!tooSlow && !(error instanceof ModelFailure)) throw error;
      failure = tooSlow ? 'timeout' : (error as ModelFailure).code;
    }
    const verdict = { gpus, at: this.clock().getTime(), failure };
    try {
      writeFileSync(this.#file, JSON.stringify(verdict));
    } catch {
      // In a folder that can't be written, the trial is held at every start.
    }
    return verdict;
  }
}
