import * as z from 'zod';

export const pushTokenSchema = z.object({
  token: z
    .string('Metin olmalı')
    .regex(/^Expo(nent)?PushToken\[[!-~]{1,200}\]$/, 'ExponentPushToken[…] biçiminde olmalı'),
});

/** The `data` of the morning notification: where a tap leads. */
export const HOROSCOPE_PUSH_DATA = { screen: 'horoscope' } as const;
