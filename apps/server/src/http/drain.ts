import type { FastifyInstance } from 'fastify';

const PATIENCE_MS = 10_000;

/** Stops listening, and lets the requests under way finish. */
export async function drain(app: FastifyInstance): Promise<void> {
  // A kept-alive connection that was busy at this moment would otherwise stay open for over a minute.
  const closingIdle = setInterval(() => app.server.closeIdleConnections(), 50);
  const closingAll = setTimeout(() => app.server.closeAllConnections(), PATIENCE_MS);
  await app.close().finally(() => {
    clearInterval(closingIdle);
    clearTimeout(closingAll);
  });
}
