import { cover, downward, fill, glowing, pool, radial, using } from '../paint/brush';
import { faded, lightness, mix, ramp } from '../paint/color';
import { fractal, veil } from '../paint/noise';
import { boxAround, overlaps } from '../scene/boxes';
import { CAPTION_AREA, PAGE, WIDTH, type Scene, type Weather } from '../scene/scene';
import type { Box, Color } from '../shapes/art';
import { series, smoothstep, within, type Point } from '../shapes/geometry';
import { circle, join, sparkle } from '../shapes/paths';
import type { Palette, Sheet } from './style';

/** How much of the sky is under cloud. */
export const CLOUD_COVER: Record<Weather, number> = {
  clear: 0,
  cloudy: 0.5,
  fog: 0.4,
  snow: 0.55,
  rain: 0.8,
  storm: 1,
};

export const skyBox = ({ horizon }: Scene): Box => ({ ...PAGE, height: horizon + 60 });
export const showsSun = ({ time }: Scene): boolean => time !== 'night';

/** Bad weather draws the colour out of a palette, towards `cast`. */
export function weathered(palette: Palette, { weather }: Scene, cast: Color): Palette {
  const dull = (color: Color): Color =>
    mix(color, ramp(['#000000', cast, '#ffffff'], lightness(color) * 0.92), CLOUD_COVER[weather] ** 2 * 0.7);
  return { ...palette, sky: palette.sky.map(dull), haze: dull(palette.haze), water: dull(palette.water) };
}

export function skyGradient({ context, scene, palette }: Sheet): void {
  cover(context, PAGE, downward(context, { ...PAGE, height: scene.horizon }, palette.sky));
}

const clearOfCaption = (at: Point): boolean => !overlaps(boxAround(at, 14), CAPTION_AREA);

/** Stars that thin out towards the horizon. */
export function stars({ context, scene, random }: Sheet, count: number, color: Color, strength = 1): void {
  const spot = (): Point => [random() * WIDTH, random() ** 1.6 * scene.horizon * 0.85];
  fill(
    context,
    { shape: join(series(count, () => circle(spot(), within(random, 0.5, 1.3)))) },
    faded(color, 0.6 * strength),
  );
  fill(
    context,
    {
      shape: join(
        series(count >> 3, spot)
          .filter(clearOfCaption)
          .map((at) => circle(at, within(random, 1.3, 2.2))),
      ),
    },
    faded(color, 0.9 * strength),
  );
  fill(
    context,
    {
      shape: join(
        series(count >> 6, spot)
          .filter(clearOfCaption)
          .map((at) => sparkle(at, within(random, 6, 13))),
      ),
    },
    faded(color, strength),
  );
}

/** A full moon with its seas. */
export function moon(
  { context, scene, drift }: Sheet,
  face: Color,
  seas: Color,
  radius = scene.orb.radius,
): void {
  const { at } = scene.orb;
  const disc = { shape: circle(at, radius) };
  glowing(context, disc, face, faded(face, 0.8), 50);
  using(context, {}, () => {
    context.clip(disc.shape);
    veil(context, boxAround(at, radius), 2, [seas, seas], (x, y) => {
      const terrain = fractal(((x - at[0]) / radius) * 0.9 + drift, ((y - at[1]) / radius) * 0.9, 5);
      return [0, smoothstep(-0.25, 0.6, terrain) * 0.62];
    });
    const shaded = [faded(seas, 0), faded(seas, 0.08), faded(seas, 0.6)];
    fill(context, disc, radial(context, [at[0] - radius * 0.35, at[1] - radius * 0.3], radius * 1.6, shaded));
  });
}

/** A deck of cloud seen from below, smaller towards the horizon, lit on the side of the sun. */
export function cloudDeck(
  { context, scene, drift }: Sheet,
  colors: readonly [Color, Color],
  amount: number,
): void {
  const { horizon, orb } = scene;
  const density = (x: number, y: number, octaves: number): number => {
    const away = 900 / (horizon + 330 - y);
    return fractal(((x - WIDTH / 2) / 560) * away + drift, away * 3.6 + drift, octaves);
  };
  const threshold = 0.2 - amount * 0.55;
  veil(context, skyBox(scene), 2.5, colors, (x, y) => {
    const fromOrb = Math.hypot(x - orb.at[0], y - orb.at[1]) + 1;
    const here = density(x, y, 6);
    const thickness =
      here -
      threshold -
      0.6 * smoothstep(orb.radius * 2.2, orb.radius * 0.4, fromOrb) -
      0.3 * smoothstep(190, 40, Math.abs(y - 350));
    if (thickness < 0) return [1, 0];
    const sunward = density(x + ((orb.at[0] - x) / fromOrb) * 16, y + ((orb.at[1] - y) / fromOrb) * 16, 4);
    const lit = 0.2 + (here - sunward) * 1.5 - thickness * 0.55 + 0.75 * smoothstep(900, 0, fromOrb);
    return [lit, smoothstep(0, 0.42, thickness) * 0.9];
  });
}

export function halo({ context, scene }: Sheet, color: Color, reach: number, strength: number): void {
  using(context, { globalCompositeOperation: 'screen' }, () =>
    pool(context, scene.orb.at, reach, color, strength),
  );
}
