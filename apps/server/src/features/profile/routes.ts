import { profileChangeSchema, profileSchema } from '@ruya/core';
import type { Clock } from '../../clock';
import type { Db } from '../../db/database';
import { rowFinder } from '../../db/row-finder';
import type { Routes } from '../../http/routes';
import { profileMissing, toProfile } from './profiles';
import { saveProfile } from './save-profile';
import { profiles } from './tables';

export function profileRoutes({ db, clock }: { db: Db; clock: Clock }): Routes {
  const findProfile = rowFinder(db, profiles, 'userId');
  return (api) => {
    api.get('/me', { schema: { response: { 200: profileSchema } } }, async ({ caller }) => {
      const profile = await findProfile(caller.userId);
      if (!profile) throw profileMissing(404);
      return toProfile(profile);
    });

    api.put(
      '/me',
      { schema: { body: profileChangeSchema, response: { 200: profileSchema } } },
      async ({ caller, body }) => toProfile(await saveProfile({ db, clock }, caller.userId, body)),
    );
  };
}
