import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ContentFolder } from '@ruya/content';
import { compatibilitySchema, lowerCase, SIGNS, ZODIAC } from '@ruya/core';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../testing/test-server';
import { scoreOf } from './pairing';
import { prepareCompatibility } from './rows';

const folder = new ContentFolder();
const rows = prepareCompatibility(folder);
const all = Object.values(rows).flatMap((row) => Object.values(row));

test('the score and the notes are the same in both directions, and the love text is not', () => {
  expect(all).toHaveLength(144);
  for (const { signA, signB, score, elementNote, planetNote, modalityNote, loveText } of all) {
    expect(rows[signB][signA]).toMatchObject({ score, elementNote, planetNote, modalityNote });
    expect(rows[signB][signA].loveText === loveText).toBe(signA === signB);
  }
});

test('a score lies between its weakest and strongest factor, and each factor raises it', () => {
  const points = fc.record({ points: fc.integer({ min: 0, max: 90 }) });
  const names = ['element', 'planet', 'modality', 'aspect'] as const;
  const factors = fc.record({ element: points, planet: points, modality: points, aspect: points });
  fc.assert(
    fc.property(factors, fc.constantFrom(...names), (given, name) => {
      const each = names.map((one) => given[one].points);
      expect(scoreOf(given)).toBeGreaterThanOrEqual(Math.min(...each));
      expect(scoreOf(given)).toBeLessThanOrEqual(Math.max(...each));
      expect(scoreOf({ ...given, [name]: { points: given[name].points + 10 } })).toBeGreaterThan(
        scoreOf(given),
      );
    }),
    { seed: 144 },
  );
});

test('scores are spread as tradition has it: every sign’s trines are above its squares', () => {
  expect(new Set(all.map(({ score }) => score)).size).toBeGreaterThan(25);
  for (const [index, sign] of SIGNS.entries()) {
    const apart = (...steps: number[]) => steps.map((step) => rows[sign][SIGNS[(index + step) % 12]!].score);
    expect(Math.min(...apart(4, 8))).toBeGreaterThanOrEqual(80);
    expect(Math.max(...apart(3, 9))).toBeLessThan(65);
  }
});

test('a love text names no sign but the other one, and shares no six words with another text', () => {
  const owners = new Map<string, string>();
  for (const { signA, signB, loveText } of all) {
    const named = SIGNS.filter((sign) => new RegExp(`${ZODIAC[sign].name}(?!\\p{L})`, 'u').test(loveText));
    if (signA !== signB) expect(named, `${signA} and ${signB}`).toEqual([signB]);
    const words = lowerCase(loveText).match(/\p{L}+/gu)!;
    for (let at = 0; at + 6 <= words.length; at++) {
      const run = words.slice(at, at + 6).join(' ');
      expect(owners.get(run), run).toBeUndefined();
      owners.set(run, signA);
    }
  }
});

test.each([
  ['love/leo.yaml', /^virgo:\n.*\n.*\n/m, '', /leo\.yaml:\d+: virgo: /],
  ['love/leo.yaml', /text: .*/, 'text: Çok kısa bir metin.', /leo\.yaml:4: text: must have 50 to 80 words/],
  ['love/leo.yaml', 'text: ', 'text: Onunla evleneceksin. ', /leo\.yaml:4: text: foretells/],
  [
    'love/leo.yaml',
    /headline: .*/,
    'headline: Taş üstüne taş',
    /leo\.yaml:3: .* is also in taurus and capricorn/,
  ],
  ['notes.yaml', 'fire-air:', 'air-fire:', /notes\.yaml:\d+: fire-air: /],
  ['notes.yaml', 'points: 88', 'points: 188', /notes\.yaml:\d+: points: /],
])('the content check names file, line and cause: %s, %s', (file, from, to, problem) => {
  const dir = mkdtempSync(join(tmpdir(), 'ruya-compatibility-'));
  onTestFinished(() => rmSync(dir, { recursive: true }));
  cpSync(join(folder.dir, 'compatibility'), join(dir, 'compatibility'), { recursive: true });
  const path = join(dir, 'compatibility', file);
  writeFileSync(path, readFileSync(path, 'utf8').replace(from, to));
  expect(() => prepareCompatibility(new ContentFolder(dir))).toThrow(problem);
});

test('the route gives a pair from the first sign’s side, and names a sign that it doesn’t know', async () => {
  const app = await startTestServer();
  onTestFinished(() => app.close());
  const user = await app.guest.signUp();
  const pair = compatibilitySchema.parse((await user.get('/compatibility/libra/aries')).body);
  expect(pair).toMatchObject({
    signA: 'libra',
    signB: 'aries',
    loveText: expect.stringContaining('Koç'),
    factors: {
      element: { title: 'Hava ve Ateş' },
      planet: { title: 'Venüs ve Mars' },
      modality: { title: 'Öncü ve Öncü' },
      aspect: { title: 'Karşıt açı' },
    },
  });
  expect(await user.get('/compatibility/libra/dragon')).toMatchObject({
    status: 400,
    body: { message: 'İkinci burç: Geçerli bir burç seç' },
  });
}, 60_000);
