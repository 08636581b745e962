import { fill, glowing, using } from '../paint/brush';
import { faded, mix } from '../paint/color';
import { fractal, noise, veil } from '../paint/noise';
import { HEIGHT, PAGE, WIDTH } from '../scene/scene';
import { lerp, series, smoothstep, within, type Point } from '../shapes/geometry';
import { INK } from '../shapes/inks';
import { circle, join, polyline } from '../shapes/paths';
import type { Sheet } from '../styles/style';

/** A band of mist whose middle lies at `level`. */
export function mist({ context, palette, drift }: Sheet, level: number, thickness: number): void {
  if (thickness === 0) return;
  const reach = 260;
  veil(
    context,
    { ...PAGE, y: level - reach, height: reach * 2 },
    4,
    [palette.haze, mix(palette.haze, INK.white, 0.22)],
    (x, y) => {
      const wisp = fractal(x / 480 + drift + level, y / 110, 4);
      return [
        0.5 + wisp,
        smoothstep(reach, 0, Math.abs(y - level)) * smoothstep(-0.7, 0.8, wisp) * thickness,
      ];
    },
  );
}

export function lightning({ context, scene, random }: Sheet): void {
  const fork = ([x, y]: Point, drop: number, lean: number): Point[] =>
    series(14, (t) => [x + t * lean + (t && within(random, -20, 20)), y + t * drop]);
  const bolt = fork([within(random, 820, 960), 440], scene.horizon - 470, -70);
  const branches = bolt
    .filter((_, index) => index % 5 === 3)
    .map((from, index) => polyline(fork(from, 190, index % 2 ? 120 : -120)));
  glowing(context, { shape: polyline(bolt), line: 4.5 }, INK.white, INK.ice, 30);
  glowing(context, { shape: join(branches), line: 1.6 }, INK.white, INK.ice, 14);
}

/** Rain or snow. */
export function downpour({ context, scene, random }: Sheet): void {
  const spot = (): Point => [random() * (WIDTH + 60), random() * HEIGHT];
  if (scene.weather === 'snow')
    fill(
      context,
      { shape: join(series(420, () => circle(spot(), 1.4 + random() ** 3 * 5))) },
      faded(INK.white, 0.88),
    );
  if (scene.weather !== 'rain' && scene.weather !== 'storm') return;
  const streaks = series(420, () => {
    const [[x, y], length] = [spot(), within(random, 26, 80)];
    return polyline([
      [x, y],
      [x - length * 0.2, y + length],
    ]);
  });
  fill(context, { shape: join(streaks), line: 1.6 }, faded(INK.white, 0.38));
}

/** The rippling surface seen from below, and the shafts of light that fall from it. */
export function sunkenLight({ context, scene, palette, drift }: Sheet): void {
  using(context, { globalCompositeOperation: 'screen' }, () =>
    veil(context, { ...PAGE, height: scene.shore }, 3, [palette.light, palette.light], (x, y) => {
      const shaft =
        smoothstep(-0.2, 0.9, noise(((x - 700) / (y + 500)) * 7 + drift, 0)) * smoothstep(scene.shore, 0, y);
      const away = 320 / (420 - Math.min(y, 300));
      const net =
        smoothstep(0.2, 0, Math.abs(noise(((x - 540) / 150) * away, away * 5))) * smoothstep(270, 40, y);
      return [0, lerp(shaft * 0.3, 0.6, net)];
    }),
  );
}
