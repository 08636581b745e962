import type { Settings } from '../../settings';
import { httpModel } from './http-model';
import { lexiconModel, type TextModels } from './text-model';

export * from './text-model';

export function createTextModels({ TEXT_MODEL }: Settings): TextModels {
  const model = TEXT_MODEL.startsWith('http') ? httpModel(TEXT_MODEL) : lexiconModel;
  return { current: () => model, stop: () => Promise.resolve() };
}
