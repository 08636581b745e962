import {
  addDays,
  HOUR_MS,
  moonOn,
  PLANETS,
  signAt,
  turkeyInstant,
  type MoonDay,
  type PlainDate,
  type Planet,
  type Sign,
} from '@ruya/core';
import { Body, Ecliptic, EclipticGeoMoon, GeoVector } from 'astronomy-engine';

const BODIES: Record<Planet, Body> = {
  sun: Body.Sun,
  mercury: Body.Mercury,
  venus: Body.Venus,
  mars: Body.Mars,
  jupiter: Body.Jupiter,
  saturn: Body.Saturn,
};

export interface Position {
  planet: Planet;
  sign: Sign;
  retrograde: boolean;
}

/** Tropical, as seen from the Earth. */
const longitudeOf = (planet: Planet, instant: Date): number =>
  Ecliptic(GeoVector(BODIES[planet], instant, true)).elon;

export const moonLongitude = (instant: Date): number => EclipticGeoMoon(instant).lon;

export function preciseMoonOn(date: PlainDate): MoonDay {
  return moonOn(date, (instant) => ({ sun: longitudeOf('sun', instant), moon: moonLongitude(instant) }));
}

/** At the day's end, so that a planet is already in the sign that it enters that day. */
export function planetsOn(date: PlainDate): Position[] {
  const end = turkeyInstant(addDays(date, 1)).getTime();
  return PLANETS.map((planet) => {
    const at = (hours: number): number => longitudeOf(planet, new Date(end + hours * HOUR_MS));
    const retrograde = (at(1) - at(-1) + 360) % 360 > 180;
    return { planet, sign: signAt(at(0)), retrograde };
  });
}
