import type * as z from 'zod';
import { storage } from './storage';

export interface Kept<T> {
  /** `null` when there is none, or what is there no longer fits the schema. */
  read(): T | null;
  /** Whether the device had room for it. */
  write(value: T): boolean;
  remove(): void;
}

/** One JSON value on this device. */
export function kept<T>(key: string, schema: z.ZodType<T>): Kept<T> {
  return {
    read() {
      try {
        return schema.parse(JSON.parse(storage.read(key) ?? ''));
      } catch {
        return null;
      }
    },
    write(value) {
      try {
        storage.write(key, JSON.stringify(value));
        return true;
      } catch {
        return false;
      }
    },
    remove: () => storage.remove(key),
  };
}

/** Like `kept`, for what belongs to one account. Signing out wipes it. */
export function keptFor<T>(userId: string, name: string, schema: z.ZodType<T>): Kept<T> {
  return kept(`${userId}/${name}`, schema);
}

export function wipeAccount(userId: string): void {
  for (const key of storage.keys()) if (key.startsWith(`${userId}/`)) storage.remove(key);
}
