import * as z from 'zod';
import { instantSchema, plainDateSchema, signSchema, writtenText } from './fields';

export const GENDERS = ['female', 'male', 'unspecified'] as const;
export type Gender = (typeof GENDERS)[number];

export const profileInputSchema = z.object({
  displayName: writtenText(1, 30),
  birthDate: plainDateSchema,
  gender: z.enum(GENDERS, 'Bir seçenek işaretle'),
  notifyDaily: z.boolean(),
  /** Her consent to the processing of her dreams. Without it none is accepted. */
  dataConsent: z.boolean(),
  signOverride: signSchema.nullish(),
});

export const profileSchema = z.object({
  ...profileInputSchema.shape,
  id: z.string(),
  signOverride: signSchema.nullable(),
  sign: signSchema,
  createdAt: instantSchema,
});

export type ProfileInput = z.infer<typeof profileInputSchema>;
export type Profile = z.infer<typeof profileSchema>;
