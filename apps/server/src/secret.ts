import { createHmac, randomBytes, timingSafeEqual } from 'node:crypto';
import { existsSync, linkSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

/** The server's one secret. Each use names its purpose, so that no signature serves another. */
export interface Secret {
  sign(purpose: string, ...values: string[]): string;
  verify(signature: string, purpose: string, ...values: string[]): boolean;
}

export const randomToken = (): string => randomBytes(32).toString('base64url');

export function createSecret(key: string): Secret {
  const sign: Secret['sign'] = (...parts) =>
    createHmac('sha256', key).update(JSON.stringify(parts)).digest('base64url');
  return {
    sign,
    verify(signature, ...parts) {
      const given = Buffer.from(signature);
      const right = Buffer.from(sign(...parts));
      return given.length === right.length && timingSafeEqual(given, right);
    },
  };
}

/** The key kept in the data folder, made at the first start. */
export function keptKey(dataDir: string): string {
  const file = join(dataDir, 'secret');
  if (!existsSync(file)) {
    // Linking a finished file is atomic and never overwrites, so processes that start together agree.
    const draft = `${file}.${randomToken()}`;
    writeFileSync(draft, randomToken(), { mode: 0o600, flush: true });
    try {
      linkSync(draft, file);
    } catch (error) {
      if (!existsSync(file)) throw error;
    } finally {
      rmSync(draft);
    }
  }
  return readFileSync(file, 'utf8').trim();
}
