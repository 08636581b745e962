import type { Parse } from '../words/parse';
import { isAnyOf, isBareNoun, type Word } from '../words/word-reader';
import type { Mention } from './mentions';
import type { Syntax } from './syntax';

/** Added to a symbol's weight. The sizes follow a regression on the development dreams' keys. */
const BONUS = {
  phrase: 0.3,
  acting: 0.3,
  synonym: -0.3,
  everydayAction: -0.5,
  /** "annemin evi", "deniz kabuğu", "kuzunun annesi". */
  attached: -0.5,
  describing: -0.7,
  spoken: -0.8,
  unreal: -1,
  notHers: -1.4,
  echo: -1.6,
};
const LONGEST_SPEECH = 12;
const PASSIVE_NAME = /(?:[ıiuü]l|[ae]n)m[ae]k$/;
const UNREAL_TENSES = new Set<Parse['tense']>(['future', 'wish', 'conditional']);

/** How much its place in the sentence makes of one mention. */
export function prominence(mention: Mention, words: Word[], syntax: Syntax): number {
  const at = mention.words.at(-1) as number;
  const parse = words[at]?.parses[0];
  if (mention.isEcho || !parse) return BONUS.echo;
  const role = mention.isVerb
    ? verbRole(mention, parse, words[at], syntax)
    : nounRole(mention, parse, words[at + 1]);
  const naming = mention.isPhrase ? BONUS.phrase : isNamed(mention, parse) ? 0 : BONUS.synonym;
  return role + naming + (isSpoken(words, at, syntax) ? BONUS.spoken : 0);
}

const isNamed = ({ symbol }: Mention, { lemma }: Parse): boolean => symbol.name.includes(lemma.slice(0, -1));

function verbRole(
  { symbol, isPhrase }: Mention,
  parse: Parse,
  head: Word | undefined,
  syntax: Syntax,
): number {
  if (UNREAL_TENSES.has(parse.tense) && parse.form === 'finite') return BONUS.unreal;
  if (parse.person && !isPhrase) {
    // The symbol is being bitten, and "elmayı ısırdım" is not that.
    const isReversed =
      PASSIVE_NAME.test(symbol.name) &&
      symbol.name !== parse.lemma &&
      symbol.name.startsWith(parse.lemma.slice(0, -3));
    if (parse.person.startsWith('1') ? isReversed : isAnyOf(head, syntax.motions)) return BONUS.notHers;
  }
  return symbol.weight < 3 ? BONUS.everydayAction : 0;
}

function nounRole({ isPhrase }: Mention, parse: Parse, next: Word | undefined): number {
  if (parse.derived && parse.derived !== 'which') return BONUS.describing;
  const ownsNext = !next?.afterPause && next?.parses[0]?.possessive === '3sg' && isBareNoun(parse);
  const isAnothers = parse.possessive === '3sg' && !isPhrase && !parse.case;
  if (ownsNext || isAnothers || (parse.case === 'genitive' && parse.possessive)) return BONUS.attached;
  return !parse.case || parse.case === 'accusative' ? BONUS.acting : 0;
}

/** "gel kızım dedi" shows no daughter. The speaker of "annem gel dedi" is there, and stands first. */
function isSpoken(words: Word[], at: number, syntax: Syntax): boolean {
  const { clause, parses } = words[at] as Word;
  const isSpeaker = words[at - 1]?.clause !== clause && !!parses[0]?.possessive && !parses[0].case;
  let end = at + 1;
  while (end - at < LONGEST_SPEECH && words[end]?.clause === clause && !isAnyOf(words[end], syntax.speech))
    end++;
  return isAnyOf(words[end], syntax.speech) && (!isSpeaker || end === at + 1);
}
