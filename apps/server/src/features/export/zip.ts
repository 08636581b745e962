import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { ZipFile } from 'yazl';

export interface Zipped {
  name: string;
  content: AsyncIterable<string> | Buffer;
}

/** A JPEG hardly shrinks. It is deflated all the same, since some readers refuse a stored file that is streamed. */
const LEVELS = { text: 6, bytes: 1 };

/** A zip that asks for each file only as its reader takes the one before. A failure destroys it, so no reader takes a part for the whole. */
export function zipOf(files: AsyncIterable<Zipped>, mtime: Date): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  let current = Readable.from([]);
  output.once('close', () => current.destroy());
  zip.on('error', (error: Error) => output.destroy(error));

  async function fill(): Promise<void> {
    for await (const { name, content } of files) {
      if (output.destroyed) return;
      current = Readable.from(content, { objectMode: false });
      const compressionLevel = Buffer.isBuffer(content) ? LEVELS.bytes : LEVELS.text;
      // yazl holds to the end whatever an entry is given, so it is given only the way to the current stream.
      zip.addReadStreamLazy(name, { mtime, compressionLevel }, (take) => take(null, current));
      await finished(current);
    }
    zip.end();
  }
  fill().catch((error: Error) => output.destroy(error));
  return output;
}
