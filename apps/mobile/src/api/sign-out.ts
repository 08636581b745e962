import { refreshedSchema, type Tokens } from '@ruya/core';
import * as z from 'zod';
import { kept, wipeAccount } from '@/device/kept';
import { leftTokens, tokenVault } from '@/device/token-vault';
import { api } from './client';
import { failureOf } from './failure';
import { noReply, send } from './send';
import { currentSession, endSession, startSession } from './session';

/** How long she is kept waiting for a server that may be out of reach. */
const PATIENCE_MS = 3000;

/** Who signed out while the server could not be told. */
const keptLeaver = kept('signed-out', z.string());

const readLeftTokens = async (): Promise<string[]> => (await leftTokens.read())?.split(' ') ?? [];

function tellServer(): Promise<boolean> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(false), PATIENCE_MS);
    api
      .post('/auth/sign-out', noReply)
      .then(
        () => resolve(true),
        (error: unknown) => resolve(failureOf(error).kind === 'signed-out'),
      )
      .finally(() => clearTimeout(timer));
  });
}

async function leaveForLater(userId: string): Promise<void> {
  keptLeaver.write(userId);
  const token = await tokenVault.read();
  if (token) await leftTokens.write([...(await readLeftTokens()), token].join(' '));
}

/** The device's copy goes at once. If the server can't be told now, `finishSignOut` tells it later. */
export async function signOut({ keepDrafts } = { keepDrafts: false }): Promise<void> {
  const userId = currentSession()?.userId;
  if (!userId) return;
  // A keychain that fails must not keep her signed in.
  if (!(await tellServer())) await leaveForLater(userId).catch(() => null);
  endSession({ keepDrafts: true });
  // Also where the session turned out to have ended by itself, which spares the drafts.
  if (!keepDrafts) wipeAccount(userId);
}

/** Ends the session of a refresh token, and with it its push token. With no token, that of the browser's cookie. */
async function endOnServer(leaver: string, refreshToken?: string): Promise<void> {
  try {
    const body = refreshToken ? { refreshToken } : undefined;
    const tokens = await send({ method: 'POST', path: '/auth/refresh', reply: refreshedSchema, body });
    if (!refreshToken && tokens.userId !== leaver) return;
    await send({ method: 'POST', path: '/auth/sign-out', reply: noReply }, tokens.accessToken);
  } catch (error) {
    if (failureOf(error).status !== 401) throw error;
  }
}

async function finish(): Promise<void> {
  const leaver = keptLeaver.read();
  if (!leaver) return;
  const tokens = await readLeftTokens();
  for (const token of tokens) await endOnServer(leaver, token);
  // After a new sign-in the cookie is the new session's.
  if (tokens.length === 0 && !currentSession()) await endOnServer(leaver);
  if ((await readLeftTokens()).length > tokens.length) return finish();
  await leftTokens.clear();
  keptLeaver.remove();
}

let finishing: Promise<void> | undefined;

/** Ends the sessions that were left offline. It never rejects: what fails is tried at the next call. */
export function finishSignOut(): Promise<void> {
  finishing ??= finish()
    .catch(() => undefined)
    .finally(() => (finishing = undefined));
  return finishing;
}

/** A mail's link may be followed while another session is open, whose morning push must then stop. */
export async function switchSession(tokens: Tokens): Promise<void> {
  const leaver = currentSession()?.userId;
  if (leaver) await leaveForLater(leaver).catch(() => null);
  await startSession(tokens);
  void finishSignOut();
}
