import { pickOne, seededRandom } from '@ruya/core';
import type { DreamReading } from '../../finder/finder';
import { wordingFault } from '../../wording';
import type { Phrasebook } from '../phrasebook';
import { fill } from '../slots';
import { mostTelling, statementOfEachWord, symbolsIn, type ClauseAt } from './choose';
import { clauseOf, type Clause } from './clause';
import { joined, punctuated } from './join';
import { quotationOf } from './quotation';
import { rulesOf } from './rules';
import { dropSpeech } from './speech';
import { statementsOf, type Statement } from './statements';
import { termOf } from './term';

/** A retelling that misses the leading symbols must be longer to be worth more than a quotation. */
const FEWEST_WORDS = { telling: 1, otherwise: 10 };

/** A statement that is set apart must be a whole thought, and short. */
const MOMENT_WORDS = { fewest: 2, most: 10 };

export interface Retelling {
  summary: string;
  /** The statement that holds a word, retold, if it can stand by itself. */
  momentAt: (word: number) => string | undefined;
}

/** The summary: her most telling statements in the second person, or else a quotation, which is always grammatical. */
export function createReteller(
  retelling: Phrasebook['retelling'],
): (text: string, reading: DreamReading, mishaps: number[]) => Retelling {
  const rules = rulesOf(retelling);
  return (text, { words, symbols }, mishaps) => {
    const statements = statementsOf(
      words.map((word) => termOf(word, rules)),
      rules,
    );
    dropSpeech(text, statements, rules);
    const typing = {
      text,
      typesMarks: /[çğıöşüÇĞİÖŞÜ]/.test(text),
      marksNames: (text.match(/(?<!\p{L})\p{Lu}/gu)?.length ?? 0) < words.length * 0.6,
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
    if (
      sentences.length > 0 &&
      sentences.join(' ').split(' ').length >= FEWEST_WORDS[isTelling ? 'telling' : 'otherwise']
    ) {
      // "Kızını kaybettin" and "Kardeşin kaza geçirmiş" must not read as news.
      const verb = statements[chosen[0] as number]?.predicate;
      const isGrave = symbols
        .slice(0, 2)
        .some(
          ({ symbol, scene }) => (scene?.tone ?? symbol.tone) === 'dark' || symbol.group === 'situations',
        );
      if (isGrave || verb?.lemma === 'gormek' || verb?.parse?.tense === 'reported')
        sentences[0] = `${retelling.bridges.opening} ${sentences[0]}`;
      return { summary: punctuated(sentences), momentAt };
    }

    const quotation = quotationOf(text, words, lead?.mentions[0]?.words[0] ?? 0);
    const summary =
      quotation && !wordingFault(quotation)
        ? fill(pickOne(retelling.quoting, seededRandom(text)), { words: quotation })
        : retelling.untold;
    return { summary, momentAt };
  };
}
