import type { DreamError, Interpretation, Writer } from '@ruya/core';
import type { Interpreter } from '@ruya/interpreter';
import type { TextModel } from '../../services/text-model';
import { dreamTask } from './dream-task';

export type Outcome = (Interpretation & { writer: Writer }) | { errorCode: DreamError };

/** The one path from a dream to its five sections, for the server and the command. The crisis check comes before it. */
export async function interpretDream(
  interpreter: Interpreter,
  model: TextModel,
  dream: Parameters<Interpreter['interpret']>[0],
): Promise<Outcome> {
  const composed = interpreter.interpret(dream);
  if (composed.status === 'failed') return { errorCode: composed.errorCode };
  const interpretation = await model.write(dreamTask(dream.text, dream.sign, composed.interpretation));
  return { ...interpretation, writer: model.writer };
}
