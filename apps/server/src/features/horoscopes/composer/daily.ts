import type { MoonPhase, Planet } from '@ruya/core';
import type { PeriodSky } from '../sky/period-sky';
import type { Draft, Passage, Topic } from './draft';
import { eventSentence } from './event-words';
import { dayTurn, phaseTurn } from './turns';
import type { Viewpoint } from './viewpoint';

const TOPIC_OF: Partial<Record<Planet, Topic>> = { venus: 'love', mercury: 'work', mars: 'wellbeing' };

/** The Moon's house sets the day's theme; its phase and the day's events add a sentence each. */
export function dailyDraft(view: Viewpoint, { start, moon, events }: PeriodSky): Draft {
  const { daily } = view.house(moon.sign);
  const due = <T>(pool: T[], shuffle: number): T => view.pick(pool, dayTurn(start, moon.sign, shuffle));
  const news = (topic: Topic): string[] =>
    events
      .filter(({ kind, planet }) => kind !== 'visit' && ((planet && TOPIC_OF[planet]) ?? 'general') === topic)
      .map((event) => eventSentence(view, event, 'day'));
  const passage = (topic: Exclude<Topic, 'general'>, shuffle: number): Passage => ({
    before: [],
    body: due(daily[topic], shuffle),
    after: news(topic),
  });

  // New, full and the quarters have no pool here: they are among the events.
  const phases: Partial<Record<MoonPhase, string[]>> = view.almanac.sky.phases;
  const phasePool = phases[moon.phase];
  const phase = phasePool ? [view.say(view.pick(phasePool, phaseTurn(start, moon.angle)), moon)] : [];
  const [title, body] = due(daily.general, 0);
  return {
    title,
    general: {
      before: [view.say(due(view.almanac.sky.moon, 1), moon)],
      body,
      after: [...phase, ...news('general')],
    },
    love: passage('love', 1),
    work: passage('work', 2),
    wellbeing: passage('wellbeing', 1),
    turningDays: [],
  };
}
