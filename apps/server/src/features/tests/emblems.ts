import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { TestArt } from '@ruya/core';
import { isPathData } from './path-data';

export type Emblem = Pick<TestArt, 'path' | 'size'>;

interface IconSet {
  width: number;
  icons: Record<string, { body: string } | undefined>;
}

const OWN_DRAWING_SIZE = 100;

/**
 * Finds an icon of game-icons.net, one of Material Design Icons after `mdi:`, or takes SVG path data as it is.
 * The sets are megabytes, so they are read past the module cache and freed with the finder.
 */
export function emblemFinder(): (name: string) => Emblem | undefined {
  const sets = new Map<string, IconSet>();
  return (name) => {
    if (isPathData(name)) return { path: name, size: OWN_DRAWING_SIZE };
    const file = `@iconify-json/${name.startsWith('mdi:') ? 'mdi' : 'game-icons'}/icons.json`;
    const set: IconSet =
      sets.get(file) ?? JSON.parse(readFileSync(createRequire(import.meta.url).resolve(file), 'utf8'));
    sets.set(file, set);
    const body = set.icons[name.replace(/^mdi:/, '')]?.body;
    if (!body) return undefined;
    // Each part may begin with a relative move, which counts from the origin.
    const parts = [...body.matchAll(/ d="([^"]+)"/g)].map(([, data]) => data);
    return { path: parts.join('M0 0'), size: set.width };
  };
}
