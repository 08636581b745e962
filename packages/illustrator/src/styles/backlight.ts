import { downward, fill, pool, rimmed, using } from '../paint/brush';
import { mix } from '../paint/color';
import { fieldImage, fractal, noise } from '../paint/noise';
import { once } from '../paint/once';
import { HEIGHT, PAGE, WIDTH } from '../scene/scene';
import { boundsOf, type Color, type Part } from '../shapes/art';
import { angleOf, toward } from '../shapes/geometry';
import { isActor, isLand, type Layer, type Sheet } from './style';

const RELIEF_BOX = { ...PAGE, height: HEIGHT / 2 };
const GREYS = ['#000000', '#ffffff'] as const;

const crag = (x: number, y: number): number => {
  let height = 0;
  for (let size = 1; size < 20; size *= 2.1)
    height += Math.abs(noise((x / 330) * size, (y / 420) * size + size)) / size;
  return height;
};

const TEXTURES = {
  rock: once(() =>
    fieldImage(RELIEF_BOX, 2, GREYS, (x, y) => [0.5 + (crag(x, y) - crag(x + 3, y - 1)) * 3.2, 1]),
  ),
  ground: once(() =>
    fieldImage(RELIEF_BOX, 2, GREYS, (x, y) => {
      const away = 500 / (y + 160);
      const grit = noise(x / 5, y / 2.6) * 0.16 + noise((x / 22) * away, away * 60) * 0.12;
      return [0.5 + fractal(((x - WIDTH / 2) / 170) * away, away * 9, 4) * 0.24 + grit, 1];
    }),
  ),
};

function texture({ context, scene, palette }: Sheet, part: Part, layer: Layer): void {
  if (layer.role !== 'rock' && layer.role !== 'ground') return;
  const image = TEXTURES[layer.role]();
  const top = layer.role === 'ground' ? scene.horizon - 120 : Math.max(0, boundsOf(part.shape).y);
  const height = layer.role === 'rock' && layer.depth > 0.2 ? RELIEF_BOX.height : HEIGHT - top;
  using(context, { globalCompositeOperation: 'soft-light', globalAlpha: 0.75 - layer.depth * 0.35 }, () => {
    context.clip(part.shape);
    context.drawImage(image, 0, top, WIDTH, height);
    if (layer.role === 'ground')
      pool(context, [scene.orb.at[0], scene.shore - 60], 900, palette.light, 1, 0.5);
  });
}

/** Shades a volume that stands against the sun or moon: a bright rim, and haze or shadow at its foot. */
export function backlit(sheet: Sheet, part: Part, layer: Layer, rim: Color): void {
  const { context, scene, palette } = sheet;
  const box = boundsOf(part.shape);
  const sunward = angleOf([box.x + box.width / 2, box.y + box.height / 2], scene.orb.at);
  if (layer.role === 'cloud') {
    rimmed(
      context,
      part,
      mix(part.color, rim, 0.7),
      downward(context, box, [part.color, mix(part.color, palette.sky[1] ?? palette.shade, 0.6)]),
      [0, 26],
      14,
    );
  } else if (isActor(layer)) {
    const body = downward(context, box, [mix(part.color, rim, 0.07), mix(part.color, palette.shade, 0.3)]);
    rimmed(context, part, mix(part.color, rim, 0.8), body, toward([0, 0], sunward, -3.6), 1.6);
  } else {
    const foot =
      layer.depth > 0.3 ? mix(part.color, palette.haze, 0.5) : mix(part.color, palette.shade, 0.55);
    const reach = isLand(layer) && layer.depth > 0.3 ? Math.max(160, scene.horizon + 70 - box.y) : box.height;
    const body = downward(context, { ...box, height: reach }, [part.color, foot]);
    if (layer.depth > 0.55) fill(context, part, body);
    else rimmed(context, part, mix(part.color, rim, 0.3), body, toward([0, 0], sunward, -2), 0);
    texture(sheet, part, layer);
  }
}
