import { cave } from './cave';
import { city } from './city';
import { meadow, road } from './country';
import { desert } from './desert';
import { garden } from './garden';
import { hall } from './hall';
import { room } from './room';
import { sky } from './sky';
import { underwater } from './underwater';
import { lake, sea } from './waters';
import { forest, mountains } from './wilds';

export const SETTINGS = {
  sea,
  lake,
  underwater,
  forest,
  mountains,
  desert,
  sky,
  meadow,
  road,
  garden,
  city,
  room,
  hall,
  cave,
};

export type SettingName = keyof typeof SETTINGS;
export const SETTING_NAMES = Object.keys(SETTINGS) as SettingName[];
