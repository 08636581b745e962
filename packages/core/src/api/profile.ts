import * as z from 'zod';
import { instantSchema, plainDateSchema, signSchema, writtenText } from './fields';
import { CONSENT } from './privacy';

export const GENDERS = ['female', 'male', 'unspecified'] as const;
export type Gender = (typeof GENDERS)[number];

/** Spaces, fillers and zero-width characters. */
const INVISIBLE = /^[\s\u00ad\u115f\u1160\u200b-\u200f\u2060-\u2064\u2800\u3164\uffa0]+$/;
/** These would turn the text around her name backwards. */
const DIRECTION_CONTROLS = /[\u202a-\u202e\u2066-\u2069]/g;

const onOneLine = (name: string): string =>
  name.replace(DIRECTION_CONTROLS, '').replace(/\s+/g, ' ').replace(INVISIBLE, '');

export const profileInputSchema = z.object({
  displayName: writtenText(1, 30, onOneLine),
  birthDate: plainDateSchema,
  gender: z.enum(GENDERS, 'Bir seçenek işaretle'),
  notifyDaily: z.boolean(),
  /** Her consent to the processing of her dreams and mood notes. Without it none is accepted. */
  dataConsent: z.boolean(),
  signOverride: signSchema.nullish(),
});

/** Once she has a profile, leaving `dataConsent` out leaves her consent as it is. */
export const profileChangeSchema = profileInputSchema.partial({ dataConsent: true }).extend({
  /** The wording that she was shown; by default the current one. A higher one renews her consent. */
  consentVersion: z.int().min(1).max(CONSENT.version).nullish(),
});

export const profileSchema = z.object({
  ...profileInputSchema.shape,
  /** Null without consent, and missing in a profile that an earlier release kept on a device. */
  consentedAt: instantSchema.nullish(),
  consentVersion: z.int().nullish(),
  id: z.string(),
  /** As stored: a name that an earlier release accepted may not pass today's rule. */
  displayName: z.string(),
  signOverride: signSchema.nullable(),
  sign: signSchema,
  createdAt: instantSchema,
});

export type ProfileInput = z.infer<typeof profileInputSchema>;
export type ProfileChange = z.infer<typeof profileChangeSchema>;
export type Profile = z.infer<typeof profileSchema>;
