import * as z from 'zod';
import { ModelFailure, type TextModel, type TextTask } from './text-model';

const TIMEOUT_MS = 25_000;

const completionSchema = z.object({
  choices: z.tuple([
    z.object({ finish_reason: z.literal('stop').nullish(), message: z.object({ content: z.string() }) }),
  ]),
});

/** A model behind an OpenAI-compatible server. */
export function httpModel(baseUrl: string, timeoutMs = TIMEOUT_MS): TextModel {
  async function ask<Result, Reply>(task: TextTask<Result, Reply>): Promise<Result> {
    const response = await fetch(`${baseUrl}/chat/completions`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      signal: AbortSignal.timeout(timeoutMs),
      body: JSON.stringify({
        messages: [
          { role: 'system', content: task.system },
          { role: 'user', content: task.prompt },
        ],
        response_format: {
          type: 'json_schema',
          json_schema: { name: 'reply', schema: z.toJSONSchema(task.reply) },
        },
      }),
    });
    if (!response.ok) throw new ModelFailure(`http_${response.status}`);
    const [{ message }] = completionSchema.parse(await response.json()).choices;
    return task.accept(task.reply.parse(JSON.parse(message.content)));
  }

  return {
    writer: 'model',
    write: (task) =>
      ask(task)
        .catch(() => ask(task))
        .catch((error: Error) =>
          Promise.reject(error instanceof ModelFailure ? error : new ModelFailure(error.name)),
        ),
  };
}
