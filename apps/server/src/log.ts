import { pino, type DestinationStream, type Logger } from 'pino';

export type Log = Logger;

/** Messages stay out: database and parser errors quote their input, which may be a dream. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const heading = error.stack?.indexOf(error.message) ?? -1;
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    at:
      heading < 0
        ? undefined
        : error.stack
            ?.slice(heading + error.message.length)
            .trim()
            .split(/\n\s*/, 6),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}

/** Log an error as `log.error({ err }, 'what failed')`; without a message pino would use the error's. */
export function createLog(level: string, destination: DestinationStream = process.stderr): Log {
  return pino(
    {
      level,
      base: { pid: process.pid },
      timestamp: pino.stdTimeFunctions.isoTime,
      serializers: { err: describeError },
    },
    destination,
  );
}
