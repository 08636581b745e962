import { profileInputSchema, profileSchema, signOf, turkeyDay, type Profile } from '@ruya/core';
import { sql } from 'drizzle-orm';
import type { Clock } from '../../clock';
import { only, type Db } from '../../db/database';
import { invalidInput } from '../../http/api-error';
import type { Routes } from '../../http/routes';
import { profileOf } from './profiles';
import { profiles, type ProfileRow } from './tables';

function toProfile({ userId, consentedAt, createdAt, ...row }: ProfileRow): Profile {
  return { ...row, id: userId, dataConsent: consentedAt !== null, createdAt: createdAt.toISOString() };
}

export function profileRoutes({ db, clock }: { db: Db; clock: Clock }): Routes {
  return (api) => {
    api.get('/me', { schema: { response: { 200: profileSchema } } }, async ({ caller }) =>
      toProfile(await profileOf(db, caller.userId, 404)),
    );

    api.put(
      '/me',
      { schema: { body: profileInputSchema, response: { 200: profileSchema } } },
      async ({ caller, body }) => {
        const { dataConsent, signOverride = null, ...given } = body;
        if (given.birthDate > turkeyDay(clock())) throw invalidInput('Doğum tarihi: Gelecekte olamaz');
        const fields = { ...given, signOverride, sign: signOverride ?? signOf(given.birthDate) };
        const firstConsent = sql`coalesce(${profiles.consentedAt}, excluded.consented_at)`;
        return db
          .insert(profiles)
          .values({
            ...fields,
            userId: caller.userId,
            consentedAt: dataConsent ? clock() : null,
            createdAt: clock(),
          })
          .onConflictDoUpdate({
            target: profiles.userId,
            set: { ...fields, consentedAt: dataConsent ? firstConsent : null },
          })
          .returning()
          .then(only)
          .then(toProfile);
      },
    );
  };
}
