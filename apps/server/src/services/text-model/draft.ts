import { cleanText } from '@ruya/core';
import type { Engine } from './engine';
import { soften } from './model-wording';
import { passageFault, runawayFault } from './passage-fault';
import { mostWords, questionOf } from './question';
import { readAnswer } from './read-answer';
import { ModelFailure, type TextTask, type WriteOptions } from './text-model';

/** A text in the making. Checked passages are kept, so a retry writes only what is missing. */
export class Draft<Name extends string> {
  readonly passages = {} as Record<Name, string>;
  failures = 0;

  constructor(
    private readonly task: TextTask<unknown, Name>,
    private readonly onPassages: WriteOptions<Name>['onPassages'],
  ) {}

  async finish(engine: Engine, signal: AbortSignal): Promise<void> {
    const { task, passages } = this;
    const wanted = (Object.keys(task.sections) as Name[]).filter((name) => !(name in passages));
    const pieces = engine.answer(questionOf(task, wanted), signal);
    for await (const { name, text, whole } of readAnswer(pieces, wanted)) {
      const passage = soften(cleanText(text));
      const most = mostWords(task.sections[name]);
      const fault = whole
        ? (passageFault(passage, most, Object.values(passages)) ?? task.fault?.(name, passage))
        : runawayFault(passage, most);
      if (fault) throw new ModelFailure(fault);
      if (!whole) continue;
      passages[name] = passage;
      this.onPassages?.({ ...passages });
    }
  }
}
