import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

export const STAND_IN_READING = {
  summary: 'Rüyanda alışık olmadığın bir yerde, dikkatini çeken bir şeyin izini sürüyorsun.',
  symbols: [{ symbol: 'su', meaning: 'duygular' }],
  psychMessage: 'Bu rüya, gündüz sözünü kestiğin bir duygunun gece konuşma sırası bulduğunu düşündürüyor.',
  guidance: 'Bugün kendine on dakikalık bir sessizlik ayır ve aklında kalan ilk görüntüyü yaz.',
  affirmation: 'İçimdeki sese güveniyor, ona yer açıyorum.',
};

/** What it writes in a section that is not one of a dream's. */
export const STAND_IN_PASSAGES = [
  'Bugün acele etmeden, içinden gelen sese kulak vermek sana iyi gelebilir.',
  'Kendime karşı nazik olmayı seçiyorum.',
  'Aklında dönüp duran soruyu bir kâğıda yazmayı deneyebilirsin.',
  'Küçük bir mola da bazen yolun bir parçasıdır.',
];

function healthyAnswer({ response_format }: Request): Answer {
  const names = Object.keys(response_format.json_schema.schema.properties);
  const passages = Object.fromEntries(names.map((name, at) => [name, STAND_IN_PASSAGES[at]]));
  const isDream = names.every((name) => name in STAND_IN_READING) && names.includes('psychMessage');
  return { content: JSON.stringify(isDream ? STAND_IN_READING : passages) };
}

interface Request {
  response_format: { json_schema: { schema: { properties: object } } };
}

/** An HTTP status, no answer at all, or the content of a reply. */
export type Answer = number | 'stall' | { content: string; finishReason?: string };

export interface ModelStandIn {
  /** For `TEXT_MODEL`. */
  url: string;
  /** The bodies received. */
  requests: unknown[];
  /** Answers the next requests so, and after them is healthy again. */
  answerNext(...answers: Answer[]): void;
  close(): Promise<void>;
}

function respond(response: ServerResponse, answer: Answer): void {
  if (answer === 'stall') return;
  response.writeHead(typeof answer === 'number' ? answer : 200, { 'content-type': 'application/json' });
  if (typeof answer === 'number')
    response.end(JSON.stringify({ error: { code: answer, message: 'Loading model' } }));
  else {
    const message = { role: 'assistant', content: answer.content };
    response.end(
      JSON.stringify({ choices: [{ index: 0, message, finish_reason: answer.finishReason ?? 'stop' }] }),
    );
  }
}

/** An OpenAI-compatible model server on loopback. */
export async function startModelStandIn(): Promise<ModelStandIn> {
  const requests: unknown[] = [];
  const planned: Answer[] = [];
  const server = createServer(async (request, response) => {
    if (request.url !== '/v1/chat/completions') return respond(response, 404);
    const body = (await json(request)) as Request;
    requests.push(body);
    respond(response, planned.shift() ?? healthyAnswer(body));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
    requests,
    answerNext: (...answers) => void planned.push(...answers),
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
