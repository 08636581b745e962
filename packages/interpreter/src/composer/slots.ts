import { capitalize, lowerCase } from '@ruya/core';
import { spell } from '../words/automaton';
import { soundOf } from '../words/letters';

/** `<sign>`, or with a suffix in the parser's notation: `<sign>'+(n)In`, `<a> +dA`. */
const SLOT = /<(\w+)>(?:('|”? ?)\+([()\p{L}]+))?/gu;

export function slotsOf(sentence: string): string[] {
  return sentence.includes('<') ? [...sentence.matchAll(SLOT)].map((match) => match[1] ?? '') : [];
}

/** The stretches of a sentence that are the same however it is filled. */
export function fixedPartsOf(sentence: string): string[] {
  return sentence.replace(SLOT, '\n').split('\n');
}

/** Puts the words in their slots, each suffix in harmony with its word. */
export function fill(sentence: string, words: Readonly<Record<string, string>>): string {
  return capitalize(
    sentence.replace(SLOT, (_, slot: string, joint = '', suffix?: string) => {
      const word = words[slot] ?? '';
      return suffix ? word + joint + spell(suffix, soundOf(lowerCase(word).replaceAll('â', 'a'))) : word;
    }),
  );
}
