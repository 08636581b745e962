import type { Settings } from '../../settings';
import { httpEngine } from './http-engine';
import { languageModel } from './language-model';
import { lexiconModel, type TextModels } from './text-model';

export * from './text-model';

export function createTextModels({ TEXT_MODEL }: Settings): TextModels {
  const model = TEXT_MODEL.startsWith('http') ? languageModel(httpEngine(TEXT_MODEL)) : lexiconModel;
  return { current: () => model, stop: () => Promise.resolve() };
}
