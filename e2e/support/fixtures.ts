import { test as base, expect, type Page } from '@playwright/test';
import type { ProfileInput } from '@ruya/core';
import type { Client } from '../../apps/server/src/testing/client';
import { type Mailbox, startMailbox } from '../../apps/server/src/testing/mailbox';
import { type ModelStandIn, startModelStandIn } from '../../apps/server/src/testing/model-stand-in';
import { type Server, startServer } from './server';
import { plantSession } from './session';

export { newEmail, PASSWORD } from '../../apps/server/src/testing/client';
export { expect };

/** Signs her in without the form, and opens Home. */
export async function openAs(page: Page, server: Server, user: Client): Promise<void> {
  await plantSession(page, server.url, user);
  await page.goto(server.url);
  await expect(page.getByTestId('today-horoscope')).toBeVisible();
}

interface Fixtures {
  /** Set with `test.use({ profile })`. By default she is a Pisces. */
  profile: Partial<ProfileInput>;
  /** A new user, signed in and on Home. The value calls the API as her. */
  user: Client;
  /** Fails a test whose page threw, or asked another host for anything. */
  watchdog: undefined;
}

const WORKER = { scope: 'worker', timeout: 120_000 } as const;

/** Each worker's tests share one server, on which the lexicon writes. */
export const test = base.extend<Fixtures, { server: Server }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const server = await startServer();
      await use(server);
      await server.close();
    },
    WORKER,
  ],
  baseURL: ({ server }, use) => use(server.url),
  profile: [{}, { option: true }],
  user: async ({ page, server, profile }, use) => {
    const user = await server.api.signUp(profile);
    await openAs(page, server, user);
    await use(user);
  },
  watchdog: [
    async ({ context, server }, use) => {
      const faults: string[] = [];
      context.on('weberror', (thrown) => faults.push(thrown.error().message));
      context.on('request', (request) => {
        if (request.url().startsWith('http') && !request.url().startsWith(server.url))
          faults.push(request.url());
      });
      await use(undefined);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});

/** `test`, on a server that is set to use a stand-in of an outside service. */
function testWith<StandIn extends { url: string; close(): Promise<void> }>(
  setting: string,
  start: () => Promise<StandIn>,
) {
  return test.extend<object, { standIn: StandIn }>({
    standIn: [
      // eslint-disable-next-line no-empty-pattern
      async ({}, use) => {
        const standIn = await start();
        await use(standIn);
        await standIn.close();
      },
      WORKER,
    ],
    server: [
      async ({ standIn }, use) => {
        const server = await startServer({ [setting]: standIn.url });
        await use(server);
        await server.close();
      },
      WORKER,
    ],
  });
}

export const modelTest = testWith<ModelStandIn>('TEXT_MODEL', startModelStandIn);
export const mailTest = testWith<Mailbox>('SMTP_URL', startMailbox);
