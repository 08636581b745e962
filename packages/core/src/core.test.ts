import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays, formatDate, mondayOf, monthBounds, turkeyDay, turkeyInstant, weekdayOf } from './calendar';
import { inTurn } from './in-turn';
import { capitalize, cleanText, fold, lowerCase, textLength, upperCase } from './text';
import { signOf, SIGNS } from './zodiac';

const days = fc.integer({ min: 0, max: 50_000 }).map((count) => addDays('1950-01-01', count));
const turkish = fc.string({ unit: fc.constantFrom(...'abcçgğıioösşuüâ \n') });

describe('the zodiac', () => {
  it.each([
    ['02-18', 'aquarius'],
    ['02-19', 'pisces'],
    ['02-29', 'pisces'],
    ['03-21', 'aries'],
    ['12-21', 'sagittarius'],
    ['12-22', 'capricorn'],
    ['01-19', 'capricorn'],
    ['01-20', 'aquarius'],
  ])('puts %s in %s', (day, sign) => expect(signOf(`1996-${day}`)).toBe(sign));

  it('stays in a sign or moves to the next from one day to another', () => {
    const step = (day) => (SIGNS.indexOf(signOf(addDays(day, 1))) - SIGNS.indexOf(signOf(day)) + 12) % 12;
    fc.assert(
      fc.property(days, (day) => step(day) <= 1),
      { numRuns: 1000 },
    );
  });
});

describe('the calendar', () => {
  it('turns the day at midnight in Türkiye, not in UTC', () => {
    expect(turkeyDay(new Date('2027-01-31T20:59:59Z'))).toBe('2027-01-31');
    expect(turkeyDay(new Date('2027-01-31T21:00:00Z'))).toBe('2027-02-01');
    fc.assert(
      fc.property(
        days,
        fc.constantFrom('00:00', '02:59', '23:59'),
        (day, time) => turkeyDay(turkeyInstant(day, time)) === day,
      ),
    );
  });

  it('finds the week and the month of any day', () => {
    expect(mondayOf('2027-01-10')).toBe('2027-01-04');
    fc.assert(
      fc.property(days, (day) => {
        const { first, next } = monthBounds(day.slice(0, 7));
        expect(weekdayOf(mondayOf(day))).toBe(0);
        expect(addDays(next, -1).slice(0, 7)).toBe(first.slice(0, 7));
      }),
    );
  });

  it('writes dates in Turkish', () => expect(formatDate('2027-02-01')).toBe('1 Şubat 2027'));
});

describe('Turkish text', () => {
  it('keeps the two i’s apart', () => {
    expect([upperCase('tarih balık'), lowerCase('IŞIK İZ'), capitalize('ikizler')]).toEqual([
      'TARİH BALIK',
      'ışık iz',
      'İkizler',
    ]);
  });

  it('folds and counts alike whatever the case, composition or line ends', () => {
    expect(fold("İstanbul'da IŞIK")).toBe("istanbul'da isik");
    expect(textLength(' ğ🌙\r\nx ')).toBe(4);
    fc.assert(
      fc.property(turkish, (text) => {
        expect(fold(upperCase(text).normalize('NFD'))).toBe(fold(text));
        expect(cleanText(text.normalize('NFD').replaceAll('\n', '\r\n'))).toBe(text.trim());
      }),
    );
  });
});

it('takes a pool’s items in turn, and refuses an empty pool', () => {
  expect([-1, 0, 1, 2, 3].map((turn) => inTurn(['a', 'b', 'c'], turn))).toEqual(['c', 'a', 'b', 'c', 'a']);
  expect(() => inTurn([], 0)).toThrow(RangeError);
});
