// Draws the style picker's previews: one dream in each style, as the server would.
import { writeFileSync } from 'node:fs';
import { projectPath } from '@ruya/content';
import { IMAGE_STYLES } from '@ruya/core';
import { drawDream, loadPictureContent, planScene } from '@ruya/illustrator';
import sharp from 'sharp';

const scene = planScene(loadPictureContent(), {
  symbols: ['deniz', 'tekne', 'kelebek'],
  tone: 'neutral',
  sign: 'pisces',
  gender: 'female',
  date: '2027-01-06',
  seed: 'preview',
  variant: 0,
});

for (const style of IMAGE_STYLES) {
  // A sample has no sign or date to name.
  const picture = await drawDream({ ...scene, caption: { title: scene.caption.title, subtitle: '' } }, style);
  const preview = await sharp(picture).resize(324).webp({ quality: 72, effort: 6 }).toBuffer();
  writeFileSync(projectPath(`apps/mobile/assets/styles/${style}.webp`), preview);
}
