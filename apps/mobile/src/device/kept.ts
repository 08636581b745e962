import type * as z from 'zod';
import { storage } from './storage';

export interface Kept<T> {
  /** `null` when there is none, or what is there no longer fits the schema. */
  read(): T | null;
  /** Whether the device had room for it. */
  write(value: T): boolean;
  remove(): void;
}

const watchers = new Set<(key: string) => void>();

function tell(key: string): void {
  for (const watcher of watchers) watcher(key);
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
      } catch {
        return false;
      }
      tell(key);
      return true;
    },
    remove() {
      storage.remove(key);
      tell(key);
    },
  };
}

const keyOf = (userId: string, name: string): string => `${userId}/${name}`;

/** Like `kept`, for what belongs to one account. Signing out wipes it. */
export function keptFor<T>(userId: string, name: string, schema: z.ZodType<T>): Kept<T> {
  return kept(keyOf(userId, name), schema);
}

/** The rest of each of her names that begins with `folder`. */
export function namesKeptFor(userId: string, folder: string): string[] {
  const prefix = keyOf(userId, folder);
  return storage.keys().flatMap((key) => (key.startsWith(prefix) ? key.slice(prefix.length) : []));
}

/** Calls back when this tab or another changes one of her names that begins so. Returns what stops that. */
export function watchKeptFor(userId: string, start: string, onChange: () => void): () => void {
  const prefix = keyOf(userId, start);
  const watcher = (key: string): unknown => key.startsWith(prefix) && onChange();
  watchers.add(watcher);
  const stopElsewhere = storage.watch(prefix, onChange);
  return () => {
    watchers.delete(watcher);
    stopElsewhere();
  };
}

export function wipeAccount(userId: string): void {
  for (const name of namesKeptFor(userId, '')) storage.remove(keyOf(userId, name));
}
