import type { DreamError, Interpretation, Writer } from '@ruya/core';
import type { DreamToInterpret, Interpreter } from '@ruya/interpreter';
import type { TextModel } from '../../services/text-model';
import type { Attempt } from '../waiting/attempt';
import { dreamTask } from './dream-task';

export type Outcome = (Interpretation & { writer: Writer }) | { errorCode: DreamError };

/** The one path from a dream to its five sections, for the server and the command. The crisis check comes before it. */
export async function interpretDream(
  interpreter: Interpreter,
  model: TextModel,
  dream: DreamToInterpret,
  attempt?: Attempt<Partial<Interpretation>>,
): Promise<Outcome> {
  const composed = interpreter.interpret(dream);
  if (composed.status === 'failed') return { errorCode: composed.errorCode };
  const { guidance } = composed.interpretation;
  const interpretation = await model.write(dreamTask(interpreter, dream, composed.interpretation), {
    signal: attempt?.signal,
    // The guidance follows the message on her screen, so it waits for it: nothing jumps while she reads.
    onPassages: (passages) => attempt?.show({ ...passages, ...(passages.psychMessage && { guidance }) }),
  });
  return { ...interpretation, writer: model.writer };
}
