import { ContentFolder } from '@ruya/content';
import type * as z from 'zod';

/** Reading the seed files is a third of a server's start, so the servers of one process share one reading. */
class RememberedContent extends ContentFolder {
  readonly #read = new WeakMap<z.ZodType, Map<string, unknown>>();

  override read<T>(file: string, schema: z.ZodType<T>): T {
    const files = this.#read.get(schema) ?? new Map<string, unknown>();
    this.#read.set(schema, files);
    if (!files.has(file)) files.set(file, super.read(file, schema));
    return files.get(file) as T;
  }
}

export const rememberedContent = new RememberedContent();
