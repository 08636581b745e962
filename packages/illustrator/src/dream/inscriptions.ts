import { upperCase } from '@ruya/core';
import { fill, glowing, pool, type Context } from '../paint/brush';
import { faded } from '../paint/color';
import { letter } from '../paint/lettering';
import { centreOf, mirroredBox } from '../scene/boxes';
import { CAPTION_AREA, WIDTH, type Scene } from '../scene/scene';
import type { Box } from '../shapes/art';
import { constellationLines } from '../shapes/constellations';
import { icon, signGlyph } from '../shapes/icons';
import { INK } from '../shapes/inks';
import { circle, join, polyline, rect, sparkle } from '../shapes/paths';
import type { Sheet, Style } from '../styles/style';

/** These are drawn after the scene is mirrored, since they read one way only. */
const onPage = ({ mirrored }: Scene, box: Box): Box => (mirrored ? mirroredBox(box) : box);

function isLight(context: Context, { x, y, width, height }: Box): boolean {
  const { data } = context.getImageData(x, y, width, height);
  let green = 0;
  for (let at = 1; at < data.length; at += 4) green += data[at] ?? 0;
  return green / (data.length / 4) > 146;
}

export function paintEmblems(sheet: Sheet, style: Style): void {
  for (const emblem of sheet.scene.emblems) {
    const centre = centreOf(onPage(sheet.scene, emblem.box));
    const radius = emblem.box.width / 2;
    style.emblem(sheet, {
      shape: icon(emblem.icon, centre, radius * 1.2),
      color: INK[emblem.color],
      centre,
      radius,
    });
  }
}

export function paintConstellation({ context, scene }: Sheet, style: Style): void {
  const box = onPage(scene, scene.constellation);
  const ink = !style.luminous && isLight(context, box) ? style.caption.onLight : INK.starlight;
  const lines = constellationLines(scene.figure.sign, {
    x: box.x + 12,
    y: box.y + 12,
    width: box.width - 24,
    height: box.height - 24,
  });
  const stars = [...new Map(lines.flat().map((star) => [star.join(), star])).values()];
  const every = Math.ceil(stars.length / 6);
  fill(context, { shape: join(lines.map(polyline)), line: 1.5 }, faded(ink, 0.6));
  glowing(
    context,
    { shape: join(stars.map((star, index) => (index % every ? circle(star, 3) : sparkle(star, 13)))) },
    ink,
    faded(INK.starlight, 0.8),
    10,
  );
}

export function paintCaption(sheet: Sheet, style: Style): void {
  const { context, scene } = sheet;
  const { face, onDark, onLight } = style.caption;
  const light = isLight(context, CAPTION_AREA);
  const paint = light ? onLight : onDark;
  const { y, width: maxWidth } = CAPTION_AREA;
  const middle = WIDTH / 2;
  pool(context, centreOf(CAPTION_AREA), 760, light ? INK.white : sheet.palette.shade, 0.62, 0.3);
  fill(
    context,
    {
      shape: join(
        signGlyph(scene.figure.sign, [middle, y + 16], 30),
        rect(middle - 110, y + 16, 76, 1.4),
        rect(middle + 34, y + 16, 76, 1.4),
      ),
    },
    paint,
  );
  const title = face === 'script' ? scene.caption.title : upperCase(scene.caption.title);
  letter(context, title, [middle, y + 108], { face, size: face === 'script' ? 86 : 62, maxWidth }, paint);
  letter(
    context,
    scene.caption.subtitle,
    [middle, y + 163],
    { face: 'capitals', size: 27, spacing: 6, maxWidth },
    paint,
  );
}
