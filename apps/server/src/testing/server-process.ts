import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { projectPath } from '@ruya/content';

const SOURCE = ['--import', 'tsx', projectPath('apps/server/src/entries/ruya.ts')];

/** Node's arguments that run `ruya` from the bundle. */
export const RUYA_BUNDLE = [projectPath('apps/server/dist/ruya.js')];
/** As tests run it: from source, or from the bundle, which starts sooner, where `TEST_BUNDLE` says it is fresh. */
export const RUYA = ['--liftoff-only', ...(process.env.TEST_BUNDLE ? RUYA_BUNDLE : SOURCE)];

export interface ServerProcess {
  url: string;
  pid: number | undefined;
  /** What it has logged so far. */
  logged(): string;
  /** Resolves with its exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs a command to its end. */
export function runRuya(
  env: NodeJS.ProcessEnv,
  args: string[],
  ruya = RUYA,
): Promise<{ ok: boolean; printed: string }> {
  return new Promise((resolve) =>
    execFile(process.execPath, [...ruya, ...args], { env: { ...process.env, ...env } }, (error, out, err) =>
      resolve({ ok: !error, printed: out + err }),
    ),
  );
}

/** `ruya serve` as a process of its own. Rejects with what it printed if it ends before it serves. */
export async function spawnServer(
  env: NodeJS.ProcessEnv,
  ruya = RUYA,
  args: string[] = [],
): Promise<ServerProcess> {
  const child = spawn(process.execPath, [...ruya, 'serve', ...args], { env: { ...process.env, ...env } });
  const exited = once(child, 'close');
  let printed = '';
  child.stderr.on('data', (chunk) => (printed += chunk));
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', (chunk) => {
      const announced = String(chunk).match(/^Rüya Defteri: (\S+)/m)?.[1];
      if (announced) resolve(announced);
    });
    exited.then(() => reject(new Error(printed)), reject);
  });
  return {
    url,
    pid: child.pid,
    logged: () => printed,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exited;
      return child.exitCode;
    },
  };
}
