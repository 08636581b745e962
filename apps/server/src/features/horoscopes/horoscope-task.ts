import {
  houseOf,
  MOON_PHASE_NAMES,
  PLANET_NAMES,
  SIGN_LOCATIVES,
  SIGNS,
  ZODIAC,
  type HoroscopeParts,
  type HoroscopeSky,
  type Sign,
} from '@ruya/core';
import type { Section, TextTask } from '../../services/text-model';
import type { Almanac } from './composer/almanac';
import { dailyDraft } from './composer/daily';
import { partsOf, type Topic } from './composer/draft';
import { eventName } from './composer/event-words';
import { Viewpoint } from './composer/viewpoint';
import { weeklyDraft } from './composer/weekly';
import type { PeriodSky } from './sky/period-sky';

const INSTRUCTIONS =
  'Bir burcun günlük ya da haftalık yorumunu yazıyorsun. Verilen temaya ve gökyüzüne dayan. Gezegenlerin yerini yeniden sayma; okura ne söylediklerini, gündelik hayattan somut örneklerle anlat. Okurun bir ilişkisi ya da işi olduğunu varsayma.';

const SECTIONS: Record<Topic, Section> = {
  general: { about: 'Temanın bu dönemde ona ne düşündürebileceği.', words: 24 },
  love: { about: 'Aşk ve yakın ilişkiler için bir davet.', words: 16 },
  work: { about: 'İşi ve uğraşları için küçük bir öneri.', words: 16 },
  wellbeing: { about: 'Dinlenmesi ve kendine bakması için sade bir öneri.', words: 14 },
};

const PERIOD_NAMES = { daily: 'bugün', weekly: 'bu hafta' };

export interface Written {
  parts: HoroscopeParts;
  sky: HoroscopeSky;
}

function skyFor(view: Viewpoint, { moon, planets, events }: PeriodSky): HoroscopeSky {
  const place = (sign: Sign): { house: number; area: string } => ({
    house: houseOf(sign, view.sign),
    area: view.house(sign).area,
  });
  return {
    moon: { ...moon, ...place(moon.sign) },
    planets: planets.map((position) => ({ ...position, ...place(position.sign) })),
    events: events
      .filter(({ kind }) => kind !== 'visit')
      .map((event) => ({ date: event.date, event: eventName(view, event) })),
  };
}

/** A model writes the readings. The title, the turning days and every statement of the sky stay the composer's. */
export function horoscopeTask(almanac: Almanac, sign: Sign, periodSky: PeriodSky): TextTask<Written, Topic> {
  const view = new Viewpoint(almanac, sign);
  const draft = (periodSky.period === 'daily' ? dailyDraft : weeklyDraft)(view, periodSky);
  const sky = skyFor(view, periodSky);
  const { moon, planets, events } = sky;
  const emptySigns = SIGNS.filter((each) => ![moon, ...planets].some((place) => place.sign === each));
  return {
    compose: () => ({ sky, parts: partsOf(draft) }),
    instructions: INSTRUCTIONS,
    sections: SECTIONS,
    facts: {
      burç: ZODIAC[sign].name,
      dönem: PERIOD_NAMES[periodSky.period],
      tema: draft.title,
      Ay: `${MOON_PHASE_NAMES[moon.phase]}, ${SIGN_LOCATIVES[moon.sign]}: ${moon.area}`,
      ...Object.fromEntries(
        planets.map(({ planet, retrograde, ...place }) => [
          PLANET_NAMES[planet],
          `${SIGN_LOCATIVES[place.sign]}${retrograde ? ', geri harekette' : ''}: ${place.area}`,
        ]),
      ),
      olaylar: events.map(({ event }) => event),
    },
    fault: (_, passage) =>
      emptySigns.some((each) => passage.replaceAll("'", '’').includes(SIGN_LOCATIVES[each]))
        ? 'wrong_sky'
        : null,
    accept: (passages) => ({ sky, parts: partsOf(draft, passages) }),
  };
}
