import { createReadStream, createWriteStream } from 'node:fs';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { extract, pack } from 'tar-stream';

/** A file in a gzipped tar. Each is small enough to hold in memory. */
export interface Entry {
  name: string;
  bytes: Buffer;
}

/** Most of a backup is pictures, which no effort makes smaller. */
const COMPRESSION = { level: 2 };

export async function writeArchive(file: string, entries: AsyncIterable<Entry>): Promise<void> {
  const tar = pack();
  async function fill(): Promise<void> {
    for await (const { name, bytes } of entries) {
      await new Promise<void>((resolve, reject) =>
        tar.entry({ name, mode: 0o600 }, bytes, (error) => (error ? reject(error) : resolve())),
      );
    }
    tar.finalize();
  }
  const filled = fill().catch((error: Error) => tar.destroy(error));
  const output = createWriteStream(file, { mode: 0o600, flush: true });
  await pipeline(Readable.from(tar), createGzip(COMPRESSION), output).finally(() => filled);
}

/** Throws if the file is cut off or altered, but only at its end, where gzip keeps its checksum. */
export async function* readArchive(file: string): AsyncGenerator<Entry> {
  const tar = extract();
  const read = pipeline(createReadStream(file), createGunzip(), tar);
  // Its failure is thrown below; until then it must not count as unhandled.
  read.catch(() => undefined);
  for await (const entry of tar) yield { name: entry.header.name, bytes: await buffer(entry) };
  await read;
}
