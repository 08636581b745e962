import { houseOf, inTurn, PLANETS, type HoroscopeParts } from '@ruya/core';
import type { SkyEvent } from '../sky/events';
import type { PeriodSky } from '../sky/period-sky';
import type { Position } from '../sky/positions';
import type { Draft, Passage, Topic } from './draft';
import { eventName, eventSentence } from './event-words';
import { weekTurn } from './turns';
import type { Viewpoint } from './viewpoint';

const TURNING_DAYS = 3;
const WEIGHTIEST_FIRST: SkyEvent['kind'][] = [
  'solar_eclipse',
  'lunar_eclipse',
  'new',
  'full',
  'retrograde',
  'direct',
  'ingress',
  'return',
  'first_quarter',
  'last_quarter',
  'visit',
];

/** The weightiest events on days of their own. Of equals, one in her 1st, 4th, 7th or 10th house goes first. */
function turningDays(view: Viewpoint, events: SkyEvent[]): HoroscopeParts['turningDays'] {
  const rank = ({ kind, sign }: SkyEvent): number =>
    WEIGHTIEST_FIRST.indexOf(kind) * 3 + ((houseOf(sign, view.sign) - 1) % 3);
  return events
    .toSorted((a, b) => rank(a) - rank(b))
    .filter((event, index, ranked) => ranked.findIndex(({ date }) => date === event.date) === index)
    .slice(0, TURNING_DAYS)
    .sort((a, b) => a.date.localeCompare(b.date))
    .map((event) => ({
      date: event.date,
      event: eventName(view, event),
      note: eventSentence(view, event, 'week'),
    }));
}

/** The Sun's house sets the week's theme; Venus speaks of love, Mercury of work and Mars of well-being. */
export function weeklyDraft(view: Viewpoint, { start, planets, events }: PeriodSky): Draft {
  const { weekly, weeklyRetrograde } = view.almanac.sky;
  const due = <T>(pool: T[], offset = 0): T => view.pick(pool, weekTurn(start) + offset);
  const positionOf = (planet: keyof typeof weekly): Position => inTurn(planets, PLANETS.indexOf(planet));

  // The offsets keep the four opening sentences from sharing one shape.
  function passage(
    topic: Exclude<Topic, 'general'>,
    planet: keyof typeof weeklyRetrograde,
    offset: number,
  ): Passage {
    const position = positionOf(planet);
    const opening = due((position.retrograde ? weeklyRetrograde : weekly)[planet], offset);
    return {
      before: [view.say(opening, position)],
      body: due(view.house(position.sign).weekly[topic]),
      after: [],
    };
  }

  const sun = positionOf('sun');
  const [title, body] = due(view.house(sun.sign).weekly.general);
  return {
    title,
    general: { before: [view.say(due(weekly.sun), sun)], body, after: [] },
    love: passage('love', 'venus', 1),
    work: passage('work', 'mercury', 2),
    wellbeing: passage('wellbeing', 'mars', 3),
    turningDays: turningDays(view, events),
  };
}
