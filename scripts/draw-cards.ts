// Draws the card faces into content/cards/faces, and the sheet of the whole deck for the docs.
// With ids as arguments, only those faces are drawn again.
import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { ContentFolder, projectPath } from '@ruya/content';
import sharp from 'sharp';
import { loadCardContent } from '../apps/server/src/features/readings/card-content';
import { faceFile } from '../apps/server/src/features/readings/face-routes';
import { drawCardBack, drawCardFace } from '../packages/illustrator/src/cards/draw-card';

const TILE = { width: 140, height: 238, gap: 4, columns: 10 };

const content = new ContentFolder();
const { deck } = loadCardContent(content);
const asked = process.argv.slice(2).map(Number);

mkdirSync(dirname(faceFile(content, 'back')), { recursive: true });
writeFileSync(faceFile(content, 'back'), await drawCardBack());
for (const card of deck.filter(({ id }) => asked.length === 0 || asked.includes(id))) {
  const face = await drawCardFace(card);
  if (face) writeFileSync(faceFile(content, card.id), face);
  else console.log(`${card.name} (${card.id}) has no composition, so its face is left as it is.`);
}

const files = [...deck.map(({ id }) => id), 'back'].map((face) => faceFile(content, face)).filter(existsSync);
const [across, down] = [TILE.width + TILE.gap, TILE.height + TILE.gap];
const tiles = await Promise.all(
  files.map(async (file, index) => ({
    input: await sharp(file).resize(TILE.width, TILE.height).png().toBuffer(),
    left: TILE.gap + (index % TILE.columns) * across,
    top: TILE.gap + Math.floor(index / TILE.columns) * down,
  })),
);
const width = TILE.gap + TILE.columns * across;
const height = TILE.gap + Math.ceil(files.length / TILE.columns) * down;
await sharp({ create: { width, height, channels: 3, background: '#07030f' } })
  .composite(tiles)
  .jpeg({ quality: 60, mozjpeg: true })
  .toFile(projectPath('docs/images/deck.jpg'));
