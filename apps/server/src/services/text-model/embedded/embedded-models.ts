import type { Clock } from '../../../clock';
import type { Log } from '../../../log';
import { languageModel } from '../language-model';
import { questionOf } from '../question';
import { Interrupted, lexiconModel, ModelFailure, type TextModels, type TextTask } from '../text-model';
import type { ModelSource } from './calls';
import { ProcessEngine } from './process-engine';
import { reasonOf } from './reasons';
import { Trial, type Verdict } from './trial';

export interface EmbeddedOptions {
  source: ModelSource;
  threads?: number;
  /** Dreams: the first fills the cache, and all make up the trial. */
  samples: TextTask<unknown>[];
  /** `hold` a trial where none is remembered; use the model only if it has `passed` one; or need `none`. */
  trial: 'hold' | 'passed' | 'none';
  log: Log;
  clock: Clock;
}

const WARM_UP_MS = 120_000;

function requirePass(verdict: Verdict | undefined): void {
  if (verdict?.failure) throw new ModelFailure(`trial_${verdict.failure}`);
}

/** A model in a process of our own. The lexicon writes until it is ready, and wherever it can't be. */
export function embeddedModels(options: EmbeddedOptions): TextModels {
  const { source, threads, samples, log, clock } = options;
  const trial = new Trial(source.folder, [source.uri, threads], samples, clock);
  const earlier = trial.remembered();
  if (options.trial === 'passed' && (!earlier || earlier.failure))
    return { current: () => lexiconModel, stop: () => Promise.resolve() };

  const engine = new ProcessEngine();
  const stopping = new AbortController();
  const model = languageModel(engine, { stopping: stopping.signal });
  let current = lexiconModel;

  function giveUp(code: string): void {
    current = lexiconModel;
    if (!stopping.signal.aborted)
      log.warn(`The lexicon writes the texts, not ${source.uri}: ${reasonOf(code, source.folder)}`);
    void engine.stop();
  }

  async function fetchFile(): Promise<string> {
    let shown = -Infinity;
    for await (const step of engine.process.call('fetch', source)) {
      if ('path' in step) return step.path;
      if (step.percent < shown + 5) continue;
      shown = step.percent;
      const size = `${(step.bytes / 1e9).toFixed(1)} GB`;
      log.info(`Downloading the language model: ${shown}% of ${size}. The lexicon writes meanwhile`);
    }
    throw new ModelFailure('fetch_failed');
  }

  async function warmUp(): Promise<void> {
    for (const task of samples.slice(0, 1)) {
      const pieces = engine.answer(questionOf(task), AbortSignal.timeout(WARM_UP_MS));
      await pieces.next().catch(() => Promise.reject(new ModelFailure('trial_timeout')));
      await pieces.return(undefined);
    }
  }

  async function takeOver(): Promise<void> {
    const path = await fetchFile();
    const gpus = (await engine.process.all('gpus', null)).join(', ');
    const verdict = options.trial === 'none' ? undefined : trial.remembered(gpus);
    requirePass(verdict);
    await engine.load(
      { path, threads },
      { onRestart: () => log.warn('The model’s process died, and is started again'), onGivingUp: giveUp },
    );
    await warmUp();
    if (options.trial === 'hold' && !verdict) requirePass(await trial.hold(engine, gpus, stopping.signal));
    current = model;
    log.info({ modelPid: engine.process.pid }, `${source.uri} writes the texts, on ${gpus || 'the CPU'}`);
  }

  return {
    current: () => current,
    settled: takeOver().catch((error: ModelFailure) => giveUp(error.code)),
    stop() {
      stopping.abort(new Interrupted());
      return engine.stop();
    },
  };
}
