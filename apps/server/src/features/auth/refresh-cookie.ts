import type { FastifyReply, FastifyRequest } from 'fastify';
import { SESSION_MS } from './sessions';

const NAME = 'ruya_refresh';
const OPTIONS = { path: '/api/auth', httpOnly: true, sameSite: 'strict' } as const;

/** Where a browser keeps the refresh token: shared by its tabs, and out of scripts' reach. */
export class RefreshCookie {
  constructor(private readonly publicUrl: () => string) {}

  read(request: FastifyRequest): string | undefined {
    return request.cookies[NAME];
  }

  set(reply: FastifyReply, token: string): void {
    const secure = this.publicUrl().startsWith('https:') || reply.request.protocol === 'https';
    reply.setCookie(NAME, token, { ...OPTIONS, secure, maxAge: SESSION_MS / 1000 });
  }

  clear(reply: FastifyReply): void {
    reply.clearCookie(NAME, OPTIONS);
  }
}
