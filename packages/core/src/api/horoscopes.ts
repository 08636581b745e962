import * as z from 'zod';
import { mondayOf, type PlainDate } from '../calendar';
import { MOON_PHASES } from '../moon';
import { SIGNS, type Sign } from '../zodiac';
import { instantSchema, plainDateSchema, signSchema, writerSchema } from './fields';

export const PERIODS = ['daily', 'weekly'] as const;
export type Period = (typeof PERIODS)[number];

export const PERIOD_DAYS: Record<Period, number> = { daily: 1, weekly: 7 };

export const periodStartOf = (period: Period, day: PlainDate): PlainDate =>
  period === 'daily' ? day : mondayOf(day);

export const PLANETS = ['sun', 'mercury', 'venus', 'mars', 'jupiter', 'saturn'] as const;
export type Planet = (typeof PLANETS)[number];

export const PLANET_NAMES: Record<Planet, string> = {
  sun: 'Güneş',
  mercury: 'Merkür',
  venus: 'Venüs',
  mars: 'Mars',
  jupiter: 'Jüpiter',
  saturn: 'Satürn',
};

/** The whole-sign house, 1 to 12, that `place` is for someone of `sign`. */
export const houseOf = (place: Sign, sign: Sign): number =>
  ((SIGNS.indexOf(place) - SIGNS.indexOf(sign) + 12) % 12) + 1;

/** `area` is what the house stands for, in Turkish. */
const placeSchema = z.object({ sign: signSchema, house: z.int(), area: z.string() });

const partsSchema = z.object({
  title: z.string(),
  general: z.string(),
  love: z.string(),
  work: z.string(),
  wellbeing: z.string(),
  /** Empty in a daily horoscope. */
  turningDays: z.array(z.object({ date: plainDateSchema, event: z.string(), note: z.string() })),
});

/** A week's sky is that of its Thursday. */
const skySchema = z.object({
  moon: placeSchema.extend({ phase: z.enum(MOON_PHASES), angle: z.number() }),
  planets: z.array(placeSchema.extend({ planet: z.enum(PLANETS), retrograde: z.boolean() })),
  events: z.array(z.object({ date: plainDateSchema, event: z.string() })),
});

export const horoscopeParamsSchema = z.object({
  sign: signSchema,
  period: z.enum(PERIODS, 'Günlük (daily) ya da haftalık (weekly) olmalı'),
});

export const horoscopeSchema = z.object({
  ...horoscopeParamsSchema.shape,
  periodStart: plainDateSchema,
  /** The parts as one plain text. */
  text: z.string(),
  parts: partsSchema,
  sky: skySchema,
  writer: writerSchema,
  generatedAt: instantSchema,
});

export type Horoscope = z.infer<typeof horoscopeSchema>;
export type HoroscopeParts = Horoscope['parts'];
export type HoroscopeSky = Horoscope['sky'];

export const HOROSCOPE_TOPICS = { love: 'Aşk', work: 'İş', wellbeing: 'İyi oluş' } as const;
