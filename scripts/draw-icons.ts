// Draws the app's icons from the shapes and colours of its screens: `npm run icons`.
import sharp from 'sharp';
import { crescent, rays, sparkle } from '../apps/mobile/src/ui/art/shapes';

const GOLD = { light: '#F8E7B4', plain: '#E6C27A', deep: '#C2934A' };
const VIOLET = { lit: '#4A2A94', dusk: '#24124D', night: '#0E0724' };

const MOON = crescent(0, 0, 22);
const STARS = sparkle(7, -5, 6) + sparkle(16.5, -1.5, 2.6) + sparkle(7.5, -16.5, 2.6);
/** Where the longest ray ends. */
const REACH = 42;

const DEFS = `
  <linearGradient id="foil" x2="1" y2="1">
    <stop stop-color="${GOLD.light}"/><stop offset=".5" stop-color="${GOLD.plain}"/><stop offset="1" stop-color="${GOLD.deep}"/>
  </linearGradient>
  <radialGradient id="sky" r=".72">
    <stop stop-color="${VIOLET.lit}"/><stop offset=".7" stop-color="${VIOLET.dusk}"/><stop offset="1" stop-color="${VIOLET.night}"/>
  </radialGradient>`;
const SKY = '<rect x="-50" y="-50" width="100" height="100" fill="url(#sky)"/>';

const GILT = { ray: GOLD.plain, metal: 'url(#foil)', star: GOLD.light, disc: VIOLET.dusk };
/** Android tints these itself, and reads only their alpha. */
const STENCIL = { ray: '#fff', metal: '#fff', star: '#fff', disc: 'none' };

/** The moon in its ring of rays, `share` of the picture wide. */
function emblem(share: number, { ray, metal, star, disc } = GILT): string {
  return `<g transform="scale(${(share * 50) / REACH})">
    <path d="${rays(0, 0, 31.5, [10, 3.5, 6, 3.5], 48)}" stroke="${ray}" stroke-width=".8" stroke-linecap="round" opacity=".85"/>
    <circle r="28.5" fill="${disc}" stroke="${metal}" stroke-width="1.1"/>
    <path d="${MOON}" fill="${metal}"/><path d="${STARS}" fill="${star}"/>
  </g>`;
}

const ICON = SKY + emblem(0.84);
const PICTURES: [file: string, size: number, drawing: string][] = [
  ['assets/icon.png', 1024, ICON],
  // A launcher's mask spares the middle 66 of 108.
  ['assets/emblem.png', 1024, emblem(0.61)],
  ['assets/emblem-stencil.png', 1024, emblem(0.61, STENCIL)],
  ['assets/notification.png', 96, `<path transform="scale(2)" d="${MOON}${sparkle(9, -8, 9)}" fill="#fff"/>`],
  ['public/icons/icon-180.png', 180, ICON],
  ['public/icons/icon-192.png', 192, ICON],
  ['public/icons/icon-512.png', 512, ICON],
  ['public/icons/maskable-512.png', 512, SKY + emblem(0.76)],
];

for (const [file, size, drawing] of PICTURES) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100" width="${size}" height="${size}"><defs>${DEFS}</defs>${drawing}</svg>`;
  const picture = sharp(Buffer.from(svg));
  // The App Store refuses an icon that has an alpha channel.
  if (drawing.startsWith(SKY)) picture.removeAlpha();
  await picture.png({ compressionLevel: 9 }).toFile(`apps/mobile/${file}`);
}
