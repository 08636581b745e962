import * as z from 'zod';

/**
 * A backup holds, in this order: the manifest, `tables/<table>/<n>.json` and `jobs/<n>.json` with a list of rows each,
 * `pictures/<user>/<id>/<size>` for each picture, and the summary.
 */
export const MANIFEST = 'manifest.json';
export const SUMMARY = 'summary.json';
export const FORMAT = 'ruya-backup-1';

export const manifestSchema = z.object({
  format: z.literal(FORMAT),
  takenAt: z.iso.datetime(),
  /** The last migration that the database had had. */
  migration: z.number(),
});
export type Manifest = z.infer<typeof manifestSchema>;

export interface Summary {
  rows: number;
  pictures: number;
  /** Named by a row, but with no file. */
  missingPictures: number;
}
