import * as z from 'zod';
import { cleanText, textLength } from '../text';
import { SIGNS } from '../zodiac';

// Control characters and halves of surrogate pairs: PostgreSQL can't store some, and none is writing.
// eslint-disable-next-line no-control-regex
const NOT_TEXT = /[\u0000-\u0008\u000e-\u001f\ud800-\udfff]/u;

/** Text that she writes, cleaned, and counted alike on the phone and the server. */
export function writtenText(min: number, max: number, tidy = (text: string): string => text): z.ZodString {
  return z
    .string('Metin olmalı')
    .overwrite((text) => cleanText(tidy(text)))
    .refine((text) => !NOT_TEXT.test(text), 'Geçersiz bir karakter içeriyor')
    .refine((text) => textLength(text) >= min, min === 1 ? 'Boş bırakılamaz' : `En az ${min} karakter`)
    .refine((text) => textLength(text) <= max, `En fazla ${max} karakter`);
}

export const idSchema = z.guid('Geçerli bir UUID olmalı').toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const signSchema = z.enum(SIGNS, 'Geçerli bir burç seç');
export const instantSchema = z.iso.datetime();

export const plainDateSchema = z.iso
  .date({ error: 'Geçerli bir tarih olmalı (YYYY-AA-GG)', abort: true })
  .refine((date) => date >= '1900', '1900’den önce olamaz');

export const monthSchema = z
  .string('Ay, YYYY-AA biçiminde olmalı')
  .regex(/^(19|2\d)\d\d-(0[1-9]|1[0-2])$/, 'Ay, YYYY-AA biçiminde olmalı');

export const errorSchema = z.object({ code: z.string(), message: z.string() });

/** Who wrote a generated text. */
export const writerSchema = z.enum(['model', 'lexicon']);
export type Writer = z.infer<typeof writerSchema>;

export const WRITER_LABELS: Record<Writer, string> = { model: 'Yapay zekâ yorumu', lexicon: 'Sözlük yorumu' };

/** `writer: 'lexicon'` is "Sözlüğe göre yorumla". */
export const retrySchema = z.object({ writer: z.literal('lexicon').optional() }).nullish();

/** How many texts the model writes before hers, and the seconds until hers is expected to be whole. */
export const placeInLineSchema = z.object({ ahead: z.int(), seconds: z.int() });
export type PlaceInLine = z.infer<typeof placeInLineSchema>;

/** `?wait=true` holds the reply for a pending record until it changes, for up to 20 s. */
export const waitQuerySchema = z.object({ wait: z.stringbool().optional() });
