import { fork, type ChildProcess } from 'node:child_process';
import { constants, getPriority, setPriority } from 'node:os';
import { projectPath } from '@ruya/content';

/** Starts `entries/<name>.ts` as a process of its own: from the bundle, or from source where the server runs from source. */
export function forkEntry(name: string, args: string[] = []): ChildProcess {
  const fromSource = import.meta.url.endsWith('.ts');
  return fork(
    projectPath(fromSource ? `apps/server/src/entries/${name}.ts` : `apps/server/dist/${name}.js`),
    args,
    {
      execArgv: fromSource ? ['--import', 'tsx'] : [],
      serialization: 'advanced',
    },
  );
}

/** Called by a forked entry: it gives way to the API, and lives exactly as long as the server wants it. */
export function serveParent(): void {
  setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
  // Ctrl-C reaches the whole process group, and the server first lets running work finish.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => undefined);
  // An ordinary exit would wait for a native library's threads.
  process.on('disconnect', () => process.kill(process.pid, 'SIGKILL'));
}
