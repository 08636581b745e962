import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ContentFolder, projectPath } from '@ruya/content';
import { lowerCase, MOODS, SIGNS, ZODIAC } from '@ruya/core';
import { sentencesOf } from '@ruya/interpreter';
import { expect, onTestFinished, test } from 'vitest';
import { composeMood } from './compose-mood';
import { loadMoodContent, TURNS } from './mood-content';

const content = loadMoodContent(new ContentFolder());
const pairs = MOODS.flatMap((mood) => SIGNS.map((sign) => [mood, sign] as const));
const weekOf = (mood, sign) =>
  Array.from({ length: TURNS }, (_, turn) => composeMood(content, mood, sign, turn));
const sentencesIn = ({ interpretation, affirmation }) =>
  [...interpretation.split('\n\n'), affirmation].flatMap(sentencesOf);
const repeated = (items) => items.filter((item, at) => items.indexOf(item) !== at);

test('the 96 pairs share no sentence', () => {
  expect(pairs).toHaveLength(96);
  expect(repeated(pairs.flatMap(([mood, sign]) => sentencesIn(weekOf(mood, sign)[0].composed)))).toEqual([]);
});

test('a sign has another crystal for each mood', () => {
  for (const sign of SIGNS) expect(repeated(MOODS.map((mood) => weekOf(mood, sign)[0].crystal))).toEqual([]);
});

test('a week of any pair repeats no sentence and no crystal', () => {
  for (const [mood, sign] of pairs) {
    const week = weekOf(mood, sign);
    expect(repeated(week.flatMap(({ composed, crystal }) => [...sentencesIn(composed), crystal]))).toEqual(
      [],
    );
  }
});

test('a reading names no sign but hers, and the pair’s own does name hers', () => {
  const named = (text) =>
    SIGNS.filter((sign) => new RegExp(`${ZODIAC[sign].name}(?!\\p{L})`, 'u').test(text));
  for (const [mood, sign] of pairs) {
    const [own, ...later] = weekOf(mood, sign).map(({ composed }) => named(composed.interpretation));
    expect(own).toEqual([sign]);
    expect(later.flat().filter((other) => other !== sign)).toEqual([]);
  }
});

test('no crystal is said to heal, protect or bring anything', () => {
  for (const { meaning } of Object.values(content.crystals))
    expect(lowerCase(meaning)).not.toMatch(/şifa|iyi gel|iyileş|korur|getirir|giderir|enerji/);
});

test.each([
  ['yakut', /sad\.yaml:\d+.*unknown crystal "yakut"/],
  ['rhodonite', /sad\.yaml:\d+.*the crystal of aries too/],
])('the crystal %s is refused with its file and line', (crystal, message) => {
  const dir = mkdtempSync(join(tmpdir(), 'ruya-content-'));
  onTestFinished(() => rmSync(dir, { recursive: true }));
  cpSync(projectPath('content/moods'), join(dir, 'moods'), { recursive: true });
  const file = join(dir, 'moods/sad.yaml');
  writeFileSync(file, readFileSync(file, 'utf8').replace('crystal: pearl', `crystal: ${crystal}`));
  expect(() => loadMoodContent(new ContentFolder(dir))).toThrow(message);
});
