import { city, garden, meadow, road } from './country';
import { cave, hall, room } from './interiors';
import { lake, sea, underwater } from './waters';
import { desert, forest, mountains, sky } from './wilds';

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
