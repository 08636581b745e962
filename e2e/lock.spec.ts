import type { Page } from '@playwright/test';
import { expect, openAs, test } from './support/fixtures';
import { button, expectAccessible, heading, openTab, shown } from './support/steps';

const SECRET = 'Kimseye anlatamadığım o evdeydim yine.';

/** A headless page is never hidden by itself. */
const pageBecomes = (page: Page, state: string): Promise<void> =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);

test('Lock leaks: leaving a dream with a sheet open, or following a link, finds it locked', async ({
  browser,
  server,
}) => {
  // WebAuthn refuses an IP address.
  const url = server.url.replace('127.0.0.1', 'localhost');
  const context = await browser.newContext({ baseURL: url });
  const page = await context.newPage();
  const devTools = await context.newCDPSession(page);
  await devTools.send('WebAuthn.enable');
  const { authenticatorId } = await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: { protocol: 'ctap2', transport: 'internal', hasUserVerification: true, isUserVerified: true },
  });
  const fingerMatches = (matches: boolean) =>
    devTools.send('WebAuthn.setResponseOverrideBits', { authenticatorId, isBadUV: !matches });
  const user = await server.api.signUp();
  const dream = await user.dream({ text: SECRET });
  await openAs(page, { ...server, url }, user);

  await openTab(page, 'Profil');
  await page.getByRole('switch', { name: /Defteri kilitle/ }).click();
  await expect(page.getByRole('switch', { name: /Defteri kilitle/ })).toBeChecked();

  await fingerMatches(false);
  await page.goto(`/dream/${dream.id}`);
  await button(page, 'Kilidi aç').click();
  await expect(heading(page, 'Defterin kilitli')).toBeVisible();
  await expect(page.getByText(SECRET).first()).toBeAttached();
  await expect(page.getByText(SECRET).filter({ visible: true })).toHaveCount(0);
  await expectAccessible(page);

  await fingerMatches(true);
  await page.reload();
  await expect(shown(page, SECRET)).toBeVisible();

  await button(page, 'Rüyayı sil').click();
  await fingerMatches(false);
  await pageBecomes(page, 'hidden');
  await pageBecomes(page, 'visible');
  await expect(page.getByRole('dialog').getByText('Defterin kilitli')).toBeVisible();
  await expect(page.getByText(SECRET).filter({ visible: true })).toHaveCount(0);
  await expect(page.getByText('Evet, sil')).toBeHidden();

  await fingerMatches(true);
  await pageBecomes(page, 'hidden');
  await pageBecomes(page, 'visible');
  await expect(button(page, 'Evet, sil')).toBeVisible();
  await context.close();
});
