import type { PhoneApp } from './types';

/** This is the app already. */
export const phoneApp: PhoneApp | null = null;
