import type { Page } from '@playwright/test';
import type { Client } from '../apps/server/src/testing/client';
import { expect, test } from './support/fixtures';
import {
  button,
  dreamRows,
  expectAccessible,
  expectFiveSections,
  field,
  openTab,
  shown,
  signIn,
  unsentRows,
  writeDream,
} from './support/steps';

const DREAMS = [
  'Bahçede kocaman bir yılan gördüm, köpeğim de yanımdaydı.',
  'Eski okulumun koridorunda sınav salonunu arıyordum.',
  'Denizin üstünde uçuyordum, ay çok parlaktı.',
] as const;

async function leaveInOutbox(page: Page, texts: readonly string[]): Promise<void> {
  for (const text of texts) {
    await writeDream(page, text);
    await button(page, 'Yorumla').click();
    await expect(button(page, 'Taslağı aç')).toBeVisible();
    await button(page, 'Geri').click();
  }
}

const textsOf = async (user: Client): Promise<string[]> =>
  (await user.get('/dreams')).body.items.map(({ text }: { text: string }) => text).reverse();

test('dreams written offline wait in two tabs, and arrive once each though replies are lost', async ({
  page,
  context,
  user,
}) => {
  const otherTab = await context.newPage();
  await otherTab.goto('/dreams');
  await expect(shown(otherTab, 'Henüz rüya yok')).toBeVisible();
  await context.setOffline(true);
  await leaveInOutbox(page, DREAMS);
  for (const tab of [page, otherTab]) await expect(unsentRows(tab)).toHaveCount(3);
  await expectAccessible(otherTab);
  expect(await textsOf(user)).toEqual([]);

  let lost = 0;
  await context.route('**/api/dreams', (route) =>
    lost++ < 2 ? route.fetch().then(() => route.abort()) : route.continue(),
  );
  await context.setOffline(false);
  await expect(dreamRows(otherTab)).toHaveCount(3);
  for (const tab of [page, otherTab]) await expect(unsentRows(tab)).toHaveCount(0);
  expect(await textsOf(user)).toEqual(DREAMS);
});

test('one that meets the daily limit stays as a draft, with the reason', async ({ page, context, user }) => {
  await Promise.all(Array.from({ length: 9 }, () => user.sendDream()));
  await context.setOffline(true);
  await leaveInOutbox(page, DREAMS.slice(0, 2));
  await context.setOffline(false);
  await expect(unsentRows(page)).toHaveText([/Taslak · Günlük sınıra ulaştın/]);

  await page.reload();
  await unsentRows(page).click();
  await button(page, 'Taslağı aç').click();
  await expect(field(page, 'Rüyan')).toHaveValue(DREAMS[1]);
  expect(await textsOf(user)).toHaveLength(10);
});

test('two accounts in turn: her waiting dream outlasts her session, and goes to her alone', async ({
  page,
  context,
  server,
  user,
}) => {
  const other = await server.api.signUp();
  await context.setOffline(true);
  await leaveInOutbox(page, DREAMS.slice(0, 1));
  await user.post('/auth/sign-out');
  await context.setOffline(false);
  await expect(button(page, 'Başla')).toBeVisible();

  await signIn(page, other.email);
  await openTab(page, 'Rüyalar');
  await expect(shown(page, 'Henüz rüya yok')).toBeVisible();
  await openTab(page, 'Profil');
  await button(page, 'Çıkış yap').click();
  await button(page, 'Evet, çık').click();
  await expect(button(page, 'Başla')).toBeVisible();

  await signIn(page, user.email);
  await dreamRows(page).click();
  await expectFiveSections(page);
  expect(await textsOf(other)).toEqual([]);
});

test('signing out offline warns, wipes the device, and ends the session on reconnect', async ({
  page,
  context,
  user,
}) => {
  await context.setOffline(true);
  await leaveInOutbox(page, DREAMS.slice(0, 2));
  await openTab(page, 'Profil');
  await button(page, 'Çıkış yap').click();
  await expect(shown(page, 'Gönderilmemiş 2 rüyan var')).toBeVisible();
  await button(page, 'Taslakları sil ve çık').click();
  await expect(button(page, 'Başla')).toBeVisible();
  const keys = () => page.evaluate(() => Object.keys(localStorage));
  expect(await keys()).toEqual(['signed-out']);
  expect(await textsOf(user)).toEqual([]);

  await context.setOffline(false);
  await expect.poll(keys).toEqual([]);
  expect((await user.get('/me')).status).toBe(401);
  expect(await context.cookies()).toEqual([]);
});

test('a picture on the device goes with its dream, and the rest at sign-out', async ({
  page,
  context,
  user,
}) => {
  const keptPictures = () =>
    page.evaluate(async () => {
      const result = <T>(request: IDBRequest<T>) =>
        new Promise<T>((done) => (request.onsuccess = () => done(request.result)));
      const database = await result(indexedDB.open('pictures'));
      return result(database.transaction('files').objectStore('files').count());
    });
  for (const text of DREAMS.slice(0, 2)) {
    const dream = await user.dream({ text });
    const { body } = await user.post(`/dreams/${dream.id}/images`, { style: 'soft_pastel' });
    await user.settled(`/images/${body.id}`);
  }
  await page.goto('/dreams');
  await expect(dreamRows(page).locator('img')).toHaveCount(2);
  expect(await keptPictures()).toBe(2);

  await dreamRows(page).first().click();
  await button(page, 'Görsel oluştur').click();
  await context.setOffline(true);
  await page.getByRole('dialog').getByText('Suluboya').click();
  await expect(page.getByRole('dialog').getByText(/Bağlantı yok/)).toBeVisible();
  await context.setOffline(false);
  await button(page, 'Kapat').click();

  await button(page, 'Rüyayı sil').click();
  await button(page, 'Evet, sil').click();
  await expect.poll(keptPictures).toBe(1);
  await openTab(page, 'Profil');
  await button(page, 'Çıkış yap').click();
  await button(page, 'Evet, çık').click();
  await expect.poll(keptPictures).toBe(0);
});

test('over plain HTTP, as on a home network, she signs in and writes a dream', async ({
  browser,
  server,
}) => {
  const user = await server.api.signUp();
  const origin = 'http://ruya.test';
  const context = await browser.newContext({ baseURL: origin });
  // The name is never looked up: every request is answered by this test's server.
  await context.route('**', async (route) => {
    const response = await route.fetch({ url: route.request().url().replace(origin, server.url) });
    await route.fulfill({ response });
  });
  const page = await context.newPage();
  await signIn(page, user.email);
  expect(await page.evaluate(() => [isSecureContext, 'randomUUID' in crypto])).toEqual([false, false]);
  await writeDream(page, DREAMS[0]);
  await button(page, 'Yorumla').click();
  await expectFiveSections(page);
  await context.unrouteAll({ behavior: 'ignoreErrors' });
  await context.close();
});
