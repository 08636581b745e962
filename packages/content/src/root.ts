import { fileURLToPath } from 'node:url';

/**
 * A path inside the checkout or the installed package.
 * This file and the bundle in `apps/server/dist` both lie three folders below the root.
 */
export function projectPath(path: string): string {
  return fileURLToPath(new URL(`../../../${path}`, import.meta.url));
}
