import type { TokenVault } from './types';

/** A browser keeps the refresh token in an HttpOnly cookie, out of the reach of scripts. */
export const tokenVault: TokenVault = {
  read: async () => null,
  write: async () => undefined,
  clear: async () => undefined,
};

export const leftTokens = tokenVault;
