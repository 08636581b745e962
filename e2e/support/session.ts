import type { Page } from '@playwright/test';
import type { Client } from '../../apps/server/src/testing/client';

/** Leaves the browser as a sign-in does: with the refresh cookie and the user's id. */
export async function plantSession(page: Page, url: string, { tokens }: Client): Promise<void> {
  const cookie = { name: 'ruya_refresh', value: tokens?.refreshToken ?? '', path: '/api/auth' };
  const expires = Date.now() / 1000 + 24 * 60 * 60;
  await page.context().addCookies([{ ...cookie, domain: new URL(url).hostname, httpOnly: true, expires }]);
  await page.goto(`${url}/api/health`);
  await page.evaluate(`localStorage.setItem('user', '"${tokens?.userId}"')`);
}
