// `.ci/real-model` sets REAL_MODEL and LLAMA_SERVER. That model is too small to know Turkish, so these
// tests are about the machinery: the grammar makes its answers well-formed, not good.
import { spawn } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { systemClock } from '../../clock';
import { createLog } from '../../log';
import { startHubStandIn } from '../../testing/hub-stand-in';
import { startTestServer } from '../../testing/test-server';
import { jsonSchemaOf } from './answer-shape';
import { embeddedModels } from './embedded/embedded-models';
import { ProcessEngine } from './embedded/process-engine';
import { Trial } from './embedded/trial';
import { httpEngine } from './http-engine';

const { REAL_MODEL, LLAMA_SERVER } = process.env;
const SLOW = 90_000;
const threads = 2;
const fields = [
  { name: 'capital', sentences: 1 },
  { name: 'river', sentences: 1 },
];
const question = {
  kind: 'quiz',
  system: 'Answer very briefly, in JSON.',
  prompt: 'Name the capital of France, and its river.',
  fields,
  maxTokens: 200,
};

async function expectShapedAnswer(engine) {
  const pieces = [];
  for await (const piece of engine.answer(question, AbortSignal.timeout(SLOW))) pieces.push(piece);
  const answer = JSON.parse(pieces.join(''));
  expect(pieces.length).toBeGreaterThan(5);
  expect(Object.keys(answer)).toEqual(['capital', 'river']);
  for (const [name, { pattern }] of Object.entries(jsonSchemaOf(fields).properties))
    expect(answer[name]).toMatch(new RegExp(pattern));
}

/** The dream is ready by the model, or was refused for what the model wrote, and for no other reason. */
async function expectReadByModel(TEXT_MODEL) {
  const test = await startTestServer({ TEXT_MODEL, TEXT_MODEL_THREADS: String(threads) });
  onTestFinished(test.close);
  await vi.waitFor(() => expect(test.logged.join('')).toMatch(/(gguf|:\d+) writes the texts/), SLOW);
  const dream = await (await test.guest.signUp()).dream();
  if (dream.status === 'ready') expect(dream.writer).toBe('model');
  else
    expect(test.logged.join('')).toMatch(
      /"code":"(looping|too_long|too_short|cut_off|not_turkish|invented_symbol|obeys|foretells)"/,
    );
  expect(test.logged.join('')).not.toMatch(/anahtar|annem/);
}

describe.runIf(REAL_MODEL)('embedded', { timeout: SLOW }, () => {
  it(
    'keeps to the shape, comes back when killed, and is given up when it keeps dying',
    { retry: 2 },
    async () => {
      const engine = new ProcessEngine();
      onTestFinished(() => engine.stop());
      const supervision = { onRestart: vi.fn(), onGivingUp: vi.fn() };
      await engine.load({ path: REAL_MODEL, threads }, supervision);
      const pieces = engine.answer(question, AbortSignal.timeout(SLOW));
      await pieces.next();
      await engine.process.kill();
      await expect(async () => {
        while (!(await pieces.next()).done);
      }).rejects.toMatchObject({ code: 'crashed' });
      await expectShapedAnswer(engine);

      await engine.process.kill();
      await engine.process.kill();
      await vi.waitFor(() => expect(supervision.onGivingUp).toHaveBeenCalledWith('crashed'));
    },
  );

  it('is downloaded, fails its trial for knowing no Turkish, and that is remembered', async () => {
    const hub = await startHubStandIn(readFileSync(REAL_MODEL));
    const folder = mkdtempSync(join(tmpdir(), 'ruya-models-'));
    onTestFinished(() => hub.close().then(() => rmSync(folder, { recursive: true })));
    const lines = [];
    const options = {
      source: { uri: 'hf:maker/model/model.gguf', folder, hub: hub.url, mayDownload: true },
      samples: [],
      log: createLog('warn', { write: (line) => void lines.push(JSON.parse(line).msg) }),
      ...{ trial: 'hold', threads, clock: systemClock },
    };
    await embeddedModels(options).settled;
    expect(lines).toEqual([expect.stringContaining('did not understand simple Turkish')]);
    expect(
      new Trial(folder, [options.source.uri, threads], options.samples, systemClock).remembered()?.failure,
    ).toBe('no_turkish');
  });

  it('reads a dream through the API', () => expectReadByModel(REAL_MODEL));
});

describe.runIf(REAL_MODEL && LLAMA_SERVER)('behind llama-server', { timeout: SLOW }, () => {
  let server, url;
  beforeAll(async () => {
    const options = {
      m: REAL_MODEL,
      t: threads,
      c: 4096,
      np: 1,
      '-host': '127.0.0.1',
      '-port': await freePort(),
    };
    server = spawn(
      LLAMA_SERVER,
      Object.entries(options).flatMap(([name, value]) => [`-${name}`, `${value}`]),
      { stdio: 'ignore' },
    );
    url = `http://127.0.0.1:${options['-port']}/v1`;
    await vi.waitFor(async () => expect((await fetch(`${url}/health`)).status).toBe(200), SLOW);
  }, SLOW);
  afterAll(() => void server.kill('SIGKILL'));

  it('keeps to the shape', { retry: 2 }, () => expectShapedAnswer(httpEngine({ url })));
  it('reads a dream through the API', () => expectReadByModel(url));
});

async function freePort() {
  const probe = await startHubStandIn(Buffer.alloc(0));
  await probe.close();
  return new URL(probe.url).port;
}
