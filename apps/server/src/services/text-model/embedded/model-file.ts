import { createHash } from 'node:crypto';
import { closeSync, createReadStream, existsSync, mkdirSync, openSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { tryLock } from 'fs-native-extensions';
import { resolveModelFile } from 'node-llama-cpp';
import { ModelFailure } from '../text-model';
import type { Fetching, ModelSource } from './calls';
import { download } from './download';

const DISK_FAILURES: Record<string, string> = {
  ...{ ENOSPC: 'disk_full', EDQUOT: 'disk_full' },
  ...{ EACCES: 'unwritable', EROFS: 'unwritable', ENOTDIR: 'unwritable', EEXIST: 'unwritable' },
};

async function isIntact(path: string, sha256?: string): Promise<boolean> {
  if (!sha256) return true;
  const hash = createHash('sha256');
  await pipeline(createReadStream(path, { highWaterMark: 1 << 22 }), hash);
  return hash.digest('hex') === sha256;
}

function keptFile({ uri, folder, hub }: ModelSource): Promise<string | undefined> {
  const options = {
    directory: folder,
    endpoints: { huggingFace: hub },
    download: false,
    cli: false,
  } as const;
  return resolveModelFile(uri, options).catch(() => undefined);
}

/** Several workers may share the folder. One downloads, and the others then find the file. */
async function* downloadOnce(source: ModelSource): AsyncGenerator<Fetching, string> {
  const { sha256, folder } = source;
  mkdirSync(folder, { recursive: true });
  const lock = openSync(join(folder, 'lock'), 'a');
  try {
    while (!tryLock(lock)) await sleep(1000);
    // A download that arrives damaged is not tried again: every start would fetch gigabytes.
    const badDownload = join(folder, `${sha256}.bad-download`);
    if (existsSync(badDownload)) throw new ModelFailure('bad_download');
    const path = (await keptFile(source)) ?? (yield* download(source));
    if (await isIntact(path, sha256)) return path;
    rmSync(path);
    writeFileSync(badDownload, '');
    throw new ModelFailure('bad_download');
  } finally {
    closeSync(lock);
  }
}

/** Yields a download's progress, and at last the model's file. A kept file that has gone bad is fetched again. */
export async function* fetchModel(source: ModelSource): AsyncGenerator<Fetching> {
  const isLocal = !source.uri.startsWith('hf:');
  const kept = isLocal ? [source.uri].find(existsSync) : await keptFile(source);
  if (kept && (await isIntact(kept, source.sha256))) return yield { path: kept };
  if (isLocal || !source.mayDownload) throw new ModelFailure(kept ? 'damaged' : 'missing');
  try {
    if (kept) rmSync(kept, { force: true });
    yield { path: yield* downloadOnce(source) };
  } catch (error) {
    const code = DISK_FAILURES[(error as NodeJS.ErrnoException).code ?? ''];
    throw code ? new ModelFailure(code) : error;
  }
}
