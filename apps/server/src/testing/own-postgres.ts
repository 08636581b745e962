import { exec, spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { promisify } from 'node:util';
import { projectPath } from '@ruya/content';

export interface OwnPostgres {
  url: string;
  /** Runs pg_ctl with these arguments: `start`, or `stop -m immediate`. */
  control(args: string): Promise<unknown>;
  close(): Promise<unknown>;
}

/** A PostgreSQL that no other test shares, so that it can be stopped. */
export async function startOwnPostgres(): Promise<OwnPostgres> {
  const hold = 'echo "$TEST_DATABASE_URL $TEST_PG_CTL"; cat';
  const child = spawn(projectPath('.ci/with-postgres'), ['sh', '-c', hold]);
  const [url = '', ...pgCtl] = String(await once(child.stdout, 'data'))
    .trim()
    .split(' ');
  return {
    url,
    control: (args) => promisify(exec)(`${pgCtl.join(' ')} ${args}`, { cwd: tmpdir() }),
    close() {
      child.stdin.end();
      return once(child, 'exit');
    },
  };
}
