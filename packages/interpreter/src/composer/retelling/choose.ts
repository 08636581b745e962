import type { RankedSymbol } from '../../finder/ranking';
import { indexesWhere } from '../../words/indexes';
import type { Clause } from './clause';
import { sentenceOf, type Statement } from './statements';

const MOST = { words: 40, passages: 4, tries: 12, leaning: 4 };
/** Beside its symbols' scores, squared. A statement that goes on from a chosen one reads better than a scrap. */
const BONUS = { ending: 40, mishap: 10, adjoining: 2, toldSymbol: 0.3 };

/** The statement that brings a symbol in is worth more than those that go on about it. */
const LATER_MENTION = 0.4;

export type ClauseAt = (at: number) => Clause | undefined;

/** For each word, the index of its statement. */
export function statementOfEachWord(statements: Statement[]): number[] {
  const owners: number[] = [];
  statements.forEach(({ terms }, at) => terms.forEach(() => owners.push(at)));
  return owners;
}

/** For each statement, the symbols that it names. */
export function symbolsIn(
  statements: Statement[],
  statementOfWord: number[],
  symbols: RankedSymbol[],
): RankedSymbol[][] {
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
  mishaps: ReadonlySet<number | undefined>,
  clauseAt: ClauseAt,
): number[] {
  const narration = indexesWhere(statements, (at) => !!statements[at]?.isNarration);
  const opening = narration.slice(0, 3).find(clauseAt) ?? -1;
  // A last statement with no symbol in it is often a remark on the dream.
  const ending = narration.slice(-3).findLast((at) => named[at]?.length && clauseAt(at));
  const [open, chosen, told] = [new Set(narration), new Set<number>(), new Set<RankedSymbol>()];
  const entrances = new Map<RankedSymbol, number>();
  for (const at of narration)
    for (const ranked of named[at] ?? []) if (!entrances.has(ranked)) entrances.set(ranked, at);
  const worthOf = (at: number): number => {
    let worth = at === opening ? Infinity : at === ending ? BONUS.ending : 0;
    if (mishaps.has(at)) worth += BONUS.mishap;
    if (chosen.has(at - 1) || chosen.has(at + 1)) worth += BONUS.adjoining;
    for (const ranked of named[at] ?? [])
      if (entrances.get(ranked) === at) worth += ranked.score ** 2;
      else worth += told.has(ranked) ? BONUS.toldSymbol : ranked.score ** 2 * LATER_MENTION;
    return worth;
  };

  let words = 0;
  for (let tries = 0; tries < MOST.tries && open.size > 0 && words < MOST.words - 1; tries++) {
    let [best, worth] = [-1, 0];
    for (const at of open) {
      const own = worthOf(at);
      if (own > worth) [best, worth] = [at, own];
    }
    if (best < 0) break;
    open.delete(best);
    if (words + (statements[best]?.terms.length ?? 0) > MOST.words) continue;

    const chain = withSupport(best, opening, chosen, statements, clauseAt);
    const length = chain.reduce((sum, at) => sum + (statements[at]?.terms.length ?? 0), 0);
    const all = new Set([...chosen, ...chain]);
    const passages = [...all].filter((at) => !all.has(at - 1)).length;
    if (words + length > MOST.words || passages > MOST.passages) continue;
    words += length;
    for (const at of chain) {
      chosen.add(at);
      open.delete(at);
      for (const ranked of named[at] ?? []) told.add(ranked);
    }
  }
  // A lone verb that begins her next sentence is a scrap without the rest of it.
  const isScrap = (at: number): boolean =>
    at !== opening &&
    statements[at]?.terms.length === 1 &&
    sentenceOf(statements, at) === sentenceOf(statements, at + 1) &&
    sentenceOf(statements, at) !== sentenceOf(statements, at - 1);
  return [...chosen]
    .filter((at) => chosen.has(at + 1) || !(clauseAt(at)?.leadsOn || isScrap(at)))
    .sort((a, b) => a - b);
}

/** A statement with the earlier ones that it leans on; none where one of those can't be retold. */
function withSupport(
  from: number,
  opening: number,
  chosen: ReadonlySet<number>,
  statements: Statement[],
  clauseAt: ClauseAt,
): number[] {
  const chain: number[] = [];
  for (let at = from; at >= from - MOST.leaning; at--) {
    if (chosen.has(at)) return chain;
    // What she says in between, in the dream or to the reader, brings in nobody new.
    const between = statements[at];
    if (between && !between.isNarration && isHerTalk(between)) continue;
    const clause = between && clauseAt(at);
    if (!clause) return [];
    chain.unshift(at);
    if (!clause.leans || at === opening) return chain;
  }
  return [];
}

const isHerTalk = ({ predicate }: Statement): boolean =>
  predicate?.word.isDreamt === false || /^[12]/.test(predicate?.parse?.person ?? '');
