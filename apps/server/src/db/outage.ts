/** The embedded database has crashed, and is not open again yet. */
export class DatabaseDown extends Error {}

/** Node's and PostgreSQL's codes for a disk or a quota that is full. */
const FULL = /^(ENOSPC|EDQUOT|53100)$/;
/** No connection; and PostgreSQL's classes for a lost one, a deadlock, no resources, a shutdown and an I/O error. */
const UNREACHABLE =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|E\w+UNREACH|ENOTFOUND|EAI_AGAIN|(08|40|53|57|58)\w{3})$/;
/** node-postgres gives these no code. */
const CONNECTION_LOST =
  /^(Connection terminated|timeout exceeded when trying|Client has encountered a connection)/;

/** Whether an error, or what caused it, is one that passes when the database or the disk is back. */
export function outageOf(error: unknown): 'disk_full' | 'unavailable' | undefined {
  if (!(error instanceof Error)) return undefined;
  const { code = '', message, cause } = error as NodeJS.ErrnoException;
  if (FULL.test(code)) return 'disk_full';
  if (error instanceof DatabaseDown || UNREACHABLE.test(code) || CONNECTION_LOST.test(message))
    return 'unavailable';
  return outageOf(cause);
}
