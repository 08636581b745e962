import { fork, type ChildProcess } from 'node:child_process';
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
