import { profileChangeSchema, profileSchema } from '@ruya/core';
import type { Clock } from '../../clock';
import type { Db } from '../../db/database';
import type { Routes } from '../../http/routes';
import { profileOf, toProfile } from './profiles';
import { saveProfile } from './save-profile';

export function profileRoutes({ db, clock }: { db: Db; clock: Clock }): Routes {
  return (api) => {
    api.get('/me', { schema: { response: { 200: profileSchema } } }, async ({ caller }) =>
      toProfile(await profileOf(db, caller.userId, 404)),
    );

    api.put(
      '/me',
      { schema: { body: profileChangeSchema, response: { 200: profileSchema } } },
      async ({ caller, body }) => toProfile(await saveProfile({ db, clock }, caller.userId, body)),
    );
  };
}
