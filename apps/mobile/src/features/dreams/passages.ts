import type { FoundSymbol } from '@ruya/core';

export interface Passage {
  text: string;
  symbol?: FoundSymbol;
}

/** Her text, cut at the edges of its symbols. Joined again it is the text, whatever the spans are. */
export function passagesOf(text: string, found: readonly FoundSymbol[]): Passage[] {
  const passages: Passage[] = [];
  let cut = 0;
  for (const symbol of [...found].sort((a, b) => a.start - b.start || b.end - a.end)) {
    if (symbol.start < cut || symbol.end <= symbol.start) continue;
    passages.push(
      { text: text.slice(cut, symbol.start) },
      { text: text.slice(symbol.start, symbol.end), symbol },
    );
    cut = symbol.end;
  }
  return [...passages, { text: text.slice(cut) }].filter((passage) => passage.text);
}
