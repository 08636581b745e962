import { CONSENT, type ProfileChange } from '@ruya/core';
import { invalidInput } from '../../http/api-error';
import type { ProfileRow } from './tables';

type Consent = Pick<ProfileRow, 'consentedAt' | 'consentVersion'>;

/** What a saved profile changes of her consent. Saying yes again keeps the time at which she first did. */
export function consentAfter(
  before: Consent | undefined,
  { dataConsent, consentVersion }: Pick<ProfileChange, 'dataConsent' | 'consentVersion'>,
  now: Date,
): Partial<Consent> {
  if (dataConsent === undefined) {
    if (before) return {};
    throw invalidInput('Açık rıza: Verip vermediğini belirt');
  }
  if (!dataConsent) return { consentedAt: null };
  if (before?.consentedAt && (consentVersion ?? 0) <= before.consentVersion) return {};
  return { consentedAt: now, consentVersion: consentVersion ?? CONSENT.version };
}
