import { createLog, type Log } from '../log';
import { OperatorError } from '../operator-error';
import { startServer, type Server, type ServerOptions } from '../server';
import { readSettings } from '../settings';

/** Within the 30 seconds that Kubernetes waits. What was acknowledged is safe however the process ends. */
const STOP_LIMIT_MS = 25_000;

async function stopAndExit(server: Server, log: Log): Promise<void> {
  log.info('Stopping');
  setTimeout(() => {
    log.error('The server did not stop in time');
    process.exit(1);
  }, STOP_LIMIT_MS);
  await server.stop().catch((err: unknown) => {
    log.error({ err }, 'The server did not stop cleanly');
    process.exit(1);
  });
  process.exit(0);
}

export async function serve({ role }: Pick<ServerOptions, 'role'>): Promise<void> {
  const settings = readSettings();
  if (role && !settings.DATABASE_URL)
    throw new OperatorError('--role needs DATABASE_URL: the embedded database serves one process.');
  // What the server writes is private, also in a data folder that others can read.
  process.umask(0o077);
  // A log that can't be written, as on a full disk, must not end the server.
  process.stderr.on('error', () => undefined);

  const log = createLog(settings.LOG_LEVEL);
  const server = await startServer({ settings, role, log }).catch(
    (error: NodeJS.ErrnoException & { port?: number }) => {
      if (error.code !== 'EADDRINUSE') throw error;
      const setting = error.port === settings.METRICS_PORT ? 'METRICS_PORT' : 'PORT';
      throw new OperatorError(`Port ${error.port} is in use. Set ${setting} to another.`);
    },
  );
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.on(signal, () => (stopping ??= stopAndExit(server, log)));
  if (server.metricsUrl) log.info({ url: server.metricsUrl }, 'Serving metrics');
  console.log(role === 'worker' ? 'Rüya Defteri: worker running' : `Rüya Defteri: ${server.url}`);
}
