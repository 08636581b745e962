import type { Engine } from './engine';
import { passageFault } from './passage-fault';
import { mostWords, questionOf } from './question';
import { ModelFailure, type TextModel, type TextTask } from './text-model';

/** The one path from a task to a checked text, whatever runs the model. */
export function languageModel(engine: Engine): TextModel {
  async function ask<Result, Name extends string>(task: TextTask<Result, Name>): Promise<Result> {
    const names = Object.keys(task.sections) as Name[];
    let text = '';
    for await (const piece of engine.answer(questionOf(task, names), AbortSignal.timeout(25_000)))
      text += piece;
    const passages = JSON.parse(text) as Record<Name, string>;
    for (const name of names) {
      const fault =
        passageFault(passages[name], mostWords(task.sections[name])) ?? task.fault?.(name, passages[name]);
      if (fault) throw new ModelFailure(fault);
    }
    return task.accept(passages);
  }
  return { writer: 'model', write: (task) => ask(task).catch(() => ask(task)) };
}
