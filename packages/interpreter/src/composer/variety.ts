import { pickOne, seededRandom, type Interpretation } from '@ruya/core';
import type { DreamSymbol } from '../lexicon/symbol';
import { sentencesOf } from '../wording';
import type { Phrasebook } from './phrasebook';
import { fixedPartsOf } from './slots';

// What the tests and the benchmark measure variety with.

const ENDINGS = {
  nightmare: [
    'Çok korktum.',
    'Kaçmaya çalışıyordum.',
    'Panikledim.',
    'Sonra uyandım.',
    'Orada tek başımaydım.',
  ],
  other: [
    'Çok mutluydum.',
    'İçim huzur doluydu.',
    'Çok şaşırdım.',
    'Sonra uyandım.',
    'Annem de oradaydı.',
    'Biraz üzüldüm.',
    'Uzun uzun baktım.',
  ],
};

/** Different made-up dreams of two symbols each; every second one is a nightmare. */
export function sampleDreams(symbols: DreamSymbol[], count: number): string[] {
  const random = seededRandom('sample dreams');
  const nouns = symbols.filter(({ name, weight }) => weight > 1 && !/m[ae]k$/.test(name));
  const dark = nouns.filter(({ tone }) => tone === 'dark');
  const dreams = new Set<string>();
  while (dreams.size < count) {
    const [pool, endings] = dreams.size % 2 ? [dark, ENDINGS.nightmare] : [nouns, ENDINGS.other];
    dreams.add(
      `Rüyamda ${pickOne(pool, random).name} gördüm, yanında ${pickOne(nouns, random).name} vardı. ${pickOne(endings, random)}`,
    );
  }
  return [...dreams];
}

/** Every text of the phrasebook. */
export function textsOf(part: unknown): string[] {
  return typeof part === 'string' ? [part] : Object.values(part as object).flatMap(textsOf);
}

/** The sentence that the most results share, with inserted words masked, and its share of them. */
export function commonestSentence(
  results: Interpretation[],
  book: Phrasebook,
): { sentence: string; share: number } {
  const { ties, openings, signs, elements } = book;
  const frames = textsOf([ties, openings, signs, elements])
    .filter((text) => text.includes('<'))
    .map((frame) => ({ frame, parts: fixedPartsOf(frame).map((part) => part.slice(1)) }))
    .sort((a, b) => b.parts.join('').length - a.parts.join('').length);
  const masked = (sentence: string): string =>
    frames.find(({ parts }) => parts.every((part) => sentence.includes(part)))?.frame ?? sentence;

  const counts = new Map<string, number>();
  for (const { psychMessage, guidance, affirmation } of results) {
    const sentences = [psychMessage, guidance, affirmation].flatMap(sentencesOf).map(masked);
    for (const sentence of new Set(sentences)) counts.set(sentence, (counts.get(sentence) ?? 0) + 1);
  }
  const [sentence = '', count = 0] = [...counts].sort((a, b) => b[1] - a[1])[0] ?? [];
  return { sentence, share: count / results.length };
}
