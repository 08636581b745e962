import type { Page } from '@playwright/test';
import { expect, newEmail, PASSWORD, test } from './support/fixtures';
import { plantSession } from './support/session';
import { seriousFindings } from './support/steps';
import { liveAMonth } from './tour/month';
import { EMPTY, GUEST, journal, NO_PROFILE, sheets, type Stops, visit } from './tour/stops';

async function expectAllAccessible(page: Page, stops: Stops): Promise<void> {
  for (const [name, stop] of Object.entries(stops)) {
    await visit(page, stop);
    expect.soft(await seriousFindings(page), name).toEqual([]);
  }
}

test('the way in and an empty journal have no serious axe finding', async ({ page, server }) => {
  await expectAllAccessible(page, GUEST);
  const { body } = await server.api.post('/auth/sign-up', { email: newEmail(), password: PASSWORD });
  await plantSession(page, server.url, server.api.as(body));
  await expectAllAccessible(page, NO_PROFILE);
  await plantSession(page, server.url, await server.api.signUp());
  await expectAllAccessible(page, EMPTY);
});

for (const [name, stopsOf] of Object.entries({ screens: journal, sheets })) {
  test(`a full journal’s ${name} have no serious axe finding`, async ({ page, user }) => {
    test.slow();
    await expectAllAccessible(page, stopsOf(await liveAMonth(user)));
  });
}
