import {
  dreamImageSchema,
  dreamImagesSchema,
  idParamsSchema,
  newImageSchema,
  waitQuerySchema,
  type DreamImage,
} from '@ruya/core';
import { eq } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { notFound } from '../../http/api-error';
import { PUBLIC, type Routes } from '../../http/routes';
import type { MediaStore } from '../../services/media-store';
import { MISSING_PICTURE, type AwaitedImages } from './awaited-images';
import type { Easel } from './easel';
import { signedQuerySchema, type Links } from './links';
import { dreamImages, type ImageRow } from './tables';

interface Deps {
  db: Db;
  media: MediaStore;
  awaited: AwaitedImages;
  easel: Easel;
  links: Links;
}

const MEDIA_TYPES = { full: 'image/jpeg', thumbnail: 'image/webp' };

export function pictureRoutes({ db, media, awaited, easel, links }: Deps): Routes {
  const toImage = (row: ImageRow): DreamImage => ({
    ...row,
    ...links.of(row),
    status: row.status as DreamImage['status'],
    createdAt: row.createdAt.toISOString(),
  });
  const one = { params: idParamsSchema, response: { 200: dreamImageSchema } };

  return (api) => {
    api.post(
      '/dreams/:id/images',
      {
        schema: { ...one, body: newImageSchema, response: { 200: dreamImageSchema, 201: dreamImageSchema } },
      },
      async ({ caller, params, body }, reply) => {
        const { image, isNew } = await easel.begin(caller.userId, params.id, body);
        return reply.status(isNew ? 201 : 200).send(toImage(image));
      },
    );

    api.get(
      '/dreams/:id/images',
      { schema: { params: idParamsSchema, response: { 200: dreamImagesSchema } } },
      async ({ caller, params }) => {
        const { images, left } = await easel.imagesOf(caller.userId, params.id);
        return { items: images.map(toImage), left };
      },
    );

    api.get(
      '/images/:id',
      { schema: { ...one, querystring: waitQuerySchema } },
      async ({ caller, params, query }) => toImage(await awaited.get(caller.userId, params.id, query.wait)),
    );

    api.post('/images/:id/retry', { schema: one }, async ({ caller, params }) =>
      toImage(await easel.retry(caller.userId, params.id)),
    );

    api.get(
      '/images/:id/file',
      { config: PUBLIC, schema: { params: idParamsSchema, querystring: signedQuerySchema } },
      async ({ params, query }, reply) => {
        links.check(params.id, query);
        // The row is asked too, so that a link dies with the deletion itself.
        const [image] = await db.select().from(dreamImages).where(eq(dreamImages.id, params.id));
        const file = image && (await media.read(image, query.size));
        if (!file) throw notFound(MISSING_PICTURE);
        return reply.type(MEDIA_TYPES[query.size]).send(file);
      },
    );
  };
}
