import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, it } from 'vitest';
import { startModelStandIn } from '../../../testing/model-stand-in';
import { httpEngine } from '../http-engine';
import { QUIZ } from './quiz';
import { Trial } from './trial';

const folder = mkdtempSync(join(tmpdir(), 'ruya-trial-'));
const server = await startModelStandIn();
afterAll(() => server.close().then(() => rmSync(folder, { recursive: true })));

const model = httpEngine({ url: server.url });
const knowing = (count = QUIZ.length) =>
  QUIZ.map(({ right }, at) => ({ content: JSON.stringify({ cevap: at < count ? right : 'masa' }) }));
const task = {
  instructions: 'Yaz.',
  sections: { text: { about: '', words: 20 } },
  facts: {},
  accept: () => 0,
};
const trialOf = (subject, daysLater = 0) =>
  new Trial(folder, subject, [task, task], () => new Date(daysLater * 86_400_000));

it('remembers a pass for that model and hardware alone', async () => {
  server.answerNext(...knowing(7));
  expect(await trialOf('good').hold(model, 'GPU')).toMatchObject({ failure: undefined });
  expect(trialOf('good', 400).remembered('GPU')).toEqual({ gpus: 'GPU', at: 0 });
  expect(trialOf('good').remembered('')).toBeUndefined();
  expect(trialOf('another').remembered('GPU')).toBeUndefined();
});

it('fails a model that writes one sample badly, and tries it again after a day', async () => {
  const english = { content: '{"text":"This is not what you asked for."}' };
  server.answerNext(...knowing(), {}, english, english);
  await trialOf('poor').hold(model, '');
  expect(trialOf('poor').remembered('')?.failure).toBe('not_turkish');
  expect(trialOf('poor', 2).remembered('')).toBeUndefined();
});

it('fails a model that writes valid texts but does not understand Turkish', async () => {
  server.answerNext(...knowing(6));
  expect((await trialOf('parrot').hold(model, '')).failure).toBe('no_turkish');
});

it('remembers nothing of a trial that a stop broke off', async () => {
  server.answerNext(503);
  await expect(trialOf('stopped').hold(model, '', AbortSignal.abort())).rejects.toThrow();
  expect(trialOf('stopped').remembered('')).toBeUndefined();
});

it('fails a model that is too slow', async () => {
  server.answerNext(...knowing(), 'stall');
  expect((await trialOf('slow').hold(model, '', undefined, 1500)).failure).toBe('timeout');
});
