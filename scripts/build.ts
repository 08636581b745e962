// Builds the server's bundle and the web app, each only if its sources have changed. `build.ts server` builds one.
import { execSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { build } from 'esbuild';
import manifest from '../package.json';
import { addServiceWorker } from './service-worker';

interface Target {
  sources: string[];
  output: string;
  make(output: string): Promise<void>;
}

const GENERATED = /^(node_modules|dist|android|ios|\.expo|expo-env\.d\.ts)$/;

function filesIn(folder: string): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !GENERATED.test(name))
    .flatMap((entry) =>
      entry.isDirectory() ? filesIn(join(folder, entry.name)) : [join(folder, entry.name)],
    );
}

function fingerprint(folders: string[]): string {
  const hash = createHash('sha256');
  for (const file of ['package-lock.json', ...folders.flatMap(filesIn).sort()])
    hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}

/** Plain JavaScript in many small files: Node takes a third of the server's start to find and load them one by one. */
const BUNDLED = /^(drizzle-orm|zod|jose|yaml|pg-boss|nodemailer|fastify.*|@fastify\/.*)$/;

/** The workspaces go into the bundle. The root's other dependencies stay outside it, and are installed with the package. */
async function bundleServer(outdir: string): Promise<void> {
  await build({
    entryPoints: ['apps/server/src/entries/*.ts'],
    outdir,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    external: Object.keys(manifest.dependencies).filter((name) => !BUNDLED.test(name)),
    // For the CommonJS among them.
    banner: { js: `const require = process.getBuiltinModule('node:module').createRequire(import.meta.url);` },
  });
}

async function exportWebApp(output: string): Promise<void> {
  console.error('Building the web app…');
  execSync('npx expo export --platform web', {
    cwd: 'apps/mobile',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'pipe', 2],
  });
  await addServiceWorker(output);
  const compressible = readdirSync(output, { recursive: true, encoding: 'utf8' }).filter((file) =>
    /\.(js|css|wasm|ttf)$/.test(file),
  );
  for (const file of compressible.map((name) => join(output, name))) {
    const bytes = readFileSync(file);
    writeFileSync(`${file}.gz`, gzipSync(bytes, { level: 9 }));
    writeFileSync(
      `${file}.br`,
      brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
    );
  }
}

const TARGETS: Record<string, Target> = {
  server: {
    sources: ['apps/server/src', 'packages', 'scripts'],
    output: 'apps/server/dist',
    make: bundleServer,
  },
  web: {
    sources: ['apps/mobile', 'packages/core', 'scripts'],
    output: 'apps/mobile/dist',
    make: exportWebApp,
  },
};

const wanted = process.argv.slice(2);
for (const [name, { sources, output, make }] of Object.entries(TARGETS)) {
  if (wanted.length > 0 && !wanted.includes(name)) continue;
  const stampFile = join(output, '.built-from');
  const stamp = fingerprint(sources);
  if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === stamp) continue;
  rmSync(output, { recursive: true, force: true });
  await make(output);
  writeFileSync(stampFile, stamp);
}
