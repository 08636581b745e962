import { fold } from '../text';
import { ACTS, DESPAIR, MISHAP, PLAIN, SAID_BY_ANOTHER } from './wording';

export * from './help';

const NEARBY = 60;

function plainWords(text: string): string {
  // Folded, "kendimi aştım" (I outdid myself) would read as "kendimi astım".
  return fold(text.normalize('NFC').replace(/\b(a)ş/gi, '$1sh'))
    .replace(/['’]/g, '')
    .replace(/([a-z])\1{2,}|([a-z])\2\b/g, '$1$2')
    .replace(/[^a-z]+/g, (between) => (/[.!?]/.test(between) ? ' . ' : ' '));
}

function isHerOwn(text: string, { 0: phrase, index }: RegExpMatchArray): boolean {
  const start = index ?? 0;
  const before =
    text
      .slice(Math.max(0, start - NEARBY), start)
      .split('.')
      .pop() ?? '';
  const after = text.slice(start + phrase.length, start + phrase.length + NEARBY);
  const innerVoice = /\b(?:icim|kafam)/.test(before);
  return !MISHAP.test(before + phrase) && (innerVoice || !SAID_BY_ANOTHER.test(after));
}

function speaksOfOwnHarm(written: string): boolean {
  const text = `${plainWords(written)} .`;
  if (Array.from(text.matchAll(PLAIN)).some((match) => isHerOwn(text, match))) return true;
  return text.search(ACTS) >= 0 && text.search(DESPAIR) >= 0;
}

/** Whether the writer speaks of her own wish, plan or act of suicide or self-harm, awake or in the dream. */
export function hasCrisisWording(...texts: (string | null | undefined)[]): boolean {
  return texts.some((text) => speaksOfOwnHarm(text ?? ''));
}
