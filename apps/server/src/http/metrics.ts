import { sql } from 'drizzle-orm';
import Fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler } from 'fastify-type-provider-zod';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Db } from '../db/database';
import { isAnswering } from '../db/is-answering';
import type { Queue } from '../db/queue';
import { replyWithError } from './error-reply';
import { healthRoutes } from './health';

interface Deps {
  db: Db;
  queue: Queue;
  http: FastifyInstance;
  isReady(): Promise<boolean>;
}

const SECONDS = [0.005, 0.02, 0.05, 0.1, 0.2, 0.5, 1, 2.5, 10, 30, 90];

const WAITING_JOBS = sql`
  select name, count(*)::int as jobs, extract(epoch from now() - min(start_after))::float as seconds
  from pgboss.job where state < 'active' and start_after <= now() group by name`;

/** A route's pattern is its label, never its address: that holds ids, and would make a series for each. */
function timeWork(registry: Registry, { http, queue }: Deps): void {
  const histogram = (name: string, help: string, labelNames: string[]): Histogram =>
    new Histogram({ name, help, labelNames, buckets: SECONDS, registers: [registry] });
  const requests = histogram('ruya_request_seconds', 'Time to answer', ['method', 'route', 'status']);
  const jobs = histogram('ruya_job_seconds', 'Time to run a job', ['queue', 'outcome']);
  http.addHook('onResponse', ({ method, routeOptions: { url = 'other' } }, reply, done) => {
    requests.observe(
      { method, route: url.startsWith('/api') ? url : 'other', status: reply.statusCode },
      reply.elapsedTime / 1000,
    );
    done();
  });
  queue.onJobEnd = (name, outcome, seconds) => jobs.observe({ queue: name, outcome }, seconds);
}

/** Returns what brings the gauges up to date. */
function watchDatabase(registry: Registry, { db, queue }: Deps): () => Promise<void> {
  const gauge = (name: string, help: string, labelNames: string[] = []): Gauge =>
    new Gauge({ name, help, labelNames, registers: [registry] });
  const up = gauge('ruya_database_up', 'Whether the database answers');
  const waiting = gauge('ruya_jobs_waiting', 'Jobs that are due and not begun', ['queue']);
  const oldest = gauge('ruya_oldest_job_seconds', 'How long the first of them has waited', ['queue']);
  return async () => {
    const answering = await isAnswering(db);
    up.set(Number(answering));
    if (!answering) return;
    const { rows } = await db.execute(WAITING_JOBS);
    for (const name of queue.names) {
      const row = rows.find((row) => row.name === name);
      waiting.set({ queue: name }, Number(row?.jobs ?? 0));
      oldest.set({ queue: name }, Number(row?.seconds ?? 0));
    }
  };
}

/** The operator's own port, which a worker has too: `/metrics`, `/health` and `/ready`. */
export function createMetricsServer(deps: Deps): FastifyInstance {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  timeWork(registry, deps);
  const update = watchDatabase(registry, deps);

  const app = Fastify({ forceCloseConnections: true });
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(replyWithError);
  healthRoutes(app, deps.isReady);
  app.get('/metrics', async (_request, reply) => {
    await update();
    return reply.type(registry.contentType).send(await registry.metrics());
  });
  return app;
}
