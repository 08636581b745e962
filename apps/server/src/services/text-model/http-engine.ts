import { EventSourceParserStream } from 'eventsource-parser/stream';
import * as z from 'zod';
import { jsonSchemaOf } from './answer-shape';
import { SAMPLING, type Engine, type Question } from './engine';
import { ModelFailure } from './text-model';

export interface ModelServer {
  /** Ends in `/v1`. */
  url: string;
  model?: string;
  apiKey?: string;
}

const partSchema = z.object({ content: z.string().nullish(), refusal: z.string().nullish() }).nullish();
/** A whole completion, or one chunk of a streamed one. */
const completionSchema = z.object({
  choices: z.array(z.object({ finish_reason: z.string().nullish(), message: partSchema, delta: partSchema })),
});

function textOf(json: string): string {
  const { data } = completionSchema.safeParse(JSON.parse(json));
  if (!data) throw new ModelFailure('server_error');
  const [choice] = data.choices;
  const part = choice?.delta ?? choice?.message;
  if (part?.refusal || choice?.finish_reason === 'content_filter') throw new ModelFailure('refusal');
  if (choice?.finish_reason === 'length') throw new ModelFailure('cut_off');
  return part?.content ?? '';
}

function requestOf({ system, prompt, fields, maxTokens, temperature }: Question): object {
  return {
    messages: [
      { role: 'system', content: system },
      { role: 'user', content: prompt },
    ],
    response_format: fields && {
      type: 'json_schema',
      json_schema: { name: 'reply', schema: jsonSchemaOf(fields) },
    },
    stream: true,
    max_tokens: maxTokens,
    temperature: temperature ?? SAMPLING.temperature,
    top_p: SAMPLING.topP,
    // Thinking would use up the time. This turns it off on llama-server and vLLM.
    chat_template_kwargs: { enable_thinking: false },
  };
}

/** A model behind an OpenAI-compatible server. */
export function httpEngine({ url, model, apiKey }: ModelServer): Engine {
  // Ollama's switch for thinking. Older releases of vLLM refuse the value, and are then asked without it.
  let effort: 'none' | undefined = 'none';

  async function ask(question: Question, signal: AbortSignal): Promise<Response> {
    const asked = effort;
    const response = await fetch(`${url}/chat/completions`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...(apiKey && { authorization: `Bearer ${apiKey}` }) },
      body: JSON.stringify({ ...requestOf(question), model, reasoning_effort: asked }),
      signal,
    }).catch(() => Promise.reject(new ModelFailure('unreachable')));
    if (response.ok) return response;
    if (!asked || !(await response.text()).includes('reasoning_effort'))
      throw new ModelFailure(`http_${response.status}`);
    effort = undefined;
    return ask(question, signal);
  }

  return {
    async *answer(question, signal) {
      const response = await ask(question, signal);
      if (!response.body || !response.headers.get('content-type')?.startsWith('text/event-stream'))
        return yield textOf(await response.text());
      const events = response.body
        .pipeThrough(new TextDecoderStream())
        .pipeThrough(new EventSourceParserStream());
      for await (const { data } of events) {
        if (data === '[DONE]') return;
        yield textOf(data);
      }
    },
  };
}
