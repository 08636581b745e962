import { refreshedSchema } from '@ruya/core';
import type * as z from 'zod';
import { tokenVault } from '@/device/token-vault';
import { ApiFailure, failureOf, isGone } from './failure';
import { noReply, type Request, send } from './send';
import { currentSession, endDeletedSession, endSession, keptDeletion, type Session } from './session';

const renewals = new WeakMap<Session, Promise<string>>();

async function refresh(session: Session): Promise<string> {
  const refreshToken = await tokenVault.read();
  const body = refreshToken ? { refreshToken } : undefined;
  const tokens = await send({ method: 'POST', path: '/auth/refresh', reply: refreshedSchema, body }).catch(
    (error: unknown) => {
      if (failureOf(error).status === 401) return null;
      throw error;
    },
  );
  if (session !== currentSession()) throw new ApiFailure('signed-out');
  const deletion = keptDeletion(session.userId);
  // A browser's cookie may by now be another account's, and her writing must never go there.
  if (tokens?.userId !== session.userId) {
    if (!tokens && deletion.read()) endDeletedSession();
    else endSession({ keepDrafts: true });
    throw new ApiFailure('signed-out');
  }
  deletion.remove();
  if (tokens.refreshToken) await tokenVault.write(tokens.refreshToken);
  session.accessToken = tokens.accessToken;
  return tokens.accessToken;
}

/** Requests that need a new token at the same time share one refresh. */
export function renew(session: Session): Promise<string> {
  const renewal = renewals.get(session) ?? refresh(session).finally(() => renewals.delete(session));
  renewals.set(session, renewal);
  return renewal;
}

/** Runs `call` with her access token, and once more with a new one if that was refused. */
export async function withAccessToken<T>(call: (accessToken: string) => Promise<T>): Promise<T> {
  const session = currentSession();
  if (!session) throw new ApiFailure('signed-out');
  const used = session.accessToken ?? (await renew(session));
  try {
    return await call(used);
  } catch (error) {
    const { status, code } = failureOf(error);
    if (status !== 401 || code === 'wrong_credentials') throw error;
    const newer = session.accessToken !== used && session.accessToken;
    return call(newer || (await renew(session)));
  }
}

const sendAsHer = <T>(request: Request<T>): Promise<T> => withAccessToken((token) => send(request, token));

const withBody =
  (method: 'POST' | 'PUT' | 'PATCH') =>
  <T>(path: string, reply: z.ZodType<T>, body?: unknown): Promise<T> =>
    sendAsHer({ method, path, reply, body });

/** Signed-in requests. Paths are under `/api`; each reply is checked against its schema. */
export const api = {
  get: <T>(path: string, reply: z.ZodType<T>): Promise<T> => sendAsHer({ method: 'GET', path, reply }),
  post: withBody('POST'),
  put: withBody('PUT'),
  patch: withBody('PATCH'),
  /** Safe to repeat after a lost reply: what is already gone counts as deleted. */
  delete: (path: string): Promise<unknown> =>
    sendAsHer({ method: 'DELETE', path, reply: noReply }).catch((error: unknown) => {
      if (!isGone(error)) throw error;
    }),
};
