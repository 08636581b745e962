import sharp from 'sharp';
import { HEIGHT, WIDTH } from '../scene/scene';

const MAX_BYTES = 490_000;
const QUALITIES = [88, 80, 70, 55, 40, 25];

// No picture is encoded twice, so libvips' cache would only hold on to old pixels.
sharp.cache(false);

/** The best quality that stays under the size limit. Raw pixels carry no metadata. */
export async function toJpeg(pixels: Buffer): Promise<Buffer> {
  let jpeg: Buffer = Buffer.alloc(0);
  for (const quality of QUALITIES) {
    jpeg = await sharp(pixels, { raw: { width: WIDTH, height: HEIGHT, channels: 4 } })
      .jpeg({ quality })
      .toBuffer();
    if (jpeg.length <= MAX_BYTES) break;
  }
  return jpeg;
}

/** Any picture as a 1080×1920 JPEG, cropped about its centre, without its metadata. */
export async function fitToStory(picture: Buffer): Promise<Buffer> {
  return toJpeg(
    await sharp(picture).resize(WIDTH, HEIGHT).toColourspace('srgb').ensureAlpha().raw().toBuffer(),
  );
}
