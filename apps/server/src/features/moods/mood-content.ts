import { failOn, gather, type ContentFolder } from '@ruya/content';
import { crystalLookSchema, MOODS, SIGNS, type Mood, type Sign } from '@ruya/core';
import { proseSchema } from '@ruya/interpreter';
import * as z from 'zod';

/** A mood has so many readings for each sign, so that a week of it repeats none. */
export const TURNS = 7;

const crystalsSchema = z.record(
  z.string(),
  z.strictObject({ name: proseSchema, ...crystalLookSchema.shape, meaning: proseSchema }),
);

const textsSchema = z.strictObject({ interpretation: proseSchema, affirmation: proseSchema });

const moodFileSchema = z.strictObject({
  signs: z.record(z.enum(SIGNS), textsSchema.extend({ crystal: z.string() })),
  later: z.array(textsSchema).length(TURNS - 1),
});

const closingsSchema = z.record(z.enum(SIGNS), z.array(proseSchema).length(TURNS - 1));

export type Crystal = z.infer<typeof crystalsSchema>[string];
type MoodFile = z.infer<typeof moodFileSchema>;

export interface MoodContent {
  crystals: Record<string, Crystal>;
  closings: Record<Sign, string[]>;
  moods: Record<Mood, MoodFile>;
}

function loadMood(content: ContentFolder, mood: Mood, crystals: MoodContent['crystals']): MoodFile {
  const file = `moods/${mood}.yaml`;
  const data = content.read(file, moodFileSchema);
  failOn(
    SIGNS.flatMap((sign) => {
      const { crystal } = data.signs[sign];
      const owner = SIGNS.find((other) => data.signs[other].crystal === crystal);
      const path = ['signs', sign, 'crystal'];
      if (!Object.hasOwn(crystals, crystal))
        return content.problem(file, path, `unknown crystal "${crystal}"`);
      return owner === sign ? [] : content.problem(file, path, `"${crystal}" is the crystal of ${owner} too`);
    }),
  );
  return data;
}

export function loadMoodContent(content: ContentFolder): MoodContent {
  const crystals = content.read('moods/crystals.yaml', crystalsSchema);
  const [closings, ...files] = gather<unknown>([
    () => content.read('moods/closings.yaml', closingsSchema),
    ...MOODS.map((mood) => () => loadMood(content, mood, crystals)),
  ]);
  const moods = Object.fromEntries(MOODS.map((mood, at) => [mood, files[at]]));
  return { crystals, closings, moods } as MoodContent;
}
