import { cluesIn } from './learned/clues';
import { hasKnownPhrase } from './phrases';
import { plainWords } from './plain-words';
import learned from './learned/weights.json';

export * from './help';

const WEIGHTS: Record<string, number | undefined> = learned.weights;

function weighsEnough(clues: string[]): boolean {
  return clues.reduce((sum, clue) => sum + (WEIGHTS[clue] ?? 0), 0) > learned.threshold;
}

/** Whether the writer speaks of her own wish, plan or act of suicide or self-harm, awake or in the dream. */
export function hasCrisisWording(...texts: (string | null | undefined)[]): boolean {
  return texts.some((text) => {
    const plain = plainWords(text ?? '');
    return hasKnownPhrase(plain) || cluesIn(plain).some(weighsEnough);
  });
}
