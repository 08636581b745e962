import type { FoundSymbol } from '@ruya/core';
import type { Lexicon } from '../lexicon/load-lexicon';
import { partJoinedDe } from '../words/joined-de';
import { numberClauses, readWords, type Word } from '../words/word-reader';
import { compileCues, type Cues } from './cues';
import { doubledWords } from './doubled-words';
import { Homonyms } from './homonyms';
import { lexiconVocabulary } from './lexicon-vocabulary';
import { markersOf, type Marker } from './markers';
import { affirmedMentions, spansOf, type Meaning } from './mentions';
import { Names } from './names';
import { settleOrders } from './orders';
import { compilePhrase } from './phrase';
import { PhraseIndex } from './phrase-index';
import { rankSymbols, type RankedSymbol } from './ranking';
import { Scenes } from './scenes';
import { syntaxOf } from './syntax';
import { markWakingLife } from './waking';

export interface DreamReading {
  /** Every affirmed mention, in text order. The spans never overlap. */
  found: FoundSymbol[];
  /** The distinct symbols, the most central first. */
  symbols: RankedSymbol[];
  words: Word[];
}

export interface Finder {
  read(text: string): DreamReading;
  /** Compiles lists of dictionary-form phrases, written as in the lexicon, to match against a reading's `words`. */
  cues<Key extends string>(phrases: Partial<Record<Key, readonly string[]>>): Cues<Key>;
  /** The dictionary forms that a lone word may have, the likeliest first; none for an unknown word. */
  lemmas(word: string): string[];
}

export function createFinder(lexicon: Lexicon): Finder {
  const { grammar, symbols } = lexicon;
  const syntax = syntaxOf(grammar);
  const vocabulary = lexiconVocabulary(lexicon);

  const meanings = new PhraseIndex<Meaning>(syntax);
  for (const symbol of symbols) {
    for (const text of [symbol.name, ...symbol.words]) {
      const phrases = compilePhrase(vocabulary, text);
      // A lone word is the symbol in one reading only: the noun "ekmek", not the verb.
      for (const phrase of text.includes(' ') ? phrases : phrases.slice(0, 1)) meanings.add(symbol, phrase);
    }
  }
  const { idioms, framing, literal, literalHeads } = grammar.figures;
  const markers = Object.entries(grammar.telling) as [Marker, string[]][];
  for (const [meaning, texts] of [['figure', [...idioms, ...framing]] as const, ...markers]) {
    for (const text of texts)
      for (const phrase of compilePhrase(vocabulary, text)) meanings.add(meaning, phrase, true);
  }
  const scenes = new Scenes(vocabulary, syntax, symbols);
  const homonyms = new Homonyms(vocabulary, grammar.homonyms);
  const names = new Names(grammar.names, syntax);
  const mentionRules = { syntax, literal: new Set(literal), literalHeads: new Set(literalHeads) };

  return {
    read(text) {
      const words = readWords(vocabulary, text);
      partJoinedDe(words, syntax.roomVerbs);
      settleOrders(words, syntax);
      const unmeant = homonyms.settle(words);
      for (const index of [...names.find(words), ...doubledWords(words, syntax)]) unmeant.add(index);
      numberClauses(words, syntax.clauseOpeners);

      const matches = meanings.match(words);
      markWakingLife(markersOf(matches, words), words);
      const mentions = affirmedMentions(matches, words, unmeant, mentionRules);
      for (const { key, words: indexes } of matches)
        if (key === 'figure') for (const index of indexes) unmeant.add(index);
      const symbols = rankSymbols(mentions, words, unmeant, scenes);
      return { found: spansOf(mentions, words), symbols, words };
    },
    cues: (phrases) => compileCues(vocabulary, syntax, phrases),
    lemmas: (word) => [
      ...new Set(readWords(vocabulary, word).flatMap(({ parses }) => parses.map(({ lemma }) => lemma))),
    ],
  };
}
