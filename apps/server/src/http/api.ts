import cookie from '@fastify/cookie';
import swagger from '@fastify/swagger';
import { errorSchema } from '@ruya/core';
import { jsonSchemaTransform, type FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { notFound } from './api-error';
import { healthRoutes } from './health';
import { PUBLIC, type Caller, type Routes } from './routes';
import { sendAsBytes } from './serializer';

export interface ApiOptions {
  routes: Routes[];
  /** Who an Authorization header belongs to. Throws if nobody. */
  identify(authorization: string | undefined): Promise<Caller>;
}

export interface ApiPluginOptions extends ApiOptions {
  isReady(): Promise<boolean>;
}

export const apiPlugin: FastifyPluginAsyncZod<ApiPluginOptions> = async (
  api,
  { routes, identify, isReady },
) => {
  await api.register(cookie);
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Rüya Defteri', version: '1' },
      components: {
        securitySchemes: { accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      },
    },
    transform: ({ schema, ...route }) =>
      jsonSchemaTransform({
        ...route,
        schema: {
          ...schema,
          security: route.route.config?.public ? [] : [{ accessToken: [] }],
          response: { ...(schema?.response as object), default: errorSchema },
        },
      }),
  });

  api.decorateRequest('caller');
  api.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    if (request.is404 || request.routeOptions.config.public) return;
    request.caller = await identify(request.headers.authorization);
  });
  api.addHook('onSend', sendAsBytes);
  api.setNotFoundHandler(() => {
    throw notFound('Böyle bir adres yok.');
  });

  healthRoutes(api, isReady);
  api.get('/openapi.json', { config: PUBLIC }, () => api.swagger());
  for (const register of routes) register(api);
};
