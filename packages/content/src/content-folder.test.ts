import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, it } from 'vitest';
import * as z from 'zod';
import { ContentFolder } from './content-folder';

const root = mkdtempSync(join(tmpdir(), 'ruya-content-'));
afterAll(() => rmSync(root, { recursive: true }));

const schema = z.array(z.strictObject({ name: z.string(), weight: z.number() }));
const GOOD = '- name: ışık\n  weight: 1\n- name: göl\n  weight: 2\n';

function read(files) {
  const dir = mkdtempSync(join(root, 'case-'));
  mkdirSync(join(dir, 'list'));
  for (const [name, text] of Object.entries(files)) writeFileSync(join(dir, 'list', name), text);
  return new ContentFolder(dir).readAll('list', schema).map(({ data }) => data);
}

it('reads a file as a Windows or Mac editor saves it', () => {
  const saved = `\ufeff${GOOD.normalize('NFD').replaceAll('\n', '\r\n')}\r\n`;
  expect(read({ 'a.yaml': saved })).toEqual(read({ 'a.yaml': GOOD }));
});

it('names the file, line and cause of every bad entry at once', () => {
  const files = { 'a.yaml': GOOD.replace('2', 'çok'), 'b.yaml': `${GOOD}  colour: mor\n`, 'c.yaml': `${GOOD}- name: a: b\n` };
  expect(() => read(files)).toThrow(/a\.yaml:4: weight: .*number.*\n.*b\.yaml:5: .*colour.*\n.*c\.yaml:5: /);
});

it('names a file that is not UTF-8', () => {
  expect(() => read({ 'a.yaml': Buffer.from('- weight: 1\n  name: göl\n', 'latin1') })).toThrow(/a\.yaml:2: not UTF-8/);
});
