import { isAbsolute } from 'node:path';
import { OperatorError } from '../../operator-error';
import { readArchive } from './archive';
import { MANIFEST, manifestSchema, SUMMARY, type Manifest, type Summary } from './format';

/** Reads the whole file, so that a damaged one is refused before anything is written. */
export async function inspect(file: string): Promise<Manifest & Summary> {
  const notes = new Map<string, unknown>();
  try {
    for await (const { name, bytes } of readArchive(file)) {
      if (isAbsolute(name) || name.split(/[\\/]/).includes('..')) throw new Error('a name leads outside it');
      if (name === MANIFEST || name === SUMMARY) notes.set(name, JSON.parse(bytes.toString()));
    }
  } catch (error) {
    const { syscall, message } = error as NodeJS.ErrnoException;
    throw new OperatorError(
      syscall
        ? `Can't read ${file} (${message}).`
        : `${file} is cut off, damaged or not a backup (${message}).`,
    );
  }
  const manifest = manifestSchema.safeParse(notes.get(MANIFEST)).data;
  if (!manifest || !notes.has(SUMMARY))
    throw new OperatorError(`${file} is not a backup that this release can read.`);
  return { ...manifest, ...(notes.get(SUMMARY) as Summary) };
}
