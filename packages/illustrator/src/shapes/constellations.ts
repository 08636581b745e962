import { createRequire } from 'node:module';
import type { Sign } from '@ruya/core';
import type { Box } from './art';
import { radians, type Point } from './geometry';

interface StarChart {
  features: { id: string; geometry: { coordinates: [ascension: number, declination: number][][] } }[];
}

/** The lines between a sign's stars as they are seen in the sky, north up and east to the left, fitted into `box`. */
export function constellationLines(sign: Sign, box: Box): Point[][] {
  const chart = createRequire(import.meta.url)('d3-celestial/data/constellations.lines.json') as StarChart;
  const lines = chart.features.find(({ id }) => id === ABBREVIATIONS[sign])?.geometry.coordinates ?? [];
  const [origin = 0, latitude = 0] = lines[0]?.[0] ?? [];
  const eastward = (ascension: number): number => ((ascension - origin + 540) % 360) - 180;
  const sky = lines.map((line) =>
    line.map(([ascension, declination]): Point => [
      -eastward(ascension) * Math.cos(radians(latitude)),
      -declination,
    ]),
  );
  const [xs, ys] = [sky.flat().map(([x]) => x), sky.flat().map(([, y]) => y)];
  const [left, right, top, bottom] = [Math.min(...xs), Math.max(...xs), Math.min(...ys), Math.max(...ys)];
  const scale = Math.min(box.width / (right - left), box.height / (bottom - top));
  return sky.map((line) =>
    line.map(([x, y]) => [
      box.x + box.width / 2 + (x - (left + right) / 2) * scale,
      box.y + box.height / 2 + (y - (top + bottom) / 2) * scale,
    ]),
  );
}

const ABBREVIATIONS: Record<Sign, string> = {
  aries: 'Ari',
  taurus: 'Tau',
  gemini: 'Gem',
  cancer: 'Cnc',
  leo: 'Leo',
  virgo: 'Vir',
  libra: 'Lib',
  scorpio: 'Sco',
  sagittarius: 'Sgr',
  capricorn: 'Cap',
  aquarius: 'Aqr',
  pisces: 'Psc',
};
