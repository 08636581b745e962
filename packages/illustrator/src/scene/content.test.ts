import { appendFileSync, cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ContentFolder, projectPath } from '@ruya/content';
import { loadLexicon } from '@ruya/interpreter';
import { expect, it, onTestFinished } from 'vitest';
import { ELEMENT_NAMES } from '../elements';
import { POSE_NAMES } from '../figures/poses';
import { SETTING_NAMES } from '../settings';
import { loadPictureContent } from './content';

const { symbols } = loadPictureContent();
const used = (key) => new Set([...symbols.values()].flatMap((picture) => picture[key] ?? []));

function withLine(line: string) {
  const dir = mkdtempSync(join(tmpdir(), 'pictures-'));
  onTestFinished(() => rmSync(dir, { recursive: true }));
  cpSync(projectPath('content/pictures'), join(dir, 'pictures'), { recursive: true });
  appendFileSync(join(dir, 'pictures/symbols/zz.yaml'), line);
  return () => loadPictureContent(new ContentFolder(dir));
}

it('pictures only symbols that the lexicon has', () => {
  const known = new Set(loadLexicon().symbols.map(({ id }) => id));
  expect([...symbols.keys()].filter((id) => !known.has(id))).toEqual([]);
});

it('reaches every setting, pose and scene element, and over 300 symbols that are only emblems', () => {
  expect(used('setting')).toEqual(new Set(SETTING_NAMES));
  expect(used('pose')).toEqual(new Set(POSE_NAMES));
  expect(used('element')).toEqual(new Set(ELEMENT_NAMES));
  expect(
    new Set([...symbols.values()].flatMap(({ element, emblem }) => (!element && emblem) || [])).size,
  ).toBeGreaterThan(300);
});

it('names the file, line and cause of a bad entry', () => {
  expect(withLine('yeni: { emblem: no-such-icon }')).toThrow(/zz\.yaml:1: emblem: no icon has this name/);
  expect(withLine('yeni: { setting: moon }')).toThrow(/zz\.yaml:1: setting/);
  expect(withLine('kedi: { en: a cat }')).toThrow(/zz\.yaml:1: kedi is already pictured/);
});
