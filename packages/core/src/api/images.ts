import * as z from 'zod';
import { idSchema, instantSchema } from './fields';

export const IMAGE_STYLES = ['realistic', 'mystical', 'watercolor', 'soft_pastel', 'dark_fantasy'] as const;
export type ImageStyle = (typeof IMAGE_STYLES)[number];

export const STYLE_NAMES: Record<ImageStyle, string> = {
  realistic: 'Gerçekçi',
  mystical: 'Mistik',
  watercolor: 'Suluboya',
  soft_pastel: 'Yumuşak Pastel',
  dark_fantasy: 'Karanlık Fantastik',
};

export const IMAGE_LIMITS = { perDream: 3, perDay: 5 } as const;

/** What made a picture. */
export const makerSchema = z.enum(['illustrator', 'diffusion']);
export type Maker = z.infer<typeof makerSchema>;

export const MAKER_LABELS: Record<Maker, string> = {
  illustrator: 'İllüstrasyon',
  diffusion: 'Yapay zekâ görseli',
};

export const imageSizeSchema = z.enum(['full', 'thumbnail']);
export type ImageSize = z.infer<typeof imageSizeSchema>;

const styleSchema = z.enum(IMAGE_STYLES, `Şunlardan biri olmalı: ${IMAGE_STYLES.join(', ')}`);

/** With an `id`, sending it again gives the same picture. */
export const newImageSchema = z.object({ id: idSchema.optional(), style: styleSchema });

/** Signed paths on this server, good for an hour. They are null until the picture is ready. */
export const imageLinksSchema = z.object({
  id: z.string(),
  url: z.string().nullable(),
  thumbnailUrl: z.string().nullable(),
});

export const dreamImageSchema = imageLinksSchema.extend({
  dreamId: z.string(),
  style: styleSchema,
  status: z.enum(['pending', 'ready', 'failed']),
  maker: makerSchema.nullable(),
  storagePath: z.string().nullable(),
  createdAt: instantSchema,
});

/** A dream's pictures, oldest first, and how many more she may ask for. */
export const dreamImagesSchema = z.object({
  items: z.array(dreamImageSchema),
  left: z.object({ dream: z.int(), today: z.int() }),
});

export type NewImage = z.infer<typeof newImageSchema>;
export type ImageLinks = z.infer<typeof imageLinksSchema>;
export type DreamImage = z.infer<typeof dreamImageSchema>;
export type DreamImages = z.infer<typeof dreamImagesSchema>;
