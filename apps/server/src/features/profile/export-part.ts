import { formatDate, ZODIAC, type Profile } from '@ruya/core';
import { entry, passage } from '../export/markup';
import { inBatches, type Part } from '../export/part';
import { toProfile } from './routes';
import { profiles } from './tables';

export const profilePart: Part<Profile> = {
  name: 'profile',
  tables: [profiles],
  single: true,
  read: inBatches(profiles, ['userId'], (rows) => rows.map(toProfile)),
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
