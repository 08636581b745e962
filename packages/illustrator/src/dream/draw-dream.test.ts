import { IMAGE_STYLES, seededRandom, SIGNS } from '@ruya/core';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { ELEMENTS } from '../elements';
import { contains } from '../scene/boxes';
import { loadPictureContent } from '../scene/content';
import { planScene } from '../scene/plan-scene';
import { SETTING_NAMES } from '../settings';
import { boundsOf, fitted } from '../shapes/art';
import { constellationLines } from '../shapes/constellations';
import { drawDream } from './draw-dream';

const content = loadPictureContent();
const plan = (symbols: string[], variant = 0) =>
  planScene(content, {
    symbols,
    tone: 'neutral',
    sign: 'leo',
    gender: 'female',
    date: '2027-01-06',
    seed: 'a',
    variant,
  });

/** The mean difference between two pictures' thumbnails, from 0 to 255. */
async function difference(a: Buffer, b: Buffer) {
  const [first, second] = await Promise.all(
    [a, b].map((jpeg) => sharp(jpeg).resize(27, 48).raw().toBuffer()),
  );
  return first!.reduce((sum, value, index) => sum + Math.abs(value - second![index]!), 0) / first!.length;
}

async function leastDifference(pictures: Buffer[]) {
  return Math.min(
    ...(await Promise.all(
      pictures.flatMap((a, index) => pictures.slice(index + 1).map((b) => difference(a, b))),
    )),
  );
}

it.each(SETTING_NAMES.map((setting, index) => [setting, IMAGE_STYLES[index % 5]!] as const))(
  'draws %s in %s as a small Story-sized JPEG with no metadata',
  async (setting, style) => {
    const [place] = [...content.symbols].find(([, picture]) => picture.setting === setting && !picture.pose)!;
    const scene = plan([place, 'ev', 'kopek', 'anahtar', 'firtina']);
    const jpeg = await drawDream(scene, style);
    const { format, width, height, exif, icc, xmp, iptc } = await sharp(jpeg).metadata();
    expect([scene.setting, format, width, height]).toEqual([setting, 'jpeg', 1080, 1920]);
    expect([exif, icc, xmp, iptc].filter(Boolean)).toEqual([]);
    expect(jpeg.length).toBeLessThanOrEqual(500_000);
    expect((await sharp(jpeg).stats()).entropy).toBeGreaterThan(5);
  },
);

it('makes the five styles unlike each other, and draws a scene the same way twice', async () => {
  const scene = plan(['deniz', 'yilan']);
  const pictures = await Promise.all(IMAGE_STYLES.map((style) => drawDream(scene, style)));
  expect(await leastDifference(pictures)).toBeGreaterThan(20);
  expect((await drawDream(scene, IMAGE_STYLES[1])).equals(pictures[1]!)).toBe(true);
});

it('makes three pictures in one style differ even when the dream fixes hour, weather and dress', async () => {
  const scenes = [0, 1, 2].map((variant) => plan(['deniz', 'gece', 'yagmur', 'kirmizi'], variant));
  expect(
    await leastDifference(await Promise.all(scenes.map((scene) => drawDream(scene, 'mystical')))),
  ).toBeGreaterThan(10);
});

it('fits every scene element into its box', () => {
  const box = { x: 100, y: 100, width: 300, height: 300 };
  for (const [name, { draw }] of Object.entries(ELEMENTS)) {
    const parts = fitted(draw(seededRandom(name)), box, { flip: true, standing: true }).filter(
      ({ inside }) => !inside,
    );
    const bounds = parts.map(({ shape }) => boundsOf(shape)).filter(({ width }) => width > 0);
    expect(bounds.length, name).toBeGreaterThan(0);
    expect(
      bounds.every((own) => contains({ x: 99, y: 99, width: 302, height: 302 }, own)),
      name,
    ).toBe(true);
  }
});

it('draws each sign’s own stars, with east to the left', () => {
  const box = { x: 0, y: 0, width: 100, height: 100 };
  expect(new Set(SIGNS.map((sign) => String(constellationLines(sign, box)))).size).toBe(12);
  const [regulus, , , , denebola] = constellationLines('leo', box)[0]!;
  expect(denebola![0]).toBeCloseTo(0);
  expect(regulus![0]).toBeGreaterThan(70);
  expect(regulus![1]).toBeGreaterThan(denebola![1]);
});
