export * from './wording';
export type { CueMatch, Cues } from './finder/cues';
export { createFinder, type DreamReading, type Finder } from './finder/finder';
export type { Mention } from './finder/mentions';
export type { RankedSymbol } from './finder/ranking';
export { loadLexicon, type Lexicon } from './lexicon/load-lexicon';
export * from './lexicon/symbol';
export type { Case, Parse, Person, Tense } from './words/parse';
export type { Word } from './words/word-reader';
