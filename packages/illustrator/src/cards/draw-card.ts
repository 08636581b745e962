import { createCanvas } from '@napi-rs/canvas';
import { seededRandom, upperCase, type Random } from '@ruya/core';
import sharp from 'sharp';
import { cover, radial, using, type Context } from '../paint/brush';
import { GOLD } from '../paint/foil';
import { letter } from '../paint/lettering';
import { flat, gold, type Art } from '../shapes/art';
import { series, within } from '../shapes/geometry';
import { INK } from '../shapes/inks';
import { arch, circle, sparkle, svg, type Shape } from '../shapes/paths';
import { backArt } from './back';
import { CUPS } from './cups';
import { EARLY_MAJORS } from './majors-early';
import { LATE_MAJORS } from './majors-late';
import { paintArt } from './paint-art';
import { PENTACLES } from './pentacles';
import { FACE, mirrored, RANKS, VIOLET, WINDOW } from './stage';
import { SWORDS } from './swords';
import { WANDS } from './wands';

const MAJORS = [...EARLY_MAJORS, ...LATE_MAJORS];
/** By card id. */
const COMPOSITIONS = [
  ...MAJORS,
  ...[WANDS, CUPS, SWORDS, PENTACLES].flatMap((suit) => RANKS.map((rank) => suit[rank])),
];
const NUMERALS = '0 I II III IV V VI VII VIII IX X XI XII XIII XIV XV XVI XVII XVIII XIX XX XXI'.split(' ');
const WHOLE = { x: -FACE.width / 2, y: 0, ...FACE };
const WIDTH = 480;

function numeralOf(id: number): string | undefined {
  if (id < MAJORS.length) return NUMERALS[id];
  const rank = ((id - MAJORS.length) % RANKS.length) + 1;
  return rank <= 10 ? NUMERALS[rank] : undefined;
}

function border(inset: number, radius: number): Shape {
  const [width, height] = [FACE.width - 2 * (inset + radius), FACE.height - 2 * (inset + radius)];
  const corner = (dx: number, dy: number): string =>
    `a${radius} ${radius} 0 0 1 ${dx * radius} ${dy * radius}`;
  return svg(
    `M${-width / 2} ${inset}h${width}${corner(1, 1)}v${height}${corner(-1, 1)}h${-width}${corner(-1, -1)}v${-height}${corner(1, -1)}Z`,
  );
}

/** A starry sky and `art` inside `opening`, in the double border that every card has. */
function framed(opening: Shape, art: Art, random: Random): Context {
  const context = createCanvas(FACE.width * 2, FACE.height * 2).getContext('2d');
  context.scale(2, 2);
  context.translate(FACE.width / 2, 0);
  cover(context, WHOLE, VIOLET.night);
  using(context, {}, () => {
    context.clip(opening);
    cover(context, WHOLE, radial(context, [0, 460], 560, [VIOLET.royal, VIOLET.dusk, VIOLET.deep]));
    const dust = series(40, () =>
      circle([within(random, -270, 270), within(random, 60, 960)], within(random, 0.8, 2)),
    );
    paintArt(context, [flat(dust, INK.lamp, { alpha: 0.7 }), ...art]);
  });
  paintArt(context, [gold(border(16, 22), { line: 4 }), gold(border(27, 13), { line: 1.4 })]);
  return context;
}

function encoded({ canvas }: Context): Promise<Buffer> {
  return sharp(canvas.data(), { raw: { width: canvas.width, height: canvas.height, channels: 4 } })
    .removeAlpha()
    .resize(WIDTH)
    .webp({ quality: 54, effort: 6, smartSubsample: true })
    .toBuffer();
}

/** A WebP picture, or undefined for a card that has no composition. */
export async function drawCardFace({ id, name }: { id: number; name: string }): Promise<Buffer | undefined> {
  const compose = COMPOSITIONS[id];
  if (!compose) return undefined;
  const random = seededRandom(`card ${id}`);
  const opening = arch([0, WINDOW.floor], WINDOW.half * 2, WINDOW.floor - WINDOW.top);
  const context = framed(opening, compose(random).flat(), random);
  const numeral = numeralOf(id);
  paintArt(context, [
    gold(opening, { line: 3 }),
    ...mirrored([gold(sparkle([218, 92], 26)), gold([circle([164, 70], 3), circle([240, 156], 3)])]),
    ...(numeral ? [] : [gold(sparkle([0, 56], 16))]),
  ]);
  letter(context, numeral ?? '', [0, 69], { face: 'capitals', size: 32, spacing: 2, maxWidth: 200 }, GOLD[3]);
  letter(
    context,
    upperCase(name),
    [0, 956],
    { face: 'capitals', size: 46, spacing: 3, maxWidth: 490 },
    GOLD[3],
  );
  return encoded(context);
}

export const drawCardBack = (): Promise<Buffer> =>
  encoded(framed(border(27, 13), backArt(), seededRandom('back')));
