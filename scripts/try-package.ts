// Installs the project outside the checkout and uses it as an operator would: from its tarball, or with
// `try-package.ts git` from the URL of the last commit, which builds it all anew and takes minutes.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import sharp from 'sharp';
import { Client, DREAM } from '../apps/server/src/testing/client';
import { fillJournal } from '../apps/server/src/testing/full-journal';
import { spawnServer } from '../apps/server/src/testing/server-process';
import { name, version } from '../package.json';

const TOOLCHAIN = [
  'expo',
  'react',
  'react-native',
  'metro',
  'typescript',
  'tsx',
  'esbuild',
  'jest',
  'vitest',
];

const folder = mkdtempSync(join(tmpdir(), 'ruya-package-'));
const env = { ...process.env, DATA_DIR: join(folder, 'data'), PORT: '0', TEXT_MODEL: 'lexicon' };
const bin = join(folder, 'node_modules/.bin/ruya');
const run = (cwd: string, command: string, ...args: string[]): string =>
  execFileSync(command, args, { cwd, env, encoding: 'utf8', stdio: 'pipe' });
const ruya = (...args: string[]): string => run(folder, bin, ...args);

function source(): string {
  if (process.argv[2] === 'git') return `git+${pathToFileURL('.').href.replace(/\/$/, '')}`;
  run('.', 'npm', 'pack', '--pack-destination', folder);
  return `./${name}-${version}.tgz`;
}

async function useCommands(): Promise<void> {
  assert.match(ruya('interpret', DREAM, '--sign', 'pisces'), /anahtar: /);
  ruya('picture', DREAM, ...'--style watercolor --sign pisces --gender female --out x.jpg'.split(' '));
  const { format, width, height } = await sharp(readFileSync(join(folder, 'x.jpg'))).metadata();
  assert.deepEqual([format, width, height], ['jpeg', 1080, 1920]);
}

async function useServer(): Promise<void> {
  const server = await spawnServer({ ...env, METRICS_PORT: '0' }, [bin]);
  try {
    const page = await fetch(server.url).then((reply) => reply.text());
    const script = await fetch(server.url + page.match(/<script src="([^"]+)"/)?.[1]);
    assert.match(script.headers.get('content-type') ?? '', /javascript/);
    await script.arrayBuffer();
    await fillJournal(await new Client(() => server.url).signUp(), 'deneme');
    assert.match(ruya('backup', 'backup.tar.gz'), / 1 picture/);
  } finally {
    await server.stop();
  }
  env.DATA_DIR = join(folder, 'restored');
  assert.match(ruya('restore', 'backup.tar.gz'), / 1 picture/);
}

try {
  writeFileSync(join(folder, 'package.json'), '{}');
  run(folder, 'npm', 'install', '--prefer-offline', source());
  const installed = TOOLCHAIN.filter((tool) => existsSync(join(folder, 'node_modules', tool)));
  assert.deepEqual(installed, [], 'Build tools were installed with the server');
  await useCommands();
  await useServer();
  console.log('The installed package interprets, draws, serves the API and the web app, and backs up.');
} finally {
  rmSync(folder, { recursive: true });
}
