export const SERVER_ADDRESS: string = (process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/+$/, '');

/** The phone's cookie jar would hold a second copy of the refresh token, outside the keychain. */
export const COOKIES: RequestCredentials = 'omit';
