import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, it } from 'vitest';
import * as z from 'zod';
import { checkTyping } from './check-typing';
import { ContentFolder } from './content-folder';

const root = mkdtempSync(join(tmpdir(), 'ruya-content-'));
afterAll(() => rmSync(root, { recursive: true }));

const schema = z.array(z.strictObject({ name: z.string(), weight: z.number() }));
const GOOD = '- name: ışık\n  weight: 1\n- name: göl\n  weight: 2\n';

function folderOf(files) {
  const dir = mkdtempSync(join(root, 'case-'));
  mkdirSync(join(dir, 'list'));
  for (const [name, text] of Object.entries(files)) writeFileSync(join(dir, 'list', name), text);
  return new ContentFolder(dir);
}

const read = (files) => folderOf(files).readAll('list', schema).map(({ data }) => data);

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

it.each([
  ['CR line ends', GOOD.replaceAll('\n', '\r')],
  ['no-break spaces', GOOD.replaceAll(' ', '\u00a0')],
  ['a tab after the colon', GOOD.replaceAll(': ', ':\t')],
])('reads a file with %s the same', (_, text) =>
  expect(read({ 'a.yaml': text, '._a.yaml': '\0', '~$a.yaml': '\0' })).toEqual(read({ 'a.yaml': GOOD })),
);

it.each([
  [Buffer.from(`\ufeff${GOOD}`, 'utf16le'), /:1: not UTF-8/],
  [Buffer.from('- name: a\n', 'utf16le'), /:1: not UTF-8/],
  [GOOD.replace('  weight: 2', '\tweight: 2'), /:4: .*spaces, not tabs/],
  [GOOD.replace('göl', 'Dedim ki: gel'), /:3: .*has ": " in 'straight quotes'/],
  [GOOD.replace('göl', '“Dedim ki: gel”'), /:3: .*curly quotes/],
  [GOOD.replace('göl', `'Van'da'`), /:3: .*apostrophe/],
  [GOOD.replace('göl', '"Gel" derim'), /:3: .*begins with "/],
  [GOOD.replace('weight: 1', 'weight:1'), /:[23]: .*space after the colon/],
  [`\`\`\`yaml\n${GOOD}\`\`\`\n`, /:1: .*remove the ```/],
  [GOOD.replace('göl', '1453'), /:3: name: must be text, not 1453/],
  [GOOD.replace('2', '"2"'), /:4: weight: must be a number, not "2"; remove the quotes/],
  [GOOD.replace('göl', ''), /:3: name: is empty/],
  [GOOD.replace('  weight: 2\n', ''), /:3: weight: is missing/],
])('names the slip in case %#', (text, message) => expect(() => read({ 'a.yaml': text })).toThrow(message));

it('names a missing file or folder', () => {
  expect(() => folderOf({}).read('a.yaml', schema)).toThrow(/a\.yaml:1: is missing/);
  expect(() => folderOf({}).readAll('other', schema)).toThrow(/other:1: is missing/);
});

it('finds what would load, but not as it was meant', () => {
  const check = (files) => () => checkTyping(folderOf(files));
  expect(check({ 'a.yaml': GOOD.replace('göl', '“göl”') })).toThrow(/a\.yaml:3: curly quotes/);
  expect(check({ 'a.yaml': GOOD.replace('göl', 'göl #2') })).toThrow(/a\.yaml:3: "#2" is read as a comment/);
  for (const name of ['a.yml', 'a.YAML', 'a.yaml.txt']) expect(check({ [name]: GOOD })).toThrow(/is not read/);
  const meant = `- '“göl” #2'\n- '“göl”'\n- “Gel” derim # a comment\n`;
  expect(check({ 'a.yaml': meant })).not.toThrow();
});
