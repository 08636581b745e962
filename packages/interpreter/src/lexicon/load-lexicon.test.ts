import { cpSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ContentFolder, projectPath } from '@ruya/content';
import { expect, onTestFinished, test } from 'vitest';
import { checkLexiconWording } from './check-wording';
import { loadLexicon } from './load-lexicon';

const entry = (id, changes = {}) =>
  Object.entries({
    id,
    name: id,
    words: '[]',
    weight: 2,
    tone: 'neutral',
    themes: '[care]',
    essence: `${id} sevgisi`,
    tradition: `Eski tabirlerde ${id} dosta yorulur.`,
    inner: `Belki ${id} sana yakınlığı anlatıyor.`,
    question: 'Kimi özledin?',
    ...changes,
  })
    .map(([field, value], at) => `${at === 0 ? '-' : ' '} ${field}: ${value}\n`)
    .join('');

function loadAndCheck(content) {
  const lexicon = loadLexicon(content);
  checkLexiconWording(content, lexicon);
  return lexicon;
}

function load(entries: string[], group = 'animals') {
  const dir = mkdtempSync(join(tmpdir(), 'lexicon-'));
  onTestFinished(() => rmSync(dir, { recursive: true }));
  cpSync(projectPath('content/grammar'), join(dir, 'grammar'), { recursive: true });
  mkdirSync(join(dir, 'symbols'));
  writeFileSync(join(dir, 'symbol-groups.yaml'), 'animals: Hayvanlar\nbirds: Kuşlar\n');
  writeFileSync(join(dir, `symbols/${group}.yaml`), entries.join(''));
  return loadAndCheck(new ContentFolder(dir));
}

test('gives each symbol its group, and lists the groups in use', () => {
  const lexicon = load([entry('kedi'), entry('fare')]);
  expect(lexicon.byId.get('fare')).toMatchObject({ name: 'fare', group: 'animals', scenes: [] });
  expect(lexicon.groups).toEqual([{ id: 'animals', name: 'Hayvanlar' }]);
});

test.each([
  [{ id: 'kedi' }, 'animals.yaml:11: the id "kedi" already belongs to "kedi"'],
  [{ words: '[kedi]' }, 'animals.yaml:13: the word "kedi" already belongs to "kedi"'],
  [{ words: '[Fare]' }, 'animals.yaml:13: words: write lower-case words'],
  [{ themes: '[luck]' }, 'animals.yaml:16: themes:'],
  [{ inner: 'Belki kedi sana yakınlığı anlatıyor.' }, 'animals.yaml:19: the meaning'],
  [{ inner: 'Yakında para bulacaksın.' }, 'animals.yaml:19: inner: foretells'],
  [{ colour: 'gri' }, 'animals.yaml:21:'],
])('names the file, line and cause for %o', (changes, message) => {
  expect(() => load([entry('kedi'), entry('fare', changes)])).toThrow(message);
});

test('refuses a group without a name', () => {
  expect(() => load([entry('kedi')], 'pets')).toThrow('pets.yaml:1: this group has no name');
});

test('the shipped lexicon predicts nothing, and has at least 1,500 symbols, 300 of them with scenes', () => {
  const { symbols } = loadAndCheck(new ContentFolder());
  expect(symbols.length).toBeGreaterThanOrEqual(1500);
  expect(symbols.filter(({ scenes }) => scenes.length > 0).length).toBeGreaterThanOrEqual(300);
});
