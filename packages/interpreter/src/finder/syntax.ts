import type { Grammar } from '../lexicon/grammar';

/** The small closed classes of words that give a sentence its shape. */
export type Syntax = Record<keyof Grammar['syntax'], ReadonlySet<string>>;

export function syntaxOf({ syntax }: Grammar): Syntax {
  return Object.fromEntries(
    Object.entries(syntax).map(([name, words]) => [name, new Set<string>(words)]),
  ) as Record<keyof Syntax, Set<string>>;
}
