import type { DreamBrief } from '@ruya/illustrator';
import type { Interpreter, Mention, RankedSymbol, Word } from '@ruya/interpreter';

/** "kuşlar uçuyordu" and "yüzen balıklar". In "beni kovaladı" the symbol is not the verb, but what befalls her. */
function isAnothersAct({ symbol, words: at }: Mention, words: Word[]): boolean {
  const onwards = words.slice(at.at(-1));
  const verb = onwards[0]?.parses[0];
  if (verb?.kind !== 'verb' || verb.lemma !== symbol.name.split(' ').at(-1)) return false;
  const doer =
    verb.form === 'participle'
      ? (verb.possessive ?? '3sg')
      : onwards.find(({ parses }) => parses[0]?.person)?.parses[0]?.person;
  return doer === '3sg' || doer === '3pl';
}

const idsOf = (symbols: RankedSymbol[]): string[] => symbols.map(({ symbol }) => symbol.id);

/** What the image model is told of a dream, for the server and the command. Her text stays here. */
export function briefOf(
  interpreter: Interpreter,
  text: string,
  details: Omit<DreamBrief, 'symbols' | 'watched' | 'tone'>,
): DreamBrief {
  const reading = interpreter.finder.read(text);
  const read = interpreter.interpret({ text, sign: details.sign, reading });
  const dreamt = reading.symbols.filter(({ isDreamt }) => isDreamt);
  return {
    ...details,
    symbols: idsOf(dreamt),
    watched: idsOf(
      dreamt.filter(({ mentions }) => mentions.every((mention) => isAnothersAct(mention, reading.words))),
    ),
    tone: read.status === 'ready' ? read.feeling.tone : 'neutral',
  };
}
