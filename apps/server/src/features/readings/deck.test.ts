import { cpSync, mkdtempSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ContentFolder } from '@ruya/content';
import { addDays, seededRandom, SIGNS, SPREADS, ZODIAC } from '@ruya/core';
import { wordingFault } from '@ruya/interpreter';
import fc from 'fast-check';
import { describe, expect, onTestFinished, test } from 'vitest';
import { loadCardContent } from './card-content';
import { composeReading } from './compose-reading';
import { chanceFor, drawCards } from './draw';
import { faceFile } from './face-routes';

const folder = new ContentFolder();
const content = loadCardContent(folder);
const { deck } = content;

/** With 77 degrees of freedom, chance alone passes 122 once in a thousand runs. */
function expectUniform(ids: number[]) {
  const even = ids.length / deck.length;
  const counts = deck.map((card) => ids.filter((id) => id === card.id).length);
  expect(counts.reduce((sum, count) => sum + (count - even) ** 2 / even, 0)).toBeLessThan(122);
}

function loadEdited(file: string, edit: (text: string) => string) {
  const dir = mkdtempSync(join(tmpdir(), 'ruya-cards-'));
  onTestFinished(() => rmSync(dir, { recursive: true }));
  cpSync(join(folder.dir, 'cards'), join(dir, 'cards'), { recursive: true });
  writeFileSync(join(dir, 'cards', file), edit(readFileSync(join(dir, 'cards', file), 'utf8')));
  return loadCardContent(new ContentFolder(dir));
}

describe('the deck', () => {
  test('no two cards share a name or a text', () => {
    const texts = deck.flatMap((card) => [
      card.name,
      card.essence,
      card.upright,
      card.love,
      card.energy,
      card.question,
    ]);
    expect(deck.length).toBeGreaterThanOrEqual(78);
    expect(new Set(texts).size).toBe(texts.length);
  });

  test('the 78 cards have faces of their own, each a small file', () => {
    const files = Array.from({ length: 78 }, (_, id) => faceFile(folder, id));
    expect(new Set(files.map((file) => readFileSync(file, 'base64'))).size).toBe(78);
    expect(Math.max(...files.map((file) => statSync(file).size))).toBeLessThan(40_000);
  });

  test.each([
    ['deck/cups.yaml', 'id: 36', 'id: 22', /wands\.yaml:3: duplicate id 22: "Kupa Ası"/],
    ['deck/major.yaml', /love: .*/, 'love: Yakında evleneceksin.', /major\.yaml:8: love: foretells/],
    ['signs.yaml', '<card> kartı', '<kart> kartı', /signs\.yaml:3: major: has an unknown <slot>/],
  ])('a fault in %s is named with its line', (file, from, to, message) => {
    expect(() => loadEdited(file, (text) => text.replace(from, to))).toThrow(message);
  });

  test('a file saved on Windows loads the same', () => {
    expect(loadEdited('deck/major.yaml', (text) => `\uFEFF${text.replaceAll('\n', '\r\n')}`)).toEqual(
      content,
    );
  });
});

describe('drawing', () => {
  test('10,000 spreads hold no card twice, and every position is uniform', () => {
    const random = seededRandom('spreads');
    const spreads = Array.from({ length: 10_000 }, () =>
      drawCards(content, 'three', random).map(({ card }) => card.id),
    );
    expect(spreads.filter((ids) => new Set(ids).size !== 3)).toEqual([]);
    for (const place of [0, 1, 2]) expectUniform(spreads.map((ids) => ids[place]));
  });

  test('the daily card is fixed by user and day, and is uniform over both', () => {
    const daily = (user: string, day: string) =>
      drawCards(content, 'daily', chanceFor('daily', user, day))[0].card.id;
    const days = Array.from({ length: 4000 }, (_, i) => addDays('2027-01-01', i));
    const hers = days.map((day) => daily('deniz', day));
    expect(days.map((day) => daily('deniz', day))).toEqual(hers);
    expectUniform(hers);
    expectUniform(days.map((_, i) => daily(`user-${i}`, '2027-01-01')));
  });

  test('a text names every card and her sign, leaves no slot and foretells nothing', () => {
    fc.assert(
      fc.property(fc.constantFrom(...SPREADS), fc.constantFrom(...SIGNS), fc.nat(), (spread, sign, seed) => {
        const { cards, composed } = composeReading(content, spread, sign, seededRandom(String(seed)));
        for (const word of [ZODIAC[sign].name, ...cards.map(({ name }) => name)])
          expect(composed).toContain(word);
        expect(composed).not.toMatch(/[<>]| {2}| [,.;:]/);
        expect(wordingFault(composed)).toBeNull();
      }),
      { numRuns: 2000 },
    );
  });
});
