import { profileChangeSchema, profileSchema, signOf, turkeyDay, type Profile } from '@ruya/core';
import { eq } from 'drizzle-orm';
import type { Clock } from '../../clock';
import { only, type Db } from '../../db/database';
import { invalidInput } from '../../http/api-error';
import type { Routes } from '../../http/routes';
import { consentAfter } from './consent';
import { lockUser, profileOf } from './profiles';
import { profiles, type ProfileRow } from './tables';

export function toProfile({ userId, consentedAt, consentVersion, createdAt, ...row }: ProfileRow): Profile {
  return {
    ...row,
    id: userId,
    dataConsent: consentedAt !== null,
    consentedAt: consentedAt?.toISOString() ?? null,
    consentVersion: consentedAt && consentVersion,
    createdAt: createdAt.toISOString(),
  };
}

export function profileRoutes({ db, clock }: { db: Db; clock: Clock }): Routes {
  return (api) => {
    api.get('/me', { schema: { response: { 200: profileSchema } } }, async ({ caller }) =>
      toProfile(await profileOf(db, caller.userId, 404)),
    );

    api.put(
      '/me',
      { schema: { body: profileChangeSchema, response: { 200: profileSchema } } },
      async ({ caller: { userId }, body }) => {
        const { dataConsent, consentVersion, signOverride = null, ...given } = body;
        if (given.birthDate > turkeyDay(clock())) throw invalidInput('Doğum tarihi: Gelecekte olamaz');
        return db.transaction(async (tx) => {
          await lockUser(tx, userId);
          const [before] = await tx.select().from(profiles).where(eq(profiles.userId, userId));
          const set = {
            ...given,
            ...consentAfter(before, { dataConsent, consentVersion }, clock()),
            signOverride,
            sign: signOverride ?? signOf(given.birthDate),
          };
          return tx
            .insert(profiles)
            .values({ ...set, userId, createdAt: clock() })
            .onConflictDoUpdate({ target: profiles.userId, set })
            .returning()
            .then(only)
            .then(toProfile);
        });
      },
    );
  };
}
