import { extname } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyPluginAsync } from 'fastify';
import { notFound } from './api-error';

/** Expo names bundles and assets after their content, so those never change. */
const HASHED = /[.-][0-9a-f]{32}(@\dx)?\./;

/** Serves the web export. An address that names no file is one of the app's own screens. */
export const webAppPlugin: FastifyPluginAsync<{ root: string }> = async (app, { root }) => {
  await app.register(fastifyStatic, {
    root,
    wildcard: false,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
    setHeaders(reply, path) {
      reply.header('cache-control', HASHED.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
  app.setNotFoundHandler((request, reply) => {
    const isScreen = ['GET', 'HEAD'].includes(request.method) && !extname(request.url.split('?')[0] ?? '');
    if (!isScreen) throw notFound();
    return reply.sendFile('index.html');
  });
};
