import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join, sep } from 'node:path';
import { build } from 'esbuild';

const NAME = 'service-worker.js';
const NEEDED = /\.(html|js|css|ttf|png|jpg|webp|ico|webmanifest)$/;
/** The animation player outweighs the rest of the app, and a still picture stands in for it. */
const SPARED = /lottie/;

/** Adds the service worker to a web export, with the list of that export's files. */
export async function addServiceWorker(webDir: string): Promise<void> {
  const files = readdirSync(webDir, { recursive: true, encoding: 'utf8' })
    .filter((file) => NEEDED.test(file) && !SPARED.test(file) && file !== NAME)
    .sort()
    .map((file) => ({
      url: `/${file.replaceAll(sep, '/')}`,
      // A file that is named after its content can be taken from the browser's cache instead of fetched twice.
      revision: /[0-9a-f]{32}/.test(file)
        ? null
        : createHash('sha256')
            .update(readFileSync(join(webDir, file)))
            .digest('base64url'),
    }));
  await build({
    entryPoints: ['apps/mobile/service-worker/index.ts'],
    outfile: join(webDir, NAME),
    bundle: true,
    minify: true,
    target: 'es2020',
    define: { APP_FILES: JSON.stringify(files) },
  });
}
