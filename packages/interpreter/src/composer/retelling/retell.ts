import { pickOne, seededRandom } from '@ruya/core';
import type { DreamReading } from '../../finder/finder';
import type { RankedSymbol } from '../../finder/ranking';
import { wordingFault } from '../../wording';
import type { Phrasebook } from '../phrasebook';
import { fill } from '../slots';
import { mostTelling, statementOfEachWord, symbolsIn, type ClauseAt } from './choose';
import { clauseOf, type Clause } from './clause';
import { joined, punctuated } from './join';
import { quotationOf } from './quotation';
import { retoldKin } from './retold';
import { rulesOf } from './rules';
import { dropSpeech } from './speech';
import { statementsOf, type Statement } from './statements';
import { termOf, type Term } from './term';

/** A retelling that misses the leading symbols must be longer to be worth more than a quotation. */
const FEWEST_WORDS = { telling: 1, otherwise: 10 };

/** A statement that is set apart must be a whole thought, and short. */
const MOMENT_WORDS = { fewest: 2, most: 10 };

export interface Retelling {
  /** `mayAlarm` where the dream tells of harm to someone dear, which must not read as news. */
  summarize: (mayAlarm: boolean) => string;
  /** The person that a word names, as in "baban". */
  kinAt: (word: number) => string | undefined;
  /** The statement that holds a word, retold, if it can stand by itself. */
  momentAt: (word: number) => string | undefined;
}

/** The summary: her most telling statements in the second person, or else a quotation, which is always grammatical. */
export function createReteller(
  retelling: Phrasebook['retelling'],
): (text: string, reading: DreamReading, mishaps: number[]) => Retelling {
  const rules = rulesOf(retelling);
  return (text, { words, symbols }, mishaps) => {
    const terms = words.map((word) => termOf(word, rules));
    const statements = statementsOf(terms, rules);
    dropSpeech(text, statements, rules);
    const typing = {
      text,
      typesMarks: /[çğıöşüÇĞİÖŞÜ]/.test(text),
      marksNames: words.filter((word) => word.text[0] !== word.spelling[0]).length < words.length * 0.6,
    };
    const clauses = new Map<number, Clause | undefined>();
    const clauseAt: ClauseAt = (at) => {
      if (!clauses.has(at)) {
        const clause = clauseOf(statements[at] as Statement, rules, typing);
        clauses.set(at, clause && !wordingFault(clause.text) ? clause : undefined);
      }
      return clauses.get(at);
    };

    const statementOfWord = statementOfEachWord(statements);
    const momentAt = (word: number): string | undefined => {
      const moment = clauseAt(statementOfWord[word] ?? 0)?.text;
      const length = moment?.split(' ').length ?? 0;
      return length >= MOMENT_WORDS.fewest && length <= MOMENT_WORDS.most ? moment : undefined;
    };
    const named = symbolsIn(statements, statementOfWord, symbols);
    const chosen = mostTelling(
      statements,
      named,
      new Set(mishaps.map((word) => statementOfWord[word])),
      clauseAt,
    );
    const sentences = joined(chosen, statements, clauseAt, retelling.bridges);
    const leading = symbols.slice(0, 3);
    const [lead] = leading;
    const isTelling = !lead || chosen.some((at) => named[at]?.some((each) => leading.includes(each)));
    const kinAt = (word: number): string | undefined => retoldKin(terms.slice(word, word + 1), rules);

    const summarize = (mayAlarm: boolean): string => {
      const [opening, ...rest] = sentences;
      if (
        !opening ||
        sentences.join(' ').split(' ').length < FEWEST_WORDS[isTelling ? 'telling' : 'otherwise']
      ) {
        const quotation = quotationOf(text, words, lead?.mentions[0]?.words[0] ?? 0);
        return quotation && !wordingFault(quotation)
          ? fill(pickOne(retelling.quoting, seededRandom(text)), { words: quotation })
          : retelling.untold;
      }
      const untold = lead?.symbol.group === 'family' && !chosen.some((at) => named[at]?.includes(lead));
      const person =
        symbols.find(({ introduction }) => introduction)?.introduction ??
        (untold ? lead.mentions[0] : undefined);
      const who =
        person &&
        retoldKin(
          person.words.map((at) => terms[at] as Term),
          rules,
        );
      if (who) return `${fill(retelling.appearing, { who })} ${punctuated(sentences)}`;
      const isNews = mayAlarm || passesForNews(symbols, statements[chosen[0] as number]);
      return punctuated([isNews ? `${retelling.bridges.opening} ${opening}` : opening, ...rest]);
    };
    return { summarize, kinAt, momentAt };
  };
}

/** "Kızını kaybettin" and "Kardeşin kaza geçirmiş" would. */
function passesForNews(symbols: RankedSymbol[], opening: Statement | undefined): boolean {
  const verb = opening?.predicate;
  const isGrave = symbols
    .slice(0, 2)
    .some(({ symbol, scene }) => (scene?.tone ?? symbol.tone) === 'dark' || symbol.group === 'situations');
  return isGrave || verb?.lemma === 'gormek' || verb?.parse?.tense === 'reported';
}
