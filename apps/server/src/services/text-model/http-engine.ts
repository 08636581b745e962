import * as z from 'zod';
import type { Engine } from './engine';
import { ModelFailure } from './text-model';

const completionSchema = z.object({
  choices: z.tuple([z.object({ message: z.object({ content: z.string() }) })]),
});

/** A model behind an OpenAI-compatible server. */
export function httpEngine(baseUrl: string): Engine {
  return {
    async *answer({ system, prompt, schema }, signal) {
      const response = await fetch(`${baseUrl}/chat/completions`, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        signal,
        body: JSON.stringify({
          messages: [
            { role: 'system', content: system },
            { role: 'user', content: prompt },
          ],
          response_format: { type: 'json_schema', json_schema: { name: 'reply', schema } },
        }),
      });
      if (!response.ok) throw new ModelFailure(`http_${response.status}`);
      yield completionSchema.parse(await response.json()).choices[0].message.content;
    },
  };
}
