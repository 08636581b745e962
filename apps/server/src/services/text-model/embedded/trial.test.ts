import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, it } from 'vitest';
import { startModelStandIn } from '../../../testing/model-stand-in';
import { httpEngine } from '../http-engine';
import { languageModel } from '../language-model';
import { Trial } from './trial';

const folder = mkdtempSync(join(tmpdir(), 'ruya-trial-'));
const server = await startModelStandIn();
afterAll(() => server.close().then(() => rmSync(folder, { recursive: true })));

const model = languageModel(httpEngine({ url: server.url }));
const task = {
  instructions: 'Yaz.',
  sections: { text: { about: '', words: 20 } },
  facts: {},
  accept: () => 0,
};
const trialOf = (subject, daysLater = 0) =>
  new Trial(folder, subject, [task, task], () => new Date(daysLater * 86_400_000));

it('remembers a pass for that model and hardware alone', async () => {
  expect(await trialOf('good').hold(model, 'GPU')).toMatchObject({ failure: undefined });
  expect(trialOf('good', 400).remembered('GPU')).toEqual({ gpus: 'GPU', at: 0 });
  expect(trialOf('good').remembered('')).toBeUndefined();
  expect(trialOf('another').remembered('GPU')).toBeUndefined();
});

it('fails a model that writes one sample badly, and tries it again after a day', async () => {
  const english = { content: '{"text":"This is not what you asked for."}' };
  server.answerNext({}, english, english);
  await trialOf('poor').hold(model, '');
  expect(trialOf('poor').remembered('')?.failure).toBe('not_turkish');
  expect(trialOf('poor', 2).remembered('')).toBeUndefined();
});

it('fails a model that is too slow', async () => {
  server.answerNext('stall');
  expect((await trialOf('slow').hold(model, '', 100)).failure).toBe('timeout');
});
