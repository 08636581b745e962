import type { FastifyInstance } from 'fastify';
import type { Settings } from '../settings';

/** Each request at level debug, by its route's pattern: no address, body or header. */
export function logRequests(app: FastifyInstance): void {
  if (app.log.level !== 'debug') return;
  app.addHook('onResponse', ({ log, method, routeOptions }, { statusCode, elapsedTime }, done) => {
    log.debug(
      { method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime) },
      'Answered',
    );
    done();
  });
}

/** Behind a proxy that is not trusted, everyone shares the proxy's address, and so its throttles. */
export function warnOfUntrustedProxy(app: FastifyInstance, { TRUST_PROXY }: Settings): void {
  if (TRUST_PROXY) return;
  let warned = false;
  app.addHook('onRequest', ({ headers }, _reply, done) => {
    if (!warned && headers['x-forwarded-for']) {
      warned = true;
      app.log.warn('A request came with X-Forwarded-For, which is ignored. Behind a proxy, set TRUST_PROXY');
    }
    done();
  });
}
