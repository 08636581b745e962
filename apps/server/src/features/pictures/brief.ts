import type { DreamBrief } from '@ruya/illustrator';
import type { Interpreter } from '@ruya/interpreter';

/** What the image model is told of a dream, for the server and the command. Her text stays here. */
export function briefOf(
  interpreter: Interpreter,
  text: string,
  details: Omit<DreamBrief, 'symbols' | 'tone'>,
): DreamBrief {
  const reading = interpreter.finder.read(text);
  const read = interpreter.interpret({ text, sign: details.sign, reading });
  return {
    ...details,
    symbols: reading.symbols.map(({ symbol }) => symbol.id),
    tone: read.status === 'ready' ? read.feeling.tone : 'neutral',
  };
}
