import { ContentFolder } from '@ruya/content';
import type { FoundSymbol, Interpretation, Sign } from '@ruya/core';
import { createComposer, type Composition } from './composer/composer';
import type { EarlierReading } from './composer/pen';
import { loadPhrasebook } from './composer/phrasebook';
import { createFinder, type DreamReading, type Finder } from './finder/finder';
import { loadLexicon, type Lexicon } from './lexicon/load-lexicon';
import { languageOf } from './wording';

export interface DreamToInterpret {
  text: string;
  sign: Sign;
  /** Her latest interpretations, newest first. Their sentences are avoided. */
  recent?: readonly EarlierReading[];
  /** The finder's reading of `text`, where the caller has it already. */
  reading?: DreamReading;
}

export type InterpretedDream =
  | ({ status: 'ready'; interpretation: Interpretation; found: FoundSymbol[] } & Composition)
  | { status: 'failed'; errorCode: 'not_turkish' | 'not_words' };

export interface Interpreter {
  lexicon: Lexicon;
  finder: Finder;
  /** The same input always gives the same result. The crisis check comes before it, and is the caller's. */
  interpret(dream: DreamToInterpret): InterpretedDream;
}

export function loadInterpreter(content = new ContentFolder()): Interpreter {
  const lexicon = loadLexicon(content);
  const finder = createFinder(lexicon);
  const compose = createComposer(loadPhrasebook(content), finder);
  return {
    lexicon,
    finder,
    interpret({ text, sign, recent = [], reading: given }) {
      const language = languageOf(text);
      if (language !== 'turkish')
        return { status: 'failed', errorCode: language === 'foreign' ? 'not_turkish' : 'not_words' };
      const reading = given ?? finder.read(text);
      return { status: 'ready', found: reading.found, ...compose({ text, reading, sign, recent }) };
    },
  };
}
