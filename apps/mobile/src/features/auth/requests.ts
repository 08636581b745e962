import {
  type Account,
  accountSchema,
  authOptionsSchema,
  type MailMode,
  mailSentSchema,
  type Redemption,
  tokensSchema,
} from '@ruya/core';
import { useQuery } from '@tanstack/react-query';
import { match } from 'ts-pattern';
import type * as z from 'zod';
import {
  api,
  failureOf,
  finishSignOut,
  KEEP_OFFLINE,
  keptDeviceKey,
  noReply,
  send,
  startSession,
  switchSession,
} from '@/api';

interface Credentials {
  email: string;
  password: string;
}

type MailPurpose = 'link' | 'password-reset';
export type Intent = 'sign-in' | 'sign-up' | MailPurpose;

export interface Attempt extends Credentials {
  intent: Intent;
}

const signUpReply = tokensSchema.or(mailSentSchema);

/** A new session replaces the browser's cookie, which is the only way to end one that was left offline. */
async function enter<T>(path: string, reply: z.ZodType<T>, body: unknown): Promise<T> {
  await finishSignOut();
  return send({ method: 'POST', path, reply, body });
}

async function signIn(credentials: Credentials): Promise<void> {
  const body = { ...credentials, deviceKey: keptDeviceKey.read() ?? undefined };
  await startSession(await enter('/auth/sign-in', tokensSchema, body));
}

/** Opens the account at once, unless the address must first be proven by mail. */
async function signUp(body: Credentials): Promise<{ mailSent: boolean }> {
  const reply = await enter('/auth/sign-up', signUpReply, body);
  if ('mailSent' in reply) return reply;
  await startSession(reply);
  return { mailSent: false };
}

async function askForMail(purpose: MailPurpose, email: string): Promise<void> {
  await send({ method: 'POST', path: `/auth/${purpose}`, reply: noReply, body: { email } });
}

/** Resolves to whether she must now look in her mail. */
export function attempt({ intent, ...credentials }: Attempt): Promise<boolean> {
  return match(intent)
    .with('sign-up', async () => (await signUp(credentials)).mailSent)
    .with('link', 'password-reset', (purpose) => askForMail(purpose, credentials.email).then(() => true))
    .with('sign-in', () =>
      signIn(credentials).then(
        () => false,
        (error: unknown) => failureOf(error).code === 'proof_required' || Promise.reject(error),
      ),
    )
    .exhaustive();
}

export async function redeem(body: Redemption): Promise<void> {
  await switchSession(await enter('/auth/redeem', tokensSchema, body));
}

export function useMailMode(): MailMode | undefined {
  const options = useQuery({
    queryKey: ['auth-options'],
    queryFn: () => send({ method: 'GET', path: '/auth/options', reply: authOptionsSchema }),
  });
  return options.data?.mail;
}

export function useAccount(): Account | undefined {
  return useQuery({
    queryKey: ['account'],
    queryFn: () => api.get('/auth/account', accountSchema),
    meta: KEEP_OFFLINE,
  }).data;
}
