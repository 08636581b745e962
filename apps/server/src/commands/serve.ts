import { createLog } from '../log';
import { OperatorError } from '../operator-error';
import { startServer, type ServerOptions } from '../server';
import { readSettings } from '../settings';

export async function serve({ role }: Pick<ServerOptions, 'role'>): Promise<void> {
  const settings = readSettings();
  if (role && !settings.DATABASE_URL)
    throw new OperatorError('--role needs DATABASE_URL: the embedded database serves one process.');
  // What the server writes is private, also in a data folder that others can read.
  process.umask(0o077);

  const server = await startServer({ settings, role, log: createLog(settings.LOG_LEVEL) }).catch(
    (error: NodeJS.ErrnoException) => {
      throw error.code === 'EADDRINUSE'
        ? new OperatorError(`Port ${settings.PORT} is in use. Set PORT to another.`)
        : error;
    },
  );
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (stopping ??= server.stop().then(() => process.exit(0))));
  }
  console.log(role === 'worker' ? 'Rüya Defteri: worker running' : `Rüya Defteri: ${server.url}`);
}
