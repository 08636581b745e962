import { mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, dirname, join } from 'node:path';

/** A socket's address holds 104 bytes on macOS and 108 on Linux, and the rest is silently cut off. */
const LONGEST_ADDRESS = 100;

export const socketFile = (dataDir: string): string => join(dataDir, 'commands', 'socket');

/** Calls `use` with an address of the data folder's socket. A long path is reached through a short link. */
export async function withSocketAddress<Result>(
  dataDir: string,
  use: (address: string) => Promise<Result>,
): Promise<Result> {
  const file = socketFile(dataDir);
  if (process.platform === 'win32') return use(join('\\\\?\\pipe', file));
  if (Buffer.byteLength(file) <= LONGEST_ADDRESS) return use(file);
  const short = mkdtempSync(join(tmpdir(), 'ruya-'));
  try {
    symlinkSync(dirname(file), join(short, 'to'));
    return await use(join(short, 'to', basename(file)));
  } finally {
    rmSync(short, { recursive: true });
  }
}
