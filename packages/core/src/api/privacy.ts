import * as z from 'zod';

/** Raise the version whenever the wording changes. Version 1 covered dreams alone. */
export const CONSENT = {
  version: 2,
  text:
    'Yazdığım rüyaların ve ruh hâli notlarının, içlerinde geçebilecek sağlık ve inanç gibi özel nitelikli bilgilerle birlikte, ' +
    'yorumlanması ve defterimde saklanması için işlenmesine açık rıza veriyorum.',
} as const;

/** The data controller, from the server's settings. What is not set is null. */
export const controllerSchema = z.object({
  name: z.string().nullable(),
  address: z.string().nullable(),
  email: z.string().nullable(),
  /** Who hosts the servers, and in which country. */
  hosting: z.string().nullable(),
});
