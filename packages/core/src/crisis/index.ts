import { cluesIn } from './learned/clues';
import { THRESHOLD, WEIGHTS } from './learned/weights';
import { ownWords } from './own-words';
import { hasKnownPhrase } from './phrases';
import { plainWords } from './plain-words';

export * from './help';

function weighsEnough(clues: string[]): boolean {
  return clues.reduce((sum, clue) => sum + (WEIGHTS[clue] ?? 0), 0) > THRESHOLD;
}

/** Whether the writer speaks of her own wish, plan or act of suicide or self-harm, awake or in the dream. */
export function hasCrisisWording(...texts: (string | null | undefined)[]): boolean {
  return texts.some((text) => {
    const own = ownWords(plainWords(text ?? ''));
    return hasKnownPhrase(own) || cluesIn(own).some(weighsEnough);
  });
}
