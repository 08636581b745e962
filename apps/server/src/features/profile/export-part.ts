import { formatDate, ZODIAC, type Profile } from '@ruya/core';
import { eq } from 'drizzle-orm';
import { entry, passage } from '../export/markup';
import type { Part } from '../export/part';
import { toProfile } from './profiles';
import { profiles } from './tables';

export const profilePart: Part<Profile> = {
  name: 'profile',
  tables: [profiles],
  single: true,
  async *read(db, userId) {
    for (const row of await db.select().from(profiles).where(eq(profiles.userId, userId)))
      yield [toProfile(row)];
  },
  chapter: {
    title: 'Defterin sahibi',
    show: ({ displayName, sign, birthDate }) =>
      entry(
        `${ZODIAC[sign].name} burcu`,
        displayName,
        passage(null, `Doğum tarihi: ${formatDate(birthDate)}`),
      ),
  },
};
