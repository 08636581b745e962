import type { Clock } from '../../clock';
import type { Log } from '../../log';
import type { Settings } from '../../settings';
import { embeddedModels } from './embedded/embedded-models';
import { httpEngine } from './http-engine';
import { languageModel } from './language-model';
import { Interrupted, lexiconModel, type TextModels, type TextTask } from './text-model';

export * from './text-model';

/** Gemma 4 E2B, Google's own 4-bit build, pinned to one revision. See docs/models.md. */
export const DEFAULT_MODEL = {
  uri: 'hf:google/gemma-4-E2B-it-qat-q4_0-gguf/gemma-4-E2B_q4_0-it.gguf#675cff42a74c774d6cb76f76d8eacb49b48c9b93',
  sha256: 'fa401b55b07ee70a54c6dae3903c783a6e65064312529ea57175cb5f8dec6634',
};

interface Deps {
  log: Log;
  clock: Clock;
  /** What an embedded model is tried on. */
  samples(): TextTask<unknown>[];
  /** The API alone runs no embedded model, and a command neither downloads nor tries the default. */
  role?: 'api' | 'worker' | 'command';
}

const isServer = ({ TEXT_MODEL }: Settings): boolean => /^https?:/.test(TEXT_MODEL);

/** How many texts one process has the model write at once. */
export const modelSlots = (settings: Settings): number =>
  isServer(settings) ? settings.TEXT_MODEL_SLOTS : 1;

function serverModels(settings: Settings, log: Log): TextModels {
  const { TEXT_MODEL: url, TEXT_MODEL_NAME: model, TEXT_MODEL_API_KEY: apiKey } = settings;
  const stopping = new AbortController();
  const writer = languageModel(httpEngine({ url, model, apiKey }), {
    slots: modelSlots(settings),
    stopping: stopping.signal,
  });
  log.info(`The model server at ${new URL(url).host} writes the texts`);
  return { current: () => writer, stop: async () => stopping.abort(new Interrupted()) };
}

/** Returns at once: an embedded model takes over later. */
export function createTextModels(settings: Settings, { log, clock, samples, role }: Deps): TextModels {
  const { TEXT_MODEL, MODEL_DIR, HF_ENDPOINT, TEXT_MODEL_THREADS } = settings;
  if (isServer(settings)) return serverModels(settings, log);
  if (TEXT_MODEL === 'lexicon' || role === 'api')
    return { current: () => lexiconModel, inWorker: TEXT_MODEL !== 'lexicon', stop: () => Promise.resolve() };

  const isDefault = TEXT_MODEL === 'auto';
  const onlyIfProven = isDefault && role === 'command';
  return embeddedModels({
    source: {
      ...(isDefault ? DEFAULT_MODEL : { uri: TEXT_MODEL }),
      ...{ folder: MODEL_DIR, hub: HF_ENDPOINT, mayDownload: !onlyIfProven },
    },
    trial: onlyIfProven ? 'passed' : isDefault ? 'hold' : 'none',
    ...{ threads: TEXT_MODEL_THREADS, samples: samples(), log, clock },
  });
}
