import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import * as z from 'zod';

/** Under `/api`, with the types of its zod schemas. */
export type Api = Parameters<FastifyPluginCallbackZod>[0];

/** A feature's routes. Each needs a signed-in user unless it has `config: PUBLIC`. */
export type Routes = (api: Api) => void;

export const PUBLIC = { public: true };
export const NO_CONTENT = { 204: z.undefined().describe('Done') };

export interface Caller {
  userId: string;
  sessionId: string;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Not set on a public route. */
    caller: Caller;
  }
  interface FastifyContextConfig {
    public?: boolean;
  }
}
