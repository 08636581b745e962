// A full stop after a digit ("3. kat") or before a small letter ("vb. şeyler") ends nothing.
const SENTENCE_END = /(?<=(?:[!?…]|(?<!\d)\.)["”’»)]?)\s+(?![\p{Ll}\s])|\n+/u;

/** The sentences of edited prose, each with its closing mark. */
export function sentencesOf(text: string): string[] {
  return text
    .split(SENTENCE_END)
    .map((sentence) => sentence.trim())
    .filter((sentence) => sentence !== '');
}
