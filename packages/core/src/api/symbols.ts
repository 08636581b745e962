import * as z from 'zod';

const symbolHeadingSchema = z.object({
  id: z.string(),
  name: z.string(),
  words: z.array(z.string()),
  group: z.string(),
  essence: z.string(),
});

/** The whole lexicon's headings, in Turkish alphabetical order. The app searches them itself. */
export const symbolIndexSchema = z.object({
  groups: z.array(z.object({ id: z.string(), name: z.string() })),
  items: z.array(symbolHeadingSchema),
});

export const symbolPageSchema = symbolHeadingSchema.extend({
  tradition: z.string(),
  inner: z.string(),
  question: z.string(),
  /** What it says in particular scenes. */
  readings: z.array(z.string()),
});

export type SymbolHeading = z.infer<typeof symbolHeadingSchema>;
export type SymbolIndex = z.infer<typeof symbolIndexSchema>;
export type SymbolPage = z.infer<typeof symbolPageSchema>;
