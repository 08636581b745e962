import {
  authOptionsSchema,
  mailRequestSchema,
  mailSentSchema,
  redeemSchema,
  refreshedSchema,
  refreshSchema,
  signInSchema,
  signUpSchema,
  tokensSchema,
  type MailMode,
  type Tokens,
} from '@ruya/core';
import type { FastifyReply } from 'fastify';
import { PUBLIC, type Routes } from '../../http/routes';
import type { Challenges } from './challenges';
import type { Entrance } from './entrance';
import type { RefreshCookie } from './refresh-cookie';
import type { Sessions } from './sessions';

interface Deps {
  mail: MailMode;
  entrance: Entrance;
  challenges: Challenges;
  sessions: Sessions;
  cookie: RefreshCookie;
}

const MAIL_SENT = { mailSent: true } as const;

export function entranceRoutes({ mail, entrance, challenges, sessions, cookie }: Deps): Routes {
  function withCookie(reply: FastifyReply, tokens: Tokens): Tokens {
    cookie.set(reply, tokens.refreshToken);
    return tokens;
  }

  return (api) => {
    api.get('/auth/options', { config: PUBLIC, schema: { response: { 200: authOptionsSchema } } }, () => ({
      mail,
    }));

    api.post(
      '/auth/sign-up',
      {
        config: PUBLIC,
        schema: { body: signUpSchema, response: { 201: tokensSchema, 202: mailSentSchema } },
      },
      async ({ body, ip }, reply) => {
        const result = await entrance.signUp(body, ip);
        return result === 'mailSent'
          ? reply.status(202).send(MAIL_SENT)
          : reply.status(201).send(withCookie(reply, result));
      },
    );

    api.post(
      '/auth/sign-in',
      { config: PUBLIC, schema: { body: signInSchema, response: { 200: tokensSchema } } },
      async ({ body, ip }, reply) => withCookie(reply, await entrance.signIn(body, ip)),
    );

    for (const [path, purpose] of [
      ['/auth/link', 'sign_in'],
      ['/auth/password-reset', 'set_password'],
    ] as const) {
      api.post(
        path,
        { config: PUBLIC, schema: { body: mailRequestSchema, response: { 202: mailSentSchema } } },
        async ({ body, ip }, reply) => {
          await challenges.send(body.email, purpose, ip);
          return reply.status(202).send(MAIL_SENT);
        },
      );
    }

    api.post(
      '/auth/redeem',
      { config: PUBLIC, schema: { body: redeemSchema, response: { 200: tokensSchema } } },
      async ({ body, ip }, reply) => withCookie(reply, await entrance.redeem(body, ip)),
    );

    api.post(
      '/auth/refresh',
      { config: PUBLIC, schema: { body: refreshSchema, response: { 200: refreshedSchema } } },
      async (request, reply) => {
        if (request.body?.refreshToken) return sessions.refresh(request.body.refreshToken);
        const { refreshToken, ...forScripts } = await sessions.refresh(cookie.read(request) ?? '');
        cookie.set(reply, refreshToken);
        return forScripts;
      },
    );
  };
}
