import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

export interface HubStandIn {
  /** For `HF_ENDPOINT`. */
  url: string;
  /** What every file holds. */
  file: Buffer;
  /** The size that it announces, where that differs. */
  claimedBytes?: number;
  /** The status with which it refuses every request. */
  refusal?: number;
  /** It falls silent at this offset. */
  stallAt?: number;
  /** In ranges. The downloader also opens the whole file, but only for its headers. */
  sentBytes: number;
  close(): Promise<void>;
}

/** A model hub on loopback, which serves ranges of one file under any name. */
export async function startHubStandIn(file: Buffer): Promise<HubStandIn> {
  const server = createServer((request, response) => {
    if (hub.refusal) return void response.writeHead(hub.refusal).end();
    const size = hub.claimedBytes ?? hub.file.length;
    const [, from = 0, to = size - 1] = request.headers.range?.match(/(\d+)-(\d+)?/) ?? [];
    const [start, end] = [Number(from), Math.min(Number(to) + 1, size)];
    response.writeHead(request.headers.range ? 206 : 200, {
      'accept-ranges': 'bytes',
      'content-length': end - start,
      ...(request.headers.range && { 'content-range': `bytes ${start}-${end - 1}/${size}` }),
    });
    if (request.method === 'HEAD') return void response.end();
    const part = hub.file.subarray(start, Math.min(end, hub.stallAt ?? end));
    if (request.headers.range) hub.sentBytes += part.length;
    response.write(part);
    if (part.length === end - start) response.end();
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const hub: HubStandIn = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    file,
    sentBytes: 0,
    async close() {
      if (!server.listening) return;
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
  return hub;
}
