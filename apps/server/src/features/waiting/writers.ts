import { lexiconModel, type TextModel, type TextModels } from '../../services/text-model';
import type { Lane } from './waiting-room';

/** The lane for a text: the lexicon's where she asks for it, or where no language model is in use. */
export function textLane(models: TextModels, asked?: 'lexicon'): Lane {
  return asked ?? (models.inWorker ? 'model' : models.current().writer);
}

export function modelOfLane(models: TextModels, lane: Lane): TextModel {
  return lane === 'lexicon' ? lexiconModel : models.current();
}
