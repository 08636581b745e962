// `screenshots.ts <folder> [pattern]` photographs every screen in every state, or those whose name matches.
import assert from 'node:assert/strict';
import { chromium, type Page, type Route } from '@playwright/test';
import { turkeyDay } from '@ruya/core';
import pLimit from 'p-limit';
import { type Client, newEmail, PASSWORD, PROFILE } from '../../apps/server/src/testing/client';
import { startTestServer } from '../../apps/server/src/testing/test-server';
import { CHROMIUM } from '../support/chromium';
import { plantSession } from '../support/session';
import { button, field } from '../support/steps';
import { shoot } from './camera';
import { liveAMonth } from './month';
import { EMPTY, GUEST, journal, NO_PROFILE, sheets, type Stop, type Stops, visit } from './stops';

const [folder, pattern = ''] = process.argv.slice(2);
assert.ok(folder, 'Name the folder for the screenshots');

const test = await startTestServer({ WEB_DIR: process.env.WEB_DIR });
const { url } = test.server;
const browser = await chromium.launch({ executablePath: CHROMIUM });
const enter = async (path: string, email: string): Promise<Client> =>
  test.guest.as((await test.guest.post(path, { email, password: PASSWORD })).body);
const EMAIL = 'isil@example.test';
const her = await enter('/auth/sign-up', EMAIL);
await her.put('/me', { ...PROFILE, displayName: 'Işıl' });
const month = await liveAMonth(her, async (day) => {
  const now = new Date();
  test.setTime(
    day,
    day < turkeyDay(now)
      ? '08:00'
      : now.toLocaleTimeString('tr', { timeZone: 'Europe/Istanbul', timeStyle: 'short' }),
  );
  await her.refresh();
});
const asHer = (): Promise<Client> => enter('/auth/sign-in', EMAIL);

type Opening = (page: Page, stop: Stop) => Promise<void>;

const whenQuiet: Opening = async (page, stop) => {
  await visit(page, stop);
  await page.waitForLoadState('networkidle');
};

/** Opens a stop while all but her profile meets this fate. */
const whenRequests =
  (fate: (route: Route) => unknown): Opening =>
  async (page, stop) => {
    await page.unrouteAll();
    await page.goto('/api/health');
    await page.evaluate(
      `Object.keys(localStorage).forEach((key) => key === 'user' || localStorage.removeItem(key))`,
    );
    await page.route(/\/api\/(?!auth|me$)/, fate);
    await visit(page, stop, false);
    await page.waitForTimeout(1500);
  };

/** Writes a dream whose reply is changed to this, or never comes. */
const afterWriting =
  (changed?: object): Opening =>
  async (page, stop) => {
    await page.route(/\/api\/dreams/, async (route) => {
      if (!changed) return route.abort();
      const blank = { summary: null, psychMessage: null, guidance: null, affirmation: null, symbols: [] };
      const dream = (await her.get(`/dreams/${month.plainDream}`)).body;
      if (/memory|images|wait/.test(route.request().url())) return;
      await route.fulfill({ json: { ...dream, ...blank, ...changed } });
    });
    await visit(page, ['/dream/new']);
    await field(page, 'Rüyan').fill('Karlı bir dağ yolunda geyiklerle birlikte yürüyordum.');
    await button(page, 'Yorumla').click();
    await page.waitForURL((address) => !address.pathname.endsWith('/new'));
    if (stop[0]) await visit(page, stop);
  };

const { home, dreams, readings, tests, dream, patterns, horoscope, symbols, pair } = journal(month);
const fetching = { home, dreams, readings, tests, dream, patterns, horoscope, symbols, pair } as Stops;
const all = Object.entries(journal(month));
const TOURS: [state: string, who: (() => Promise<Client>) | null, stops: Stops, open?: Opening][] = [
  ['content', asHer, Object.fromEntries(all.slice(0, 16))],
  ['content', asHer, Object.fromEntries(all.slice(16))],
  ['sheet', asHer, sheets(month)],
  ['guest', null, GUEST],
  ['guest', () => enter('/auth/sign-up', newEmail()), NO_PROFILE],
  ['empty', () => test.guest.signUp({ displayName: 'Ayşegül Nurbanu Karaosmanoğlu' }), EMPTY],
  ['loading', asHer, fetching, whenRequests(() => undefined)],
  ['offline', asHer, fetching, whenRequests((route) => route.abort())],
  ['error', asHer, fetching, whenRequests((route) => route.fulfill({ status: 503, json: {} }))],
  ['offline', asHer, { unsent: [''], 'unsent-home': ['/'] }, afterWriting()],
  ['loading', asHer, { interpreting: [''] }, afterWriting({ status: 'pending' })],
  ['error', asHer, { failed: [''] }, afterWriting({ status: 'failed', errorCode: 'model_failed' })],
];

await pLimit(3).map(TOURS, async ([state, who, stops, open = whenQuiet]) => {
  const wanted = Object.entries(stops).filter(([name]) => new RegExp(pattern).test(`${state}-${name}`));
  if (wanted.length === 0) return;
  const page = await browser.newPage({
    baseURL: url,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: Number(process.env.SCALE ?? 1),
    locale: 'tr-TR',
    reducedMotion: 'reduce',
    serviceWorkers: 'block',
  });
  page.setDefaultTimeout(15_000);
  if (who) await plantSession(page, url, await who());
  for (const [name, stop] of wanted) {
    await open(page, stop).catch((error: Error) => {
      console.error(`${state}-${name}: ${error.message}`);
      process.exitCode = 1;
    });
    await shoot(page, folder, `${state}-${name}`);
  }
  await page.close();
});
await browser.close();
await test.close();
