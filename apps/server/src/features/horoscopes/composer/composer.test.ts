import { ContentFolder } from '@ruya/content';
import {
  addDays,
  dayNumber,
  SIGN_LOCATIVES,
  SIGNS,
  weekdayOf,
  ZODIAC,
  type HoroscopeParts,
} from '@ruya/core';
import { sentencesOf, wordingFault } from '@ruya/interpreter';
import { expect, test } from 'vitest';
import { horoscopeTask } from '../horoscope-task';
import { skyOf } from '../sky/period-sky';
import { loadAlmanac } from './almanac';

const almanac = loadAlmanac(new ContentFolder());

/** Two years, with the twelve signs' texts of each day and of each Monday's week. */
const issues = Array.from({ length: 730 }, (_, index) => addDays('2027-01-01', index)).flatMap((date) =>
  (weekdayOf(date) === 0 ? (['daily', 'weekly'] as const) : (['daily'] as const)).map((period) => {
    const sky = skyOf(period, date);
    return { date, sky, texts: SIGNS.map((sign) => horoscopeTask(almanac, sign, sky).compose().parts) };
  }),
);

const sentences = ({ title, general, love, work, wellbeing, turningDays }: HoroscopeParts) =>
  [title, general, love, work, wellbeing, ...turningDays.map(({ note }) => note)].flatMap(sentencesOf);

test('no two signs share a text, or any part of one, on one day', () => {
  for (const { texts } of issues)
    for (const part of ['title', 'general', 'love', 'work', 'wellbeing'] as const)
      expect(new Set(texts.map((text) => text[part])).size).toBe(12);
});

test('no sign meets a sentence twice in 30 days, daily and weekly together', () => {
  const repeats = SIGNS.flatMap((sign, index) => {
    const lastRead = new Map<string, number>();
    return issues.flatMap(({ date, texts }) =>
      sentences(texts[index]!).flatMap((sentence) => {
        const gap = dayNumber(date) - (lastRead.get(sentence) ?? -Infinity);
        lastRead.set(sentence, dayNumber(date));
        return gap <= 30 ? [`${sign} ${date}, after ${gap} days: ${sentence}`] : [];
      }),
    );
  });
  expect(repeats.slice(0, 20)).toEqual([]);
});

test('every sentence is whole, and none foretells', () => {
  const all = new Set(issues.flatMap(({ texts }) => texts.flatMap(sentences)));
  expect([...all].filter((text) => wordingFault(text) || /[<>+']| {2}|^\p{Ll}/u.test(text))).toEqual([]);
});

test('a day opens with the Moon’s sign, and a week names two or three of its days', () => {
  for (const { date, sky, texts } of issues) {
    for (const { general, turningDays } of texts) {
      if (sky.period === 'daily') expect(sentencesOf(general)[0]).toContain(ZODIAC[sky.moon.sign].name);
      else
        expect(
          turningDays.filter((day) => day.date >= date && day.date < addDays(date, 7) && day.note),
        ).toSatisfy(({ length }) => length === 2 || length === 3);
    }
  }
});

test('a model’s passage may not put anything in an empty sign', () => {
  const { fault } = horoscopeTask(almanac, 'leo', skyOf('daily', '2027-02-06'));
  expect(fault?.('love', "Venüs İkizler'de olduğu için konuşkansın.")).toBe('wrong_sky');
  expect(fault?.('love', `Ay ${SIGN_LOCATIVES.aquarius} ilerlerken dinlemeyi dene.`)).toBeNull();
});
