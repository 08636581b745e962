import { errorSchema } from '@ruya/core';
import { onlineManager } from '@tanstack/react-query';
import * as z from 'zod';
import { COOKIES, SERVER_ADDRESS } from '@/device/server-address';
import { ApiFailure } from './failure';

/** Longer than the 20 s for which the server may hold a `?wait=true` reply. */
const TIMEOUT_MS = 30_000;

export const noReply = z.unknown();

export interface Request<T> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Under `/api`. */
  path: string;
  reply: z.ZodType<T>;
  body?: unknown;
}

type Answer = [status: number, text: string];

async function exchange(request: Request<unknown>, token?: string): Promise<Answer> {
  const timeout = new AbortController();
  const timedOut = new Promise<never>((_, reject) => timeout.signal.addEventListener('abort', reject));
  const timer = setTimeout(() => timeout.abort(), TIMEOUT_MS);
  try {
    const replied = fetch(`${SERVER_ADDRESS}/api${request.path}`, {
      method: request.method,
      headers: {
        ...(request.body !== undefined && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify(request.body),
      credentials: COOKIES,
      signal: timeout.signal,
    }).then(async (response): Promise<Answer> => [response.status, await response.text()]);
    // On an iPhone the text of a reply that is cut off never settles, not even when it is aborted.
    const answer = await Promise.race([replied, timedOut]);
    onlineManager.setOnline(true);
    return answer;
  } catch {
    onlineManager.setOnline(false);
    throw new ApiFailure('offline');
  } finally {
    clearTimeout(timer);
  }
}

function jsonOf(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** One request. It resolves to the validated reply, or throws an `ApiFailure`. */
export async function send<T>(request: Request<T>, accessToken?: string): Promise<T> {
  const [status, text] = await exchange(request, accessToken);
  if (status >= 400) {
    const error = errorSchema.safeParse(jsonOf(text)).data;
    throw new ApiFailure(status < 500 ? 'refused' : 'unavailable', { ...error, status });
  }
  const reply = request.reply.safeParse(jsonOf(text));
  if (!reply.success) throw new ApiFailure('unavailable');
  return reply.data;
}
