import { eq } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { ApiError } from '../../http/api-error';
import { accounts } from '../auth/tables';
import { profiles, type ProfileRow } from './tables';

export async function profileOf(db: Db, userId: string, missingStatus = 409): Promise<ProfileRow> {
  const [profile] = await db.select().from(profiles).where(eq(profiles.userId, userId));
  if (!profile) throw new ApiError(missingStatus, 'profile_missing', 'Önce profilini tamamla.');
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
    'Yazdıklarını işleyebilmemiz için profilinden açık rıza vermen gerekiyor.',
  );
}
