import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { ContentFolder } from '@ruya/content';
import { cardFaceParamsSchema } from '@ruya/core';
import { PUBLIC, type Routes } from '../../http/routes';

const A_MONTH = 'public, max-age=2592000';

export const faceFile = (content: ContentFolder, face: number | string): string =>
  join(content.dir, 'cards/faces', `${face}.webp`);

/** Faces are drawn ahead by `npm run cards`. A card that has none shows the back, uncached. */
export function faceRoutes(content: ContentFolder): Routes {
  return (api) => {
    api.get(
      '/card-faces/:face',
      { config: PUBLIC, schema: { params: cardFaceParamsSchema } },
      async ({ params }, reply) => {
        const face = await readFile(faceFile(content, params.face)).catch(() => undefined);
        const picture = face ?? (await readFile(faceFile(content, 'back')));
        return reply
          .type('image/webp')
          .header('cache-control', face ? A_MONTH : 'no-cache')
          .send(picture);
      },
    );
  };
}
