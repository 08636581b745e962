import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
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

interface Reply {
  /** A healthy answer by default. */
  content?: string;
  finishReason?: string;
  refusal?: string;
  /** In one piece, as from a server that ignores `stream`. */
  whole?: boolean;
  /** The stream waits before this text until the promise resolves. */
  pause?: { before: string; until: Promise<unknown> };
}

/** An HTTP status, an error with its message, no answer at all, or a reply. */
export type Answer = number | { status: number; message: string } | 'stall' | Reply;

export interface ModelRequest {
  messages: { role: string; content: string }[];
  response_format: { json_schema: { schema: { properties: object } } };
  [field: string]: unknown;
}

export interface ModelStandIn {
  /** For `TEXT_MODEL`. */
  url: string;
  /** The bodies received. */
  requests: ModelRequest[];
  headers: IncomingHttpHeaders[];
  /** Answers the next requests so, and after them is healthy again. */
  answerNext(...answers: Answer[]): void;
  close(): Promise<void>;
}

const sectionsOf = ({ response_format }: ModelRequest): string[] =>
  Object.keys(response_format.json_schema.schema.properties);

function healthyContent(request: ModelRequest): string {
  const names = sectionsOf(request);
  const passages = Object.fromEntries(names.map((name, at) => [name, STAND_IN_PASSAGES[at]]));
  return JSON.stringify(names.includes('psychMessage') ? STAND_IN_READING : passages);
}

function sendJson(response: ServerResponse, status: number, body: object): void {
  response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
}

async function reply(response: ServerResponse, content: string, answer: Reply): Promise<void> {
  const { finishReason: finish_reason = 'stop', refusal, whole, pause } = answer;
  if (whole) return sendJson(response, 200, { choices: [{ message: { content, refusal }, finish_reason }] });
  const send = (choice: object): boolean =>
    response.write(`data: ${JSON.stringify({ choices: [choice] })}\n\n`);
  const stream = (text: string): void =>
    text.match(/.{1,7}/gsu)?.forEach((piece) => send({ delta: { content: piece }, finish_reason: null }));
  response.writeHead(200, { 'content-type': 'text/event-stream' });
  send({ delta: { role: 'assistant', content: null, refusal }, finish_reason: null });
  const pauseAt = pause ? content.indexOf(pause.before) : 0;
  stream(content.slice(0, pauseAt));
  await pause?.until;
  stream(content.slice(pauseAt));
  send({ delta: {}, finish_reason });
  response.end('data: [DONE]\n\n');
}

/**
 * An OpenAI-compatible model server on loopback. A server orders horoscopes by the time of day, whatever is
 * being tested, so they are answered aside, unrecorded and unplanned, unless `horoscopes` is set.
 */
export async function startModelStandIn({ horoscopes = false } = {}): Promise<ModelStandIn> {
  const requests: ModelRequest[] = [];
  const headers: IncomingHttpHeaders[] = [];
  const planned: Answer[] = [];
  const server = createServer(async (request, response) => {
    if (request.url !== '/v1/chat/completions') return sendJson(response, 404, {});
    const body = (await json(request)) as ModelRequest;
    if (!horoscopes && sectionsOf(body).includes('wellbeing'))
      return reply(response, healthyContent(body), {});
    requests.push(body);
    headers.push(request.headers);
    const answer = planned.shift() ?? {};
    if (answer === 'stall') return;
    if (typeof answer === 'number')
      return sendJson(response, answer, { error: { message: 'Loading model' } });
    if ('status' in answer) return sendJson(response, answer.status, { error: { message: answer.message } });
    return reply(response, answer.content ?? healthyContent(body), answer);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
    requests,
    headers,
    answerNext: (...answers) => void planned.push(...answers),
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
