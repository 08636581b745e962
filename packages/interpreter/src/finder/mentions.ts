import type { FoundSymbol } from '@ruya/core';
import type { DreamSymbol } from '../lexicon/symbol';
import type { Parse } from '../words/parse';
import { isAnyOf, type Word } from '../words/word-reader';
import { isLikely, withoutOverlaps } from './overlaps';
import type { PhraseMatch } from './phrase-index';
import type { Syntax } from './syntax';
import type { Marker } from './markers';

/** What a phrase stands for: a symbol, words that only look like one, or a marker of where the dream is told. */
export type Meaning = DreamSymbol | 'figure' | Marker;

/** One place where a symbol is named. */
export interface Mention {
  symbol: DreamSymbol;
  /** The indexes of its words, ascending. */
  words: number[];
  isVerb: boolean;
  /** Whether a phrase names it, even where the phrase's noun is a mention of its own. */
  isPhrase: boolean;
  /** Whether the symbol beside it already names it: the "araba" of "araba kullanmak". */
  isEcho: boolean;
}

export interface MentionRules {
  syntax: Syntax;
  /** Nouns that stay themselves inside another symbol's phrase: the sea in "denize girmek". */
  literal: ReadonlySet<string>;
  /** The last words of noun phrases in which they do so too: "deniz kenarı". */
  literalHeads: ReadonlySet<string>;
}

/** The symbols that the text affirms, in its order. `unmeant` words are names, or homonyms in another sense. */
export function affirmedMentions(
  matches: PhraseMatch<Meaning>[],
  words: Word[],
  unmeant: Set<number>,
  { syntax, literal, literalHeads }: MentionRules,
): Mention[] {
  const candidates = matches.filter((match) => {
    const { key, negated, words: indexes } = match;
    if ((typeof key === 'string' && key !== 'figure') || !isLikely(match, words)) return false;
    // An order tells of nothing that happened: "kaç dedi".
    if (match.parse.tense === 'imperative' && key !== 'figure') return false;
    if (indexes.length === 1) return !unmeant.has(indexes[0] as number) && !isTime(match.parse);
    // "dişim dökülmedi" still speaks of a tooth, but "dans etmedim" of no dance.
    return (
      key === 'figure' || !negated || match.parse.kind !== 'verb' || syntax.lightVerbs.has(match.parse.lemma)
    );
  });

  const mentions: Mention[] = [];
  const mention = (
    { key, negated, parse, phrase }: PhraseMatch<Meaning>,
    indexes: number[],
    isEcho = false,
  ): void => {
    const isVerb = parse.kind === 'verb';
    if (typeof key === 'string' || negated || (!isVerb && isSimile(words, indexes.at(-1) as number, syntax)))
      return;
    mentions.push({
      symbol: key,
      words: indexes.length > 1 ? indexes.toSorted((a, b) => a - b) : indexes,
      isVerb,
      isPhrase: phrase.length > 1,
      isEcho,
    });
  };
  const literalAt = new Map<number | undefined, PhraseMatch<Meaning>>();
  for (const match of candidates) {
    if (match.words.length === 1 && literal.has(match.parse.lemma)) literalAt.set(match.words[0], match);
  }

  for (const match of withoutOverlaps(candidates, words.length)) {
    const { key, parse } = match;
    const freesNouns =
      match.words.length > 1 &&
      typeof key !== 'string' &&
      (parse.kind === 'verb' || literalHeads.has(parse.lemma));
    const own = !freesNouns
      ? match.words
      : match.words.filter((index) => {
          const noun = literalAt.get(index);
          if (!noun || noun.key === key || index === match.words.at(-1)) return true;
          mention(noun, [index], key.name.startsWith(noun.parse.lemma));
          return false;
        });
    mention(match, own);
  }
  return mentions.sort((a, b) => (a.words[0] as number) - (b.words[0] as number));
}

/** "çocukken" says when, and shows no child. */
const isTime = ({ kind, form, case: nounCase, lemma }: Parse): boolean =>
  kind === 'noun' && form === 'converb' && !nounCase && /^(?:çocuk|genç|bebek)$/.test(lemma);

/** "kuş gibi uçuyordum" has no bird in it, but "mağara gibi bir yer" is how dreams show a cave. */
function isSimile(words: Word[], last: number, syntax: Syntax): boolean {
  const [noun, like] = [words[last]?.parses[0], words[last + 1]];
  if (!like || like.afterPause || !isAnyOf(like, syntax.likeness) || noun?.case) return false;
  // "gözleri zümrüt gibiydi" has named its thing already.
  if (like.parses[0]?.form)
    return !!words[last - 1]?.parses.some((each) => each.possessive && !each.case && !each.form);
  const described = words[isAnyOf(words[last + 2], syntax.articles) ? last + 3 : last + 2];
  return described !== undefined && !described.afterPause && !isAnyOf(described, syntax.vagueNouns);
}

/** Spans never overlap: a phrase with another symbol inside it is marked by its first words alone. */
export function spansOf(mentions: Mention[], words: Word[]): FoundSymbol[] {
  return mentions.map(({ symbol, words: indexes }, at) => {
    const limit = mentions[at + 1]?.words[0] ?? Infinity;
    const first = words[indexes[0] as number] as Word;
    const last = words[indexes.findLast((index) => index < limit) as number] as Word;
    return { id: symbol.id, symbol: symbol.name, start: first.start, end: last.end };
  });
}
