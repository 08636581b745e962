import { execFile } from 'node:child_process';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import sharp from 'sharp';
import { afterAll, expect, it } from 'vitest';
import { DREAM } from '../testing/client';
import { RUYA } from '../testing/server-process';
import { picture } from './picture';

const folder = mkdtempSync(join(tmpdir(), 'ruya-'));
afterAll(() => rmSync(folder, { recursive: true }));

it('draws a dream as a Story', async () => {
  const out = join(folder, 'x.jpg');
  const options = ['--style', 'Soft Pastel', '--sign', 'Balık', '--gender', 'female', '--out', out];
  await promisify(execFile)(process.execPath, [...RUYA, 'picture', DREAM, ...options]);
  expect(await sharp(out).metadata()).toMatchObject({ format: 'jpeg', width: 1080, height: 1920 });
});

it.each([
  [DREAM, { style: 'oil' }, 'Unknown style "oil"'],
  ['  ', {}, 'Boş bırakılamaz'],
  ['a'.repeat(3001), {}, 'En fazla 3000'],
  ['İNTİHAR etmek istiyorum', {}, '112'],
])('names the cause, and writes nothing (%#)', async (dream, options, cause) => {
  const out = join(folder, 'none.jpg');
  const usual = { style: 'mystical', sign: 'leo', gender: 'male', variant: '1', out };
  await expect(picture(dream, { ...usual, ...options })).rejects.toThrow(cause);
  expect(existsSync(out)).toBe(false);
});
