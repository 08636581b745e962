import type { Span } from '@ruya/core';

export interface Passage<Mark> {
  text: string;
  mark?: Mark;
}

/** About a third of a row's line comes before the first match. */
const LEAD = 24;
const LONGEST_EXCERPT = 240;

/** Her text, cut at the edges of its marks. Joined again it is the text, whatever the spans are. */
export function passagesOf<Mark extends Span>(text: string, marks: readonly Mark[]): Passage<Mark>[] {
  const passages: Passage<Mark>[] = [];
  let cut = 0;
  for (const mark of [...marks].sort((a, b) => a.start - b.start || b.end - a.end)) {
    if (mark.start < cut || mark.end <= mark.start) continue;
    passages.push({ text: text.slice(cut, mark.start) }, { text: text.slice(mark.start, mark.end), mark });
    cut = mark.end;
  }
  return [...passages, { text: text.slice(cut) }].filter((passage) => passage.text);
}

/** More than a row shows of her text, on one line, from a few words before its first mark. */
export function excerptOf(text: string, marks: readonly Span[]): Passage<Span>[] {
  const first = marks[0]?.start ?? 0;
  const lead = text.slice(Math.max(first - LEAD, 0), first);
  const from = first > LEAD ? first - lead.replace(/^\S*\s*/, '').length : 0;
  const shifted = marks.map(({ start, end }) => ({ start: start - from, end: end - from }));
  const passages = passagesOf(text.slice(from, from + LONGEST_EXCERPT), shifted);
  return [...(from > 0 ? [{ text: '… ' }] : []), ...passages].map((passage) => ({
    ...passage,
    text: passage.text.replace(/\s+/g, ' '),
  }));
}
