import { capitalize } from '@ruya/core';

/** What has been written of the utterance that she is speaking, and where. */
export interface Utterance {
  at: number;
  written: string;
}

const opensSentence = (before: string): boolean => /(^|[.!?…\n])\s*$/.test(before);

function append(text: string, words: string): string {
  return !words || !/\S$/.test(text) ? text + words : `${text} ${words}`;
}

/** The recogniser revises an utterance as it goes, so its newest words replace its earlier ones, and nothing that she typed. */
export function withWords(
  text: string,
  heard: string,
  earlier?: Utterance,
): { text: string; utterance: Utterance } {
  const words = heard.trim();
  if (!earlier) {
    const written = opensSentence(text) ? capitalize(words) : words;
    const whole = append(text, written);
    return { text: whole, utterance: { at: whole.length - written.length, written } };
  }
  const { at } = earlier;
  const written = opensSentence(text.slice(0, at)) ? capitalize(words) : words;
  const utterance = { at, written };
  if (text.startsWith(earlier.written, at))
    return { text: text.slice(0, at) + written + text.slice(at + earlier.written.length), utterance };
  // She has edited those words, or moved them: only the further ones are added.
  const further = words.split(' ').slice(earlier.written.split(' ').length);
  return { text: append(text, further.join(' ')), utterance };
}
