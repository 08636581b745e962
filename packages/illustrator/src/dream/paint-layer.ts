import { fill, glowing } from '../paint/brush';
import { faded } from '../paint/color';
import type { Part } from '../shapes/art';
import type { Layer, Sheet, Style } from '../styles/style';

function paintPart(sheet: Sheet, style: Style, part: Part, layer: Layer): void {
  const { context } = sheet;
  if (part.finish === 'gold') style.gold(sheet, part);
  else if (part.finish === 'light')
    glowing(
      context,
      part,
      part.color,
      faded(part.color, style.luminous ? 0.9 : 0.4),
      style.luminous ? 26 : 8,
    );
  else if (part.finish === 'flat') fill(context, part, style.tone(sheet, part.color, layer));
  else style.form(sheet, { ...part, color: style.tone(sheet, part.color, layer) }, layer);
}

export function paintLayers(sheet: Sheet, style: Style, layers: Layer[]): void {
  const { context } = sheet;
  for (const layer of layers) {
    for (const part of layer.art) {
      context.save();
      if (part.inside) context.clip(part.inside);
      context.globalAlpha = part.alpha ?? 1;
      paintPart(sheet, style, part, layer);
      context.restore();
    }
  }
}
