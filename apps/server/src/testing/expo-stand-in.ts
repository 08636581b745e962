import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { createGunzip } from 'node:zlib';
import type { PushMessage } from '../services/push-sender';

const A_REQUEST = 100;
export const EXPO_RATE = 600;

export interface ExpoStandIn {
  /** For `EXPO_BASE_URL`, which the SDK reads when it is first imported. */
  url: string;
  /** What it gave a ticket for, and when. */
  accepted: { message: PushMessage; at: number }[];
  /** Tokens that it refuses, with the code, in the ticket or only in the receipt. */
  refusals: Map<string, { in: 'ticket' | 'receipt'; error: string }>;
  /** While set, every request gets this status. */
  outage?: number;
  /** While set, it does what is asked and then cuts the connection. */
  losesReplies?: boolean;
  /** How many requests came, and how many of them broke the rate. */
  counts: { requests: number; tooFast: number };
  close(): Promise<void>;
}

type Answer = [status: number, body: object];
const refused = (status: number, code: string): Answer => [status, { errors: [{ code, message: code }] }];

/** Expo's push service on loopback, after the types and requests of expo-server-sdk. */
export async function startExpoStandIn(latencyMs = 0): Promise<ExpoStandIn> {
  const tokensByReceipt = new Map<string, string>();

  function refusalOf(token: string, where: 'ticket' | 'receipt'): object | undefined {
    const refusal = standIn.refusals.get(token);
    if (refusal?.in !== where) return undefined;
    return {
      status: 'error',
      message: `"${token}" failed`,
      details: { error: refusal.error, expoPushToken: token },
    };
  }

  function send(messages: PushMessage[]): Answer {
    if (messages.length > A_REQUEST) return refused(400, 'PUSH_TOO_MANY_NOTIFICATIONS');
    const at = performance.now();
    if ((standIn.accepted.at(messages.length - EXPO_RATE - 1)?.at ?? -Infinity) > at - 1000) {
      standIn.counts.tooFast++;
      return refused(429, 'TOO_MANY_REQUESTS');
    }
    const ticketFor = (message: PushMessage): object => {
      const id = randomUUID();
      tokensByReceipt.set(id, message.to);
      standIn.accepted.push({ message, at });
      return { status: 'ok', id };
    };
    return [200, { data: messages.map((message) => refusalOf(message.to, 'ticket') ?? ticketFor(message)) }];
  }

  function answer(url: string | undefined, body: unknown): Answer {
    standIn.counts.requests++;
    if (standIn.outage) return refused(standIn.outage, 'INTERNAL_SERVER_ERROR');
    if (url === '/--/api/v2/push/send') return send(body as PushMessage[]);
    if (url !== '/--/api/v2/push/getReceipts') return refused(404, 'NOT_FOUND');
    const receipts = (body as { ids: string[] }).ids.flatMap((id) => {
      const token = tokensByReceipt.get(id);
      return token ? [[id, refusalOf(token, 'receipt') ?? { status: 'ok' }]] : [];
    });
    return [200, { data: Object.fromEntries(receipts) }];
  }

  const server = createServer(async (request, response) => {
    const zipped = request.headers['content-encoding'] === 'gzip';
    const [status, body] = answer(request.url, await json(zipped ? request.pipe(createGunzip()) : request));
    await sleep(latencyMs);
    if (standIn.losesReplies) return response.destroy();
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  const standIn: ExpoStandIn = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    accepted: [],
    refusals: new Map(),
    counts: { requests: 0, tooFast: 0 },
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
  return standIn;
}
