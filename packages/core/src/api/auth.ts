import * as z from 'zod';
import { writtenText } from './fields';

export const PASSWORD_MIN = 8;
export const CODE_LENGTH = 8;

/** A Turkish keyboard capitalises "i" as "İ", and lowers "I" to "ı"; no address holds either. */
const plainAddress = (email: string): string =>
  email.normalize('NFC').trim().replace(/[İı]/g, 'i').toLowerCase();

const BAD_EMAIL = 'Geçerli bir e-posta adresi yaz';
export const emailSchema = z
  .string(BAD_EMAIL)
  .max(254, { error: BAD_EMAIL, abort: true })
  .overwrite(plainAddress)
  .regex(z.regexes.email, BAD_EMAIL);

export const newPasswordSchema = writtenText(PASSWORD_MIN, 200);
const givenPasswordSchema = writtenText(1, 200);
const secretSchema = z
  .string()
  .max(200)
  .regex(/^[\w.-]+$/);

export const codeSchema = z
  .string('Kod, metin olarak gönderilmeli')
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `Kod ${CODE_LENGTH} rakamdan oluşur`);

export const signUpSchema = z.object({ email: emailSchema, password: newPasswordSchema });

export const signInSchema = z.object({
  email: emailSchema,
  password: givenPasswordSchema,
  /** From an earlier sign-in on this device. With it, strangers' guesses don't count against her. */
  deviceKey: secretSchema.optional(),
});

export const mailRequestSchema = z.object({ email: emailSchema });

/** The mail's link token, or its code with the address; and a password where the server asks for one. */
export const redeemSchema = z
  .object({
    token: secretSchema.optional(),
    email: emailSchema.optional(),
    code: codeSchema.optional(),
    password: newPasswordSchema.optional(),
  })
  .refine(
    ({ token, email, code }) => token ?? (email && code),
    'Bağlantı ya da e-posta adresi ile kod gerekli',
  );

/** The web app sends no body: its refresh token is an HttpOnly cookie. */
export const refreshSchema = z.object({ refreshToken: secretSchema.optional() }).nullish();

export const changePasswordSchema = z.object({
  currentPassword: givenPasswordSchema,
  newPassword: newPasswordSchema,
});

export const tokensSchema = z.object({
  userId: z.string(),
  accessToken: z.string(),
  refreshToken: z.string(),
  deviceKey: z.string(),
});

/** `refreshToken` is left out where the request used the cookie. */
export const refreshedSchema = tokensSchema.omit({ deviceKey: true }).partial({ refreshToken: true });

export const mailSentSchema = z.object({ mailSent: z.literal(true) });
export const authOptionsSchema = z.object({ mail: z.enum(['smtp', 'terminal', 'off']) });
export const accountSchema = z.object({ id: z.string(), email: z.string(), hasPassword: z.boolean() });

export type Tokens = z.infer<typeof tokensSchema>;
export type Refreshed = z.infer<typeof refreshedSchema>;
export type Redemption = z.infer<typeof redeemSchema>;
export type Account = z.infer<typeof accountSchema>;
export type MailMode = z.infer<typeof authOptionsSchema>['mail'];
