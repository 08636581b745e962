import { spawnSync } from 'node:child_process';
import { expect, it } from 'vitest';
import { DREAM } from '../testing/client';
import { RUYA } from '../testing/server-process';

const ruya = (args, input?) =>
  spawnSync(process.execPath, [...RUYA, 'interpret', ...args], {
    input,
    encoding: 'utf8',
    env: { ...process.env, TEXT_MODEL: 'lexicon' },
  });

it('prints the five sections and the disclaimer', () => {
  const { status, stdout } = ruya([DREAM, '--sign', 'BALIK']);
  expect(status).toBe(0);
  expect(stdout).toMatch(
    /^Özet\n.+Semboller\n.+anahtar: .+Psikolojik mesaj\n.+Mistik rehberlik\n.+Olumlama\n.+eğlence/s,
  );
});

it('names an unknown sign', () => {
  expect(ruya([DREAM, '--sign', 'ejderha'])).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('Unknown sign "ejderha"'),
  });
});

it('answers each JSON line with one line, bad ones too', () => {
  const line = (text) => JSON.stringify({ text, sign: 'pisces' });
  const input = [
    `\ufeff${line('🌙 kopegimizi ariyodum')}`,
    '',
    '{"text"',
    line('İntihar etmek istiyorum.\u2028Çok yoruldum.'),
    '{"text":7}',
  ];
  const results = ruya(['--jsonl'], input.join('\r\n'))
    .stdout.trim()
    .split('\n')
    .map((result) => JSON.parse(result));
  expect(results.map(({ status }) => status)).toEqual(['ready', 'failed', 'blocked', 'failed']);
  expect(results[0].found).toContainEqual(expect.objectContaining({ symbol: 'köpek', start: 3, end: 13 }));
  expect(results[1].message).toBe('line 3: not JSON');
  expect(results[2].message).toContain('112');
});
