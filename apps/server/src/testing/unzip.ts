import { on } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import yauzl, { type Entry, type ZipFile } from 'yauzl';

/** A zip's files by name. */
export async function unzip(bytes: Buffer): Promise<Record<string, Buffer>> {
  const zip = await promisify<Buffer, ZipFile>(yauzl.fromBuffer)(bytes);
  const open = promisify((entry: Entry, done: Parameters<ZipFile['openReadStream']>[1]) =>
    zip.openReadStream(entry, done),
  );
  const files: Record<string, Buffer> = {};
  for await (const [entry] of on(zip, 'entry', { close: ['end'] }))
    files[entry.fileName] = await buffer(await open(entry));
  return files;
}
