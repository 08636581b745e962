import { setTimeout as sleep } from 'node:timers/promises';
import * as z from 'zod';
import { PATIENCE_MS, PictureFailure } from './image-model';
import { NEGATIVE_PROMPT } from './prompt';

export interface Pace {
  pollMs: number;
  patienceMs: number;
}

const PACE: Pace = { pollMs: 3000, patienceMs: PATIENCE_MS };
const CANCEL_MS = 2000;

/** Near 9:16 and a million pixels, in the multiples of 64 that every model takes. Steps and sampler are the server's own. */
const REQUEST = {
  negative_prompt: NEGATIVE_PROMPT,
  width: 768,
  height: 1344,
  batch_count: 1,
  // The server's own seed is fixed, and would give the same picture again.
  seed: -1,
  embed_image_metadata: false,
};

const acceptedSchema = z.object({ id: z.string().regex(/^[\w-]+$/) });
const jobSchema = z.discriminatedUnion('status', [
  z.object({ status: z.enum(['queued', 'generating', 'failed', 'cancelled']) }),
  z.object({
    status: z.literal('completed'),
    result: z.object({ images: z.tuple([z.object({ b64_json: z.string() })], z.unknown()) }),
  }),
]);

async function ask<T>(url: string, schema: z.ZodType<T>, init: RequestInit): Promise<T> {
  const response = await fetch(url, init).catch(() => undefined);
  const body = await response?.text().catch(() => undefined);
  if (!response || body === undefined) throw new PictureFailure('unreachable');
  if (!response.ok) throw new PictureFailure(`http_${response.status}`);
  try {
    return schema.parse(JSON.parse(body));
  } catch {
    throw new PictureFailure('bad_reply');
  }
}

/** The job goes on through a lost poll, and through a proxy's hiccup. */
function unlessPassing(error: PictureFailure): undefined {
  if (!/^(unreachable|http_5)/.test(error.code)) throw error;
}

/** Has a stable-diffusion.cpp server make one picture, through its asynchronous API. */
export async function generate(
  baseUrl: string,
  prompt: string,
  unwanted: AbortSignal,
  { pollMs, patienceMs } = PACE,
): Promise<Buffer> {
  const deadline = AbortSignal.timeout(patienceMs);
  const signal = AbortSignal.any([unwanted, deadline]);
  let jobUrl: string | undefined;
  try {
    const { id } = await ask(`${baseUrl}/sdcpp/v1/img_gen`, acceptedSchema, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ ...REQUEST, prompt }),
      signal,
    });
    // Not its `poll_url`, which knows nothing of a proxy's prefix.
    jobUrl = `${baseUrl}/sdcpp/v1/jobs/${id}`;
    for (;;) {
      await sleep(pollMs, undefined, { signal });
      const job = await ask(jobUrl, jobSchema, { signal }).catch(unlessPassing);
      if (job?.status === 'completed') return Buffer.from(job.result.images[0].b64_json, 'base64');
      if (job?.status === 'failed' || job?.status === 'cancelled') throw new PictureFailure(job.status);
    }
  } catch (error) {
    if (!signal.aborted) throw error;
    // A job that is still queued there would hold up the next person's. One that has begun can't be stopped.
    const cancel = { method: 'POST', signal: AbortSignal.timeout(CANCEL_MS) };
    if (jobUrl) await ask(`${jobUrl}/cancel`, z.unknown(), cancel).catch(() => undefined);
    throw deadline.aborted ? new PictureFailure('timeout') : unwanted.reason;
  }
}
