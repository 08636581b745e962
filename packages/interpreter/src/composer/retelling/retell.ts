import { capitalize, pickOne, seededRandom } from '@ruya/core';
import type { DreamReading } from '../../finder/finder';
import { wordingFault } from '../../wording';
import type { Phrasebook } from '../phrasebook';
import { fill } from '../slots';
import { mostTelling, sharesSentence, symbolsIn } from './choose';
import { clauseOf, type Clause } from './clause';
import { rulesOf, termOf } from './rules';
import { statementsOf, type Statement } from './statements';

const MOST_SENTENCES = 3;
const LONGEST_QUOTE = 18;
/** A retelling that misses both leading symbols must be longer to be worth more than a quotation. */
const FEWEST_WORDS = { telling: 2, otherwise: 8 };

/** The summary: her most telling statements in the second person, or else a quotation, which is always grammatical. */
export function createReteller(
  retelling: Phrasebook['retelling'],
): (text: string, reading: DreamReading) => string {
  const rules = rulesOf(retelling);
  return (text, { words, symbols }) => {
    const statements = statementsOf(text, words.map(termOf), rules);
    const typing = {
      text,
      typesMarks: /[çğıöşüÇĞİÖŞÜ]/.test(text),
      marksNames: words.filter((word) => /^\p{Lu}/u.test(word.text)).length < words.length * 0.6,
    };
    const clauses = new Map<number, Clause | undefined>();
    const clauseAt = (at: number): Clause | undefined => {
      if (!clauses.has(at)) {
        const clause = clauseOf(statements[at] as Statement, rules, typing);
        clauses.set(at, clause && !wordingFault(clause.text) ? clause : undefined);
      }
      return clauses.get(at);
    };

    const named = symbolsIn(statements, symbols);
    const chosen = mostTelling(statements, named, clauseAt);
    const leading = symbols.slice(0, 2);
    const isTelling =
      leading.length === 0 || chosen.some((at) => named[at]?.some((each) => leading.includes(each)));
    const summary = joined(chosen, statements, clauseAt);
    if (summary.split(' ').length >= FEWEST_WORDS[isTelling ? 'telling' : 'otherwise']) return summary;

    const central = named.findIndex((each) => symbols[0] && each.includes(symbols[0]));
    const quotation = [central, 0]
      .map((at) => quotationFrom(text, statements, at))
      .find((each) => each && !wordingFault(each));
    return quotation
      ? fill(pickOne(retelling.quoting, seededRandom(text)), { words: quotation })
      : retelling.untold;
  };
}

/** Statements that she wrote together stay together, as far as three sentences allow. */
function joined(
  chosen: number[],
  statements: Statement[],
  clauseAt: (at: number) => Clause | undefined,
): string {
  const sentences: { text: string; clauses: number; continues: boolean }[] = [];
  for (const at of chosen) {
    const { text, joiner, leans } = clauseAt(at) as Clause;
    const [current, adjoins] = [sentences.at(-1), chosen.includes(at - 1)];
    const continues = adjoins && sharesSentence(statements, at);
    if (adjoins && text === clauseAt(at - 1)?.text) continue;
    if (current && continues && (current.clauses < 3 || leans || joiner)) {
      current.text += joiner ? ` ${joiner} ${text}` : `, ${text}`;
      current.clauses++;
    } else
      sentences.push({ text: adjoins && joiner === 'ama' ? `ama ${text}` : text, clauses: 1, continues });
  }
  let surplus = sentences.length - MOST_SENTENCES;
  const parts = sentences.map(({ text, continues }, at) =>
    at === 0 ? capitalize(text) : continues && surplus-- > 0 ? `; ${text}` : `. ${capitalize(text)}`,
  );
  return parts.length > 0 ? `${parts.join('')}.` : '';
}

/** Whole statements of one sentence, as she typed them. */
function quotationFrom(text: string, statements: Statement[], from: number): string | undefined {
  const terms = [...(statements[from]?.terms ?? [])];
  for (const next of statements.slice(from + 1, from + 5)) {
    if (next.terms[0]?.sentence !== terms[0]?.sentence || terms.length + next.terms.length > LONGEST_QUOTE)
      break;
    terms.push(...next.terms);
  }
  const [first, last] = [terms[0], terms.slice(0, LONGEST_QUOTE).at(-1)];
  if (!first || !last) return undefined;
  const words = text
    .slice(first.start, last.end)
    .replace(/["“”«»]/g, '')
    .replace(/\s+/g, ' ');
  return words.slice(0, 200) + (terms.length > LONGEST_QUOTE || words.length > 200 ? '…' : '.');
}
