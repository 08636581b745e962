// Packs the project, installs the tarball outside the checkout, and uses it as an operator would.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Client, DREAM } from '../apps/server/src/testing/client';
import { spawnServer } from '../apps/server/src/testing/server-process';
import { name, version } from '../package.json';

const folder = mkdtempSync(join(tmpdir(), 'ruya-package-'));
const env = { ...process.env, DATA_DIR: join(folder, 'data'), PORT: '0', TEXT_MODEL: 'lexicon' };
const ruya = join(folder, 'node_modules/.bin/ruya');
const run = (cwd: string, command: string, ...args: string[]): string =>
  execFileSync(command, args, { cwd, env, encoding: 'utf8', stdio: 'pipe' });

async function useServer(): Promise<void> {
  const server = await spawnServer(env, [ruya]);
  try {
    const page = await fetch(server.url).then((reply) => reply.text());
    const script = await fetch(server.url + page.match(/<script src="([^"]+)"/)?.[1]);
    assert.match(script.headers.get('content-type') ?? '', /javascript/);
    await script.arrayBuffer();
    const user = await new Client(() => server.url).signUp();
    assert.equal((await user.dream()).status, 'ready');
  } finally {
    await server.stop();
  }
}

try {
  run('.', 'npm', 'pack', '--pack-destination', folder);
  writeFileSync(join(folder, 'package.json'), '{}');
  run(folder, 'npm', 'install', '--prefer-offline', `./${name}-${version}.tgz`);
  assert.ok(
    !existsSync(join(folder, 'node_modules/expo')),
    'The app’s toolchain was installed with the server',
  );
  assert.match(run(folder, ruya, 'interpret', DREAM, '--sign', 'pisces'), /anahtar: /);
  await useServer();
  console.log('The installed package interprets, and serves the API and the web app.');
} finally {
  rmSync(folder, { recursive: true });
}
