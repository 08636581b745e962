import { match } from 'ts-pattern';
import type { MoonEventKind, PlanetEventKind, SkyEvent } from '../sky/events';
import { lunationNumber, stayNumber } from './turns';
import type { Viewpoint } from './viewpoint';

const ANGLES: Record<MoonEventKind, number> = {
  new: 0,
  solar_eclipse: 0,
  first_quarter: 90,
  full: 180,
  lunar_eclipse: 180,
  last_quarter: 270,
};

export const eventName = (view: Viewpoint, event: SkyEvent): string =>
  view.say(view.almanac.events.names[event.kind], event);

/** What an event means for her, in that day's text or among the week's turning days. */
export function eventSentence(view: Viewpoint, event: SkyEvent, use: 'day' | 'week'): string {
  const { moon, planets } = view.almanac.events;
  if (event.planet) {
    const sentences: Partial<Record<PlanetEventKind, Record<typeof use, string>>> = planets[event.planet];
    return view.say(sentences[event.kind]?.[use] ?? '', event);
  }
  const { kind, date, sign } = event;
  const house = view.house(sign);
  if (kind === 'visit') return view.pick(house.visit, stayNumber(date, sign));
  const pools = match(kind)
    .with('new', () => ({ ...moon.new, day: house.newMoon }))
    .with('full', () => ({ ...moon.full, day: house.fullMoon }))
    .otherwise((other) => moon[other]);
  return view.say(view.pick(pools[use], lunationNumber(date, ANGLES[kind])), event);
}
