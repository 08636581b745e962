import type { Lexicon } from '../lexicon/load-lexicon';
import { Vocabulary } from '../words/vocabulary';
import { learnHeadword, learnVerbs } from './phrase';

/** Every lemma that the lexicon states outright. They come first, so that phrases are parsed against them all. */
export function lexiconVocabulary({ symbols, grammar }: Lexicon): Vocabulary {
  const vocabulary = new Vocabulary(grammar);
  const { everyday, figures, homonyms } = grammar;
  for (const word of everyday.fixed) vocabulary.add(word, 'other');
  for (const word of everyday.nouns) vocabulary.add(word, 'noun');
  for (const word of everyday.verbs) vocabulary.add(word, 'verb');
  for (const word of everyday.rare) vocabulary.add(word);
  for (const text of figures.idioms) learnVerbs(vocabulary, text);
  for (const { word, rivals = [] } of homonyms) {
    for (const lemma of [word, ...rivals]) if (!vocabulary.has(lemma, 'other')) vocabulary.add(lemma);
  }
  for (const { name, words, scenes } of symbols) {
    for (const text of [name, ...words]) {
      learnHeadword(vocabulary, text);
      learnVerbs(vocabulary, text);
    }
    for (const { when } of scenes) for (const text of when) learnVerbs(vocabulary, text);
  }
  return vocabulary;
}
