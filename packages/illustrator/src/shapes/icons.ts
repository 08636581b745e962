import { createRequire } from 'node:module';
import type { Sign } from '@ruya/core';
import { boundsOf, moved } from './art';
import type { Point } from './geometry';
import { OWN_ICONS } from './own-icons';
import { join, svg, type Shape } from './paths';

interface IconSet {
  icons: Record<string, { body: string } | undefined>;
}

const readPackage = createRequire(import.meta.url);

/** A name is one of game-icons.net, of Material Design Icons after `mdi:`, or of ours after `own:`. */
function drawerOf(name: string): (() => Shape) | undefined {
  if (name.startsWith('own:')) return OWN_ICONS[name.replace('own:', '')];
  const set = name.startsWith('mdi:') ? 'mdi' : 'game-icons';
  const found = (readPackage(`@iconify-json/${set}/icons.json`) as IconSet).icons[name.replace('mdi:', '')];
  return found && (() => join([...found.body.matchAll(/ d="([^"]+)"/g)].map(([, data = '']) => svg(data))));
}

export const hasIcon = (name: string): boolean => drawerOf(name) !== undefined;

/** The icon's shape, centred on `centre`, its longer side `size` long. */
export function icon(name: string, centre: Point, size: number): Shape {
  const shape = drawerOf(name)?.();
  if (!shape) throw new RangeError(`No icon is named ${name}`);
  const { x, y, width, height } = boundsOf(shape);
  const scale = size / Math.max(width, height);
  return moved(shape, {
    at: [centre[0] - (x + width / 2) * scale, centre[1] - (y + height / 2) * scale],
    scale,
  });
}

export const signGlyph = (sign: Sign, centre: Point, size: number): Shape =>
  icon(`mdi:zodiac-${sign}`, centre, size);
