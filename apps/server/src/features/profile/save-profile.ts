import { signOf, turkeyDay, type ProfileChange } from '@ruya/core';
import { eq } from 'drizzle-orm';
import type { Clock } from '../../clock';
import { only, type Db } from '../../db/database';
import { invalidInput } from '../../http/api-error';
import { consentAfter } from './consent';
import { lockUser } from './profiles';
import { profiles, type ProfileRow } from './tables';

export async function saveProfile(
  { db, clock }: { db: Db; clock: Clock },
  userId: string,
  { dataConsent, consentVersion, signOverride = null, ...given }: ProfileChange,
): Promise<ProfileRow> {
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
      .then(only);
  });
}
