import { createHash } from 'node:crypto';
import {
  closeSync,
  createReadStream,
  existsSync,
  mkdirSync,
  openSync,
  rmSync,
  statfsSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { tryLock } from 'fs-native-extensions';
import { createModelDownloader, resolveModelFile } from 'node-llama-cpp';
import { ModelFailure } from '../text-model';
import type { Fetching, ModelSource } from './calls';

/** The database may be on the same disk, and must never find it full. */
const SPARE_BYTES = 500e6;
const HUB_TIMEOUT_MS = 10_000;

async function isIntact(path: string, sha256?: string): Promise<boolean> {
  if (!sha256) return true;
  const hash = createHash('sha256');
  await pipeline(createReadStream(path, { highWaterMark: 1 << 22 }), hash);
  return hash.digest('hex') === sha256;
}

/** Resumes where an earlier download stopped. */
async function* download({ uri, folder, hub }: ModelSource): AsyncGenerator<Fetching, string> {
  // The downloader would try a dead network for many minutes, in silence.
  await fetch(hub, { method: 'HEAD', signal: AbortSignal.timeout(HUB_TIMEOUT_MS) }).catch(() =>
    Promise.reject(new ModelFailure('no_network')),
  );
  const downloader = await createModelDownloader({
    modelUri: uri,
    dirPath: folder,
    endpoints: { huggingFace: hub },
  }).catch(() => Promise.reject(new ModelFailure('not_offered')));
  const bytes = downloader.totalSize;
  const { bavail, bsize } = statfsSync(folder);
  if (bytes - downloader.downloadedSize + SPARE_BYTES > bavail * bsize) throw new ModelFailure('disk_full');

  const downloaded = downloader.download();
  for (;;) {
    yield { percent: Math.floor((100 * downloader.downloadedSize) / bytes), bytes };
    const path = await Promise.race([downloaded, sleep(500)]);
    if (path) return path;
  }
}

async function* fetchFromHub(source: ModelSource): AsyncGenerator<Fetching, string> {
  const { uri, sha256, folder, hub, mayDownload } = source;
  const options = {
    directory: folder,
    endpoints: { huggingFace: hub },
    download: false,
    cli: false,
  } as const;
  const kept = await resolveModelFile(uri, options).catch(() => undefined);
  if (kept && (await isIntact(kept, sha256))) return kept;
  if (!mayDownload) throw new ModelFailure(kept ? 'damaged' : 'missing');

  // A kept file that has gone bad is fetched again, but a download that arrives bad is not: every start would repeat it.
  const badDownload = join(folder, `${sha256}.bad-download`);
  if (existsSync(badDownload)) throw new ModelFailure('bad_download');
  if (kept) rmSync(kept);
  const path = yield* download(source);
  if (await isIntact(path, sha256)) return path;
  rmSync(path);
  writeFileSync(badDownload, '');
  throw new ModelFailure('bad_download');
}

/** Yields a download's progress, and at last the model's file. */
export async function* fetchModel(source: ModelSource): AsyncGenerator<Fetching> {
  const { uri, folder, mayDownload } = source;
  if (!uri.startsWith('hf:')) {
    if (!existsSync(uri)) throw new ModelFailure('missing');
    return yield { path: uri };
  }
  let lock: number | undefined;
  try {
    if (mayDownload) {
      // Several workers may share the folder. One downloads, and the others then find the file.
      mkdirSync(folder, { recursive: true });
      lock = openSync(join(folder, 'lock'), 'a');
      while (!tryLock(lock)) await sleep(1000);
    }
    yield { path: yield* fetchFromHub(source) };
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (code === 'ENOSPC' || code === 'EDQUOT') throw new ModelFailure('disk_full');
    throw ['EACCES', 'EROFS', 'ENOTDIR', 'EEXIST'].includes(code ?? '')
      ? new ModelFailure('unwritable')
      : error;
  } finally {
    if (lock !== undefined) closeSync(lock);
  }
}
