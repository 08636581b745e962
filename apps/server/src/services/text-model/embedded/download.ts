import { statfsSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { createModelDownloader } from 'node-llama-cpp';
import { ModelFailure } from '../text-model';
import type { Fetching, ModelSource } from './calls';

/** The database may be on the same disk, and must never find it full. */
const SPARE_BYTES = 500e6;
const HUB_TIMEOUT_MS = 10_000;

/** Yields its progress and returns the file. It resumes where an earlier download stopped. */
export async function* download({ uri, folder, hub }: ModelSource): AsyncGenerator<Fetching, string> {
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
