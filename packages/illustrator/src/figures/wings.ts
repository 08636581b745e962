import { mix } from '../paint/color';
import { flat, form, type Art, type Color } from '../shapes/art';
import { curveThrough, lerp, points, series } from '../shapes/geometry';
import { INK } from '../shapes/inks';
import { leaf, ribbon } from '../shapes/paths';

/** A raised wing that grows from the origin, up and towards -x, about 430 long. */
export function wing(color: Color): Art {
  const bone = curveThrough(points('0,0 -14,-80 -10,-160 -62,-232 -130,-280'));
  const row = (count: number, length: number, shade: number): Art => {
    const feathers = series(count, (t) =>
      leaf(bone(t), lerp(-48, -128, t ** 1.3), length * lerp(0.55, 1, t), 15 + length * 0.075, -6),
    );
    const tone = mix(color, INK.lilac, shade);
    return [form(feathers, tone), flat(feathers, mix(tone, INK.violet, 0.5), { line: 1, alpha: 0.35 })];
  };
  return [
    ...row(15, 235, 0.3),
    ...row(15, 145, 0.14),
    ...row(17, 72, 0),
    form(ribbon(bone, [12, 13, 12, 8, 2]), color),
  ];
}
