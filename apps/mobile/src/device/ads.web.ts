import type { AdNetwork } from './types';

/** The web app asks no other host for anything. */
export const adNetwork = (): AdNetwork | null => null;
