import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import sharp from 'sharp';

interface Order {
  prompt: string;
  width: number;
  height: number;
  embed_image_metadata?: boolean;
  [field: string]: unknown;
}

/** One poll's answer: a job's status, an HTTP status, a cut connection, or any body. The last is repeated. */
export type Poll =
  | ('queued' | 'generating' | 'completed' | 'failed' | 'cancelled' | 'cut' | 'stall')
  | number
  | { body: string };

/** The polls of a job that is accepted, or how its submission is answered instead. */
export type Course = Poll[] | { submission: Poll };

export interface DiffusionStandIn {
  /** For `IMAGE_MODEL`. */
  url: string;
  orders: Order[];
  /** The ids of the jobs whose cancellation was asked for. */
  cancelled: string[];
  /** The next jobs go so. After them, each is complete at its first poll. */
  answerNext(...courses: Course[]): void;
  close(): Promise<void>;
}

/** Like the real server, it writes the prompt into the picture unless it is told not to. */
async function render({ width, height, prompt, embed_image_metadata = true }: Order): Promise<string> {
  const picture = sharp({ create: { width, height, channels: 3, background: '#4a2a94' } });
  if (embed_image_metadata) picture.withExif({ IFD0: { ImageDescription: prompt } });
  return (await picture.png().toBuffer()).toString('base64');
}

async function jobJson(id: string, status: string, order: Order): Promise<object> {
  const code = { failed: 'generation_failed', cancelled: 'cancelled' }[status];
  const images = status === 'completed' && [{ index: 0, b64_json: await render(order) }];
  return {
    ...{ id, kind: 'img_gen', status, queue_position: Number(status === 'queued') },
    result: images ? { output_format: 'png', images } : null,
    error: code ? { code, message: code } : null,
  };
}

/** stable-diffusion.cpp's `sd-server`, after examples/server/routes_sdcpp.cpp and async_jobs.cpp at 97d29908. */
export async function startDiffusionStandIn(): Promise<DiffusionStandIn> {
  const [orders, cancelled, courses]: [Order[], string[], Course[]] = [[], [], []];
  const jobs = new Map<string, { order: Order; polls: Poll[] }>();

  const server = createServer(async (request, response) => {
    const send = (status: number, body: object | string): void =>
      void response
        .writeHead(status, { 'content-type': 'application/json' })
        .end(typeof body === 'string' ? body : JSON.stringify(body));
    const misbehave = (poll: Poll): boolean => {
      if (typeof poll === 'number') send(poll, { error: 'refused' });
      else if (typeof poll === 'object') send(200, poll.body);
      else if (poll === 'cut') response.destroy();
      else return poll === 'stall';
      return true;
    };

    const route = `${request.method} ${request.url}`;
    if (route === 'POST /sdcpp/v1/img_gen') {
      const order = JSON.parse(await text(request)) as Order;
      const id = `job_${orders.push(order)}`;
      const course = courses.shift() ?? ['completed'];
      if ('submission' in course) return misbehave(course.submission);
      jobs.set(id, { order, polls: course });
      return send(202, { id, kind: 'img_gen', status: 'queued', poll_url: `/sdcpp/v1/jobs/${id}` });
    }
    const [, polled, dropped] =
      route.match(/^GET \/sdcpp\/v1\/jobs\/([\w-]+)$|^POST .*\/([\w-]+)\/cancel$/) ?? [];
    const id = polled ?? dropped ?? '';
    const job = jobs.get(id);
    if (!job) return send(404, { error: 'job not found' });
    if (dropped) {
      cancelled.push(id);
      if (job.polls[0] !== 'queued') return send(409, { error: 'job is currently generating' });
      job.polls = ['cancelled'];
    }
    const poll = (job.polls.length > 1 ? job.polls.shift() : job.polls[0]) ?? 'completed';
    return misbehave(poll) || send(200, await jobJson(id, String(poll), job.order));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    orders,
    cancelled,
    answerNext: (...next) => void courses.push(...next),
    async close() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
