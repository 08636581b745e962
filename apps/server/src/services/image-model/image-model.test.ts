import { ContentFolder } from '@ruya/content';
import { GENDERS, IMAGE_STYLES, SIGNS } from '@ruya/core';
import { loadPictureContent } from '@ruya/illustrator';
import fc from 'fast-check';
import sharp from 'sharp';
import { afterAll, describe, expect, it, vi } from 'vitest';
import { startDiffusionStandIn } from '../../testing/diffusion-stand-in';
import { Interrupted } from '../text-model';
import { createImageModel, StudioProcess } from '.';
import { generate } from './diffusion-server';
import { openStudio } from './studio';

const standIn = await startDiffusionStandIn();
const studio = openStudio();
afterAll(() => standIn.close());

const brief = { symbols: ['deniz', 'anahtar'], tone: 'neutral', sign: 'pisces', gender: 'female' };
const commission = { style: 'mystical', brief: { ...brief, date: '2027-01-05', seed: 'bir', variant: 0 } };
const ask = (patienceMs = 20_000, url = standIn.url) =>
  generate(url, 'a key', new AbortController().signal, { pollMs: 5, patienceMs });
const completedWith = (images) => ({ body: JSON.stringify({ status: 'completed', result: { images } }) });

describe('the diffusion server', () => {
  it('is polled through its queue and a bad moment, and its picture becomes a Story', async () => {
    standIn.answerNext(['queued', 'cut', 502, 'generating', 'completed']);
    const picture = await ask();
    expect((await sharp(picture).metadata()).exif).toBeUndefined();
    const { full, thumbnail } = await studio.frame(picture);
    expect(await sharp(full).metadata()).toMatchObject({ format: 'jpeg', width: 1080, height: 1920 });
    expect(await sharp(thumbnail).metadata()).toMatchObject({ width: 324, height: 576 });
  });

  it.each([
    ['a full queue', { submission: 429 }, 'http_429'],
    ['a cut connection', { submission: 'cut' }, 'unreachable'],
    ['a web page', { submission: { body: '<html>' } }, 'bad_reply'],
    ['an id that is a path', { submission: { body: '{"id":"../x"}' } }, 'bad_reply'],
    ['a failed job', ['generating', 'failed'], 'failed'],
    ['a cancelled job', ['cancelled'], 'cancelled'],
    ['a job that a restart forgot', ['queued', 404], 'http_404'],
    ['a job with no picture', [completedWith([])], 'bad_reply'],
  ])('fails on %s', async (_name, course, code) => {
    standIn.answerNext(course);
    await expect(ask()).rejects.toMatchObject({ code });
  });

  it('fails where it is down', async () => {
    const gone = await startDiffusionStandIn();
    await gone.close();
    await expect(ask(20_000, gone.url)).rejects.toMatchObject({ code: 'unreachable' });
  });

  it.each(['queued', 'stall'])('is given up, and its job cancelled, if it stays at "%s"', async (poll) => {
    standIn.answerNext([poll]);
    await expect(ask(700)).rejects.toMatchObject({ code: 'timeout' });
    expect(standIn.cancelled).toContain(`job_${standIn.orders.length}`);
  });

  it('has its nonsense refused, and its metadata dropped', async () => {
    await expect(studio.frame(Buffer.from('no picture'))).rejects.toMatchObject({ code: 'not_a_picture' });
    const grey = sharp({ create: { width: 64, height: 64, channels: 3, background: 'grey' } });
    const marked = await grey
      .toColourspace('b-w')
      .withExif({ IFD0: { Artist: 'secret' } })
      .jpeg()
      .toBuffer();
    expect((await studio.frame(marked)).full.includes('secret')).toBe(false);
  });

  it('is left to the next server, not failed, at a stop', async () => {
    const model = createImageModel(standIn.url, studio);
    const sent = standIn.orders.length;
    const painting = model.paint(commission);
    await vi.waitUntil(() => standIn.orders.length > sent, 10_000);
    model.stop();
    await expect(painting).rejects.toBeInstanceOf(Interrupted);
  });
});

describe('a prompt', () => {
  const { symbols } = loadPictureContent();
  const UNFIT = /\b(nude|naked|sex\w*|breasts?|blood\w*|corpses?|wound\w*|gore|kill\w*|dead|rape|severed)\b/i;

  it('names style, figure, motif and symbols', async () => {
    expect(await studio.describe(commission)).toMatch(/mystical.*woman.*fully clothed.*koi.*key/s);
    const neutral = { ...commission, brief: { ...commission.brief, gender: 'unspecified' } };
    expect(await studio.describe(neutral)).not.toMatch(/\b(wo)?man\b/);
  });

  it('has no symbol that is sexual or gory', () => {
    expect([...symbols.values()].flatMap(({ en }) => en ?? []).filter((en) => UNFIT.test(en))).toEqual([]);
  });

  it('is plain English, whatever the dream', () => {
    const briefs = fc.record({
      symbols: fc.array(fc.oneof(fc.constantFrom(...symbols.keys()), fc.constant('<lora:ğ>'))),
      sign: fc.constantFrom(...SIGNS),
      gender: fc.constantFrom(...GENDERS),
    });
    return fc.assert(
      fc.asyncProperty(briefs, fc.constantFrom(...IMAGE_STYLES), async (own, style) => {
        const prompt = await studio.describe({ style, brief: { ...commission.brief, ...own } });
        expect(prompt).not.toMatch(UNFIT);
        expect(prompt).not.toMatch(/[<>ğı]|undefined/);
      }),
      { numRuns: 30 },
    );
  });
});

it('the drawing process starts at its first call, and again after it was killed', async () => {
  const apart = new StudioProcess(new ContentFolder().dir);
  expect(apart.pid).toBeUndefined();
  const first = apart.illustrate(commission);
  process.kill(await vi.waitUntil(() => apart.pid, 30_000), 'SIGKILL');
  await expect(first).rejects.toMatchObject({ code: 'crashed' });
  expect((await sharp((await apart.illustrate(commission)).full).metadata()).height).toBe(1920);
  const last = apart.illustrate(commission);
  apart.stop();
  await expect(last).rejects.toBeInstanceOf(Interrupted);
});
