import type { Profile } from '@ruya/core';
import { eq } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { prepared, type Slots } from '../../db/prepared';
import { ApiError } from '../../http/api-error';
import { accounts } from '../auth/tables';
import { profiles, type ProfileRow } from './tables';

const findProfile = prepared((db, { userId }: Slots<'userId'>) =>
  db.select().from(profiles).where(eq(profiles.userId, userId)),
);

export const profileMissing = (status: number): ApiError =>
  new ApiError(status, 'profile_missing', 'Önce profilini tamamla.');

export async function profileOf(db: Db, userId: string): Promise<ProfileRow> {
  const [profile] = await findProfile(db, { userId });
  if (!profile) throw profileMissing(409);
  return profile;
}

/** Makes her other writes, and the deletion of her account, wait until `tx` ends. */
export async function lockUser(tx: Db, userId: string): Promise<void> {
  await tx.select({ id: accounts.id }).from(accounts).where(eq(accounts.id, userId)).for('no key update');
}

/** `since` is the first wording of the consent that covers what she is sending. */
export function requireConsent(profile: ProfileRow, since = 1): void {
  if (profile.consentedAt && profile.consentVersion >= since) return;
  throw new ApiError(
    403,
    'consent_required',
    'Yazdıklarını işleyebilmemiz için Profil’den açık rıza vermen gerekiyor.',
  );
}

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
