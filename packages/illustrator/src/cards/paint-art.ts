import { fill, glowing, gradient, outline, using, type Context } from '../paint/brush';
import { faded, lightness, mix, ramp, rgbOf } from '../paint/color';
import { foilFor, gild, GOLD } from '../paint/foil';
import { boundsOf, type Art, type Color, type Part } from '../shapes/art';
import { VIOLET } from './stage';

const LEAF = ['#2a1240', GOLD[0], '#8a5526', '#bd8634', GOLD[2], GOLD[3], GOLD[4]];

function isViolet(color: Color): boolean {
  const [red, green, blue] = rgbOf(color);
  return red > green && blue > red + 20 && lightness(color) < 0.6;
}

/** The deck knows two inks: violet stays, and any other colour becomes gold of its lightness. */
const deckInk = (color: Color): Color => (isViolet(color) ? color : ramp(LEAF, lightness(color)));

function paintPart(context: Context, part: Part): void {
  const ink = deckInk(part.color);
  if (part.finish === 'light') return glowing(context, part, foilFor(context, part), faded(GOLD[3], 0.7), 22);
  if (part.finish === 'flat') return fill(context, part, ink);
  const isDark = part.finish === 'form' && ink === part.color && lightness(ink) < 0.4;
  if (!part.line) outline(context, part, isDark ? GOLD[2] : faded(VIOLET.night, 0.8), 1.2);
  if (part.finish === 'gold') return gild(context, part);
  const { x, y, width, height } = boundsOf(part.shape);
  const sheen = [
    mix(ink, GOLD[4], isDark ? 0.06 : 0.24),
    ink,
    mix(ink, isDark ? VIOLET.night : GOLD[1], 0.4),
  ];
  fill(context, part, gradient(context, [x, y], [x + width + 1, y + height + 1], sheen));
}

export function paintArt(context: Context, art: Art): void {
  for (const part of art)
    using(context, { globalAlpha: part.alpha ?? 1 }, () => {
      if (part.inside) context.clip(part.inside);
      paintPart(context, part);
    });
}
