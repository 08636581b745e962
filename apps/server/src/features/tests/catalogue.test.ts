import { cpSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ContentFolder, projectPath } from '@ruya/content';
import { fold, seededRandom } from '@ruya/core';
import { afterAll, describe, expect, test } from 'vitest';
import { loadCatalogue } from './catalogue';
import { SAMPLE_TEST } from '../../testing/sample-test';
import { ranking, scoresOf } from './scoring';

describe('the tests that ship', () => {
  const { tests } = loadCatalogue(new ContentFolder());

  test('are at least 36, with card, moon phase and crystal, each of 6 questions and 4 outcomes or more', () => {
    expect(tests.length).toBeGreaterThanOrEqual(36);
    expect(tests.map(({ id }) => id)).toEqual(expect.arrayContaining(['kart', 'ay-evresi', 'kristal']));
    expect(tests.filter(({ questions, outcomes }) => questions.length < 6 || outcomes.length < 4)).toEqual(
      [],
    );
  });

  test('repeat no question, option or outcome text', () => {
    const texts = tests
      .flatMap(({ questions, outcomes }) => [
        ...questions.flatMap(({ text, options }) => [text, ...options.map(({ label }) => label)]),
        ...outcomes.map(({ text }) => text),
      ])
      .map((text) => fold(text).replace(/\W/g, ''));
    expect(texts.filter((text, at) => texts.indexOf(text) < at)).toEqual([]);
  });

  test.each(tests)(
    '$id: random answers give every outcome a third of its even share',
    ({ points, outcomes }) => {
      const RUNS = 4000;
      const random = seededRandom('answers');
      const wins = outcomes.map(() => 0);
      for (let run = 0; run < RUNS; run++) {
        const answers = points.map((options) => Math.floor(random() * options.length));
        wins[ranking(scoresOf(points, answers))[0]]++;
      }
      expect(Math.min(...wins)).toBeGreaterThanOrEqual(RUNS / outcomes.length / 3);
    },
  );

  test('favour no outcome from the same place in more than half of their questions', () => {
    const telling = tests.filter(({ points }) => {
      const places = points.flatMap((options) => options.map((given, at) => `${at}:${ranking(given)[0]}`));
      return places.some((place) => places.filter((other) => other === place).length > points.length / 2);
    });
    expect(telling.map(({ id }) => id)).toEqual([]);
  });
});

describe('a test file', () => {
  const dir = mkdtempSync(join(tmpdir(), 'ruya-tests-'));
  afterAll(() => rmSync(dir, { recursive: true }));
  cpSync(projectPath('content/test-groups.yaml'), join(dir, 'test-groups.yaml'));
  mkdirSync(join(dir, 'tests'));
  writeFileSync(join(dir, 'tests/a.yaml'), SAMPLE_TEST.replace('deneme', 'ilk'));

  function load(from, to) {
    writeFileSync(join(dir, 'tests/b.yaml'), SAMPLE_TEST.replaceAll(from, to));
    return loadCatalogue(new ContentFolder(dir));
  }

  test.each([
    ['{ gunduz: 2 }', '{ gündüz: 2 }', 'b.yaml:21: gündüz: unknown outcome key; this test has gece, gunduz'],
    ['id: deneme', 'id: ilk', 'b.yaml:1: duplicate id "ilk": tests/a.yaml has it too'],
    ['key: gunduz', 'key: gece', 'b.yaml:10: key: "gece" is a duplicate'],
    ['{ gunduz: 2 }', '{ gunduz: 2, gece: 3 }', `b.yaml:10: key: outcome "gunduz" can't be reached`],
    ['group: mystic', 'group: mistik', 'b.yaml:4: unknown group "mistik"'],
    ['emblem: owl', 'emblem: baykuş', 'b.yaml:5: emblem: "baykuş" is neither'],
    ['emblem: owl', 'emblem: constructor', 'b.yaml:5: emblem: "constructor" is neither'],
    ['emblem: owl', 'emblem: M10 10L80Z', 'b.yaml:5: emblem: "M10 10L80Z" is neither'],
    ['gece: 1', 'gece: 0.5', 'b.yaml:27: gece: must be a whole number'],
    ['Işığı seversin', 'Zengin olacaksın', 'b.yaml:14: text: foretells'],
  ])('with %s changed to %s is refused', (from, to, message) =>
    expect(() => load(from, to)).toThrow(message),
  );

  test('chooses its artwork by an icon’s name, or draws its own', () => {
    const [named, drawn] = load('owl', 'M10 10h80v80Z\nbackdrop: sea').tests;
    expect(named.outcomes.map(({ art }) => art.size)).toEqual([512, 24]);
    expect(drawn.art).toEqual({ path: 'M10 10h80v80Z', size: 100, backdrop: 'sea' });
  });

  test('has a new version when what she reads changes, and only then', () => {
    const versions = (from, to) => new Set(load(from, to).tests.map(({ version }) => version)).size;
    expect([versions('Koyu', 'Demli'), versions('Sessizliği', 'Yıldızları')]).toEqual([2, 1]);
  });
});
