import type { RankedSymbol } from '../../finder/ranking';
import type { Clause } from './clause';
import type { Statement } from './statements';

const MOST_WORDS = 34;
const MOST_PASSAGES = 3;
/** A longer statement paints more, and a few of them read better than many scraps. */
const BONUS = { opening: 5, adjoining: 1.5, perWord: 0.15 };

/** For each statement, the symbols that it names. */
export function symbolsIn(statements: Statement[], symbols: RankedSymbol[]): RankedSymbol[][] {
  const statementOfWord: number[] = [];
  statements.forEach(({ terms }, at) => terms.forEach(() => statementOfWord.push(at)));
  const named = statements.map((): RankedSymbol[] => []);
  for (const ranked of symbols) {
    for (const { words } of ranked.mentions) {
      const own = named[statementOfWord[words.at(-1) ?? -1] ?? -1];
      if (own && !own.includes(ranked)) own.push(ranked);
    }
  }
  return named;
}

/** The indexes of the statements that tell the most of the dream in a few lines, in her order. */
export function mostTelling(
  statements: Statement[],
  named: RankedSymbol[][],
  clauseAt: (at: number) => Clause | undefined,
): number[] {
  const chosen = new Set<number>();
  const told = new Set<RankedSymbol>();
  const opening = statements.findIndex(({ isNarration }) => isNarration);
  const open = new Set(statements.flatMap(({ isNarration }, at) => (isNarration ? [at] : [])));
  const worthOf = (at: number): number =>
    (named[at] ?? []).reduce((sum, ranked) => sum + (told.has(ranked) ? 0.2 : ranked.score ** 2), 0) *
      (1 + BONUS.perWord * Math.min(statements[at]?.terms.length ?? 0, 8)) +
    (at === opening ? BONUS.opening : 0) +
    (chosen.has(at - 1) ? BONUS.adjoining : 0);

  let words = 0;
  while (open.size > 0 && words < MOST_WORDS - 2) {
    let [best, worth] = [-1, 0];
    for (const at of open) {
      const own = worthOf(at);
      if (own > worth) [best, worth] = [at, own];
    }
    if (best < 0) break;
    open.delete(best);

    const chain = [best];
    const first = (): number => chain[0] as number;
    while (chain.length < 4 && first() > opening && clauseAt(first())?.leans && !chosen.has(first() - 1))
      chain.unshift(first() - 1);
    const length = chain.reduce((sum, at) => sum + (statements[at]?.terms.length ?? 0), 0);
    const all = new Set([...chosen, ...chain]);
    const passages = [...all].filter((at) => !all.has(at - 1) || !sharesSentence(statements, at)).length;
    if (words + length > MOST_WORDS || passages > MOST_PASSAGES || !chain.every(clauseAt)) continue;
    words += length;
    for (const at of chain) {
      chosen.add(at);
      open.delete(at);
      for (const ranked of named[at] ?? []) told.add(ranked);
    }
  }
  return [...chosen].filter((at) => chosen.has(at + 1) || !clauseAt(at)?.leadsOn).sort((a, b) => a - b);
}

/** Whether she wrote this statement in one sentence with the one before it. */
export function sharesSentence(statements: Statement[], at: number): boolean {
  return statements[at - 1]?.terms[0]?.sentence === statements[at]?.terms[0]?.sentence;
}
