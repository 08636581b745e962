import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import * as z from 'zod';
import type { Settings } from '../settings';
import { apiPlugin, type ApiPluginOptions } from './api';
import { refuseUnread, replyWithError } from './error-reply';
import { logRequests, warnOfUntrustedProxy } from './request-log';
import { sendSecurityHeaders } from './security-headers';
import { serializerOf } from './serializer';
import { webAppPlugin } from './web-app';

/** Holds the longest dream even when it is sent decomposed and escaped. */
const BODY_LIMIT_BYTES = 64 * 1024;

/** Many clients send `Content-Type: application/json` with no body on a DELETE or a bare POST. */
function acceptOnlyJson(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );
}

export async function createHttpServer(
  settings: Settings,
  log: FastifyBaseLogger,
  api: ApiPluginOptions,
): Promise<FastifyInstance> {
  z.config(z.locales.tr());
  const app = Fastify({
    loggerInstance: log,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: 30_000,
    trustProxy: settings.TRUST_PROXY ?? false,
    // A request that arrives while the server drains is answered, and its connection then closed.
    return503OnClosing: false,
    frameworkErrors: replyWithError,
    clientErrorHandler: refuseUnread,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerOf);
  app.setErrorHandler(replyWithError);
  acceptOnlyJson(app);
  logRequests(app);
  warnOfUntrustedProxy(app, settings);
  sendSecurityHeaders(app);
  await app.register(apiPlugin, { ...api, prefix: '/api' });
  await app.register(webAppPlugin, { root: settings.WEB_DIR });
  return app;
}
