import { expo } from '../../app.json';
import type { PhoneApp } from './types';

const { userAgent, maxTouchPoints } = navigator;
/** An iPad's browser says that it is a Mac's. */
const isPhone = /Android|iPhone|iPad/.test(userAgent) || (/Macintosh/.test(userAgent) && maxTouchPoints > 1);

export const phoneApp: PhoneApp | null = isPhone
  ? { open: (path) => location.assign(`${expo.scheme}://${path}`) }
  : null;
