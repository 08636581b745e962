import { createCanvas } from '@napi-rs/canvas';
import { seededRandom, type ImageStyle } from '@ruya/core';
import { using } from '../paint/brush';
import { HEIGHT, WIDTH, type Scene } from '../scene/scene';
import { SETTINGS } from '../settings';
import { INK } from '../shapes/inks';
import { rect } from '../shapes/paths';
import { STYLES } from '../styles';
import { skyGradient } from '../styles/heavens';
import type { Sheet, Style } from '../styles/style';
import { dreamerLayers, elementLayers } from './actors';
import { paintCaption, paintConstellation, paintEmblems } from './inscriptions';
import { toJpeg } from './jpeg';
import { paintLayers } from './paint-layer';
import { downpour, lightning, mist, sunkenLight } from './weather';

function paintScene(sheet: Sheet, style: Style): void {
  const { scene, random } = sheet;
  const { middle, enclosed, stage } = SETTINGS[scene.setting];
  const { distance, near, foreground } = stage(scene, random);
  const fog = scene.weather === 'fog' ? (style.luminous ? 0.42 : 0.16) : 0;
  if (middle === 'deep') {
    skyGradient(sheet);
    sunkenLight(sheet);
  } else style.sky(sheet);
  if (scene.weather === 'storm') lightning(sheet);
  paintLayers(sheet, style, distance);
  if (middle === 'water') style.water(sheet, rect(0, scene.horizon, WIDTH, HEIGHT));
  mist(sheet, scene.horizon - 10, Math.min(0.9, style.mist + fog));
  paintLayers(sheet, style, [...(style.props?.(sheet) ?? []), ...elementLayers(scene, 'beyond', random)]);
  if (enclosed) downpour(sheet);
  paintLayers(sheet, style, near);
  style.backdrop?.(sheet);
  if (!enclosed) mist(sheet, scene.shore, Math.max(0, style.mist + fog - 0.3) * 0.7);
  paintLayers(sheet, style, [
    ...elementLayers(scene, 'near', random),
    ...dreamerLayers(scene, style.dress ?? INK[scene.figure.color], random),
  ]);
  paintLayers(sheet, style, [...foreground, ...(style.foreground?.(sheet) ?? [])]);
  if (!enclosed) downpour(sheet);
  style.glare?.(sheet);
}

/** A 1080×1920 JPEG. It holds the thread for most of a second, so call it away from any event loop that serves people. */
export async function drawDream(scene: Scene, styleName: ImageStyle): Promise<Buffer> {
  const style = STYLES[styleName];
  const canvas = createCanvas(WIDTH, HEIGHT);
  const context = canvas.getContext('2d');
  const random = seededRandom(scene.seed);
  const sheet: Sheet = { context, scene, random, palette: style.palette(scene), drift: random() * 100 };
  paintScene(sheet, style);
  if (scene.mirrored) {
    using(context, {}, () => {
      context.setTransform(-1, 0, 0, 1, WIDTH, 0);
      context.drawImage(canvas, 0, 0);
    });
  }
  paintEmblems(sheet, style);
  paintConstellation(sheet, style);
  style.finish(sheet);
  paintCaption(sheet, style);
  const pixels = Buffer.from(canvas.data());
  // The collector cannot see a canvas's memory, and would let several pile up.
  canvas.width = canvas.height = 1;
  return toJpeg(pixels);
}
