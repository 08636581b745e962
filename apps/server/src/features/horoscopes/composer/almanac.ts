import { gather, type ContentFolder } from '@ruya/content';
import { SIGNS } from '@ruya/core';
import { proseSchema, slotsOf } from '@ruya/interpreter';
import * as z from 'zod';
import { MOON_EVENTS } from '../sky/events';

const SLOTS = ['sign', 'temper', 'area', 'planet'];
const sentence = proseSchema.refine(
  (text) => slotsOf(text).every((slot) => SLOTS.includes(slot)),
  `may hold only the slots ${SLOTS.join(', ')}`,
);

/** `turns.ts` keeps a sentence from coming back within 30 days only if its pool has this many. */
const pool = (fewest: number): z.ZodArray<typeof sentence> => z.array(sentence).min(fewest);
const pair = pool(2);

/** `general` maps each title to its text. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- zod infers the type
const topics = (fewest: number) =>
  z.strictObject({
    general: z
      .record(proseSchema, sentence)
      .transform((texts) => Object.entries(texts))
      .refine((entries) => entries.length >= fewest, `needs at least ${fewest} texts`),
    love: pool(fewest),
    work: pool(fewest),
    wellbeing: pool(fewest),
  });

const houseSchema = z.strictObject({
  area: proseSchema,
  daily: topics(6),
  weekly: topics(5),
  newMoon: pair,
  fullMoon: pair,
  visit: pair,
});

const skySchema = z.strictObject({
  tempers: z.record(z.enum(SIGNS), proseSchema),
  moon: pool(6),
  phases: z.record(
    z.enum(['waxing_crescent', 'waxing_gibbous', 'waning_gibbous', 'waning_crescent']),
    pool(10).max(10),
  ),
  weekly: z.record(z.enum(['sun', 'venus', 'mercury', 'mars']), pool(5)),
  weeklyRetrograde: z.record(z.enum(['venus', 'mercury', 'mars']), pool(5)),
});

const lunation = z.strictObject({ week: pair });
const moonEvent = lunation.extend({ day: pair });
const planetEvent = z.strictObject({ day: sentence, week: sentence });
const wanderer = z.record(z.enum(['ingress', 'return', 'retrograde', 'direct']), planetEvent);

const eventsSchema = z.strictObject({
  names: z.record(z.enum([...MOON_EVENTS, 'visit', ...wanderer.keyType.options]), sentence),
  moon: z.strictObject({
    new: lunation,
    full: lunation,
    first_quarter: moonEvent,
    last_quarter: moonEvent,
    solar_eclipse: moonEvent,
    lunar_eclipse: moonEvent,
  }),
  planets: z.strictObject({
    sun: z.strictObject({ ingress: planetEvent }),
    mercury: wanderer,
    venus: wanderer,
    mars: wanderer,
    jupiter: wanderer,
    saturn: wanderer,
  }),
});

export type House = z.infer<typeof houseSchema>;

/** All the words of the horoscopes. */
export interface Almanac {
  houses: House[];
  sky: z.infer<typeof skySchema>;
  events: z.infer<typeof eventsSchema>;
}

export function loadAlmanac(content: ContentFolder): Almanac {
  const readHouse = (index: number): House =>
    content.read(`horoscopes/houses/${String(index + 1).padStart(2, '0')}.yaml`, houseSchema);
  return {
    houses: gather(SIGNS.map((_, index) => () => readHouse(index))),
    sky: content.read('horoscopes/sky.yaml', skySchema),
    events: content.read('horoscopes/events.yaml', eventsSchema),
  };
}
