import { ContentFolder } from '@ruya/content';
import { drawDream, fitToStory, loadPictureContent, planScene } from '@ruya/illustrator';
import sharp from 'sharp';
import type { PictureFiles } from '../media-store';
import { PictureFailure, type Studio } from './image-model';
import { promptOf } from './prompt';

/** A third of a phone's width, at three pixels to the point. */
const THUMBNAIL_WIDTH = 324;

async function withThumbnail(full: Buffer): Promise<PictureFiles> {
  return { full, thumbnail: await sharp(full).resize(THUMBNAIL_WIDTH).webp({ effort: 2 }).toBuffer() };
}

/** Works in this process, so the server has it only behind `StudioProcess`. */
export function openStudio(folder = new ContentFolder()): Studio {
  const content = loadPictureContent(folder);
  return {
    illustrate: async ({ brief, style }) => withThumbnail(await drawDream(planScene(content, brief), style)),
    describe: async ({ brief, style }) => promptOf(planScene(content, brief), style),
    frame: (picture) =>
      fitToStory(picture).then(withThumbnail, () => Promise.reject(new PictureFailure('not_a_picture'))),
  };
}
