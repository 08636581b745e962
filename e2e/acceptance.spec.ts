import { DISCLAIMER } from '@ruya/core';
import { expect, modelTest, newEmail, test } from './support/fixtures';
import {
  button,
  dreamRows,
  expectFiveSections,
  field,
  heading,
  openTab,
  setUpProfile,
  shown,
  signUp,
  writeDream,
} from './support/steps';

const DREAM =
  'Gece vakti bir deniz kıyısındaydım. Annem uzaktan bana el sallıyordu, elimde eski bir anahtar vardı. ' +
  'Birden kumların arasından bir yılan çıktı ama nedense hiç korkmadım; içim epey rahattı, gülümsedim.';

test('1. Empty archive', async ({ page, user }) => {
  expect((await user.get('/dreams')).body.items).toEqual([]);
  await openTab(page, 'Rüyalar');
  await expect(heading(page, 'Henüz rüya yok')).toBeVisible();
  await button(page, 'İlk rüyanı yaz').click();
  await expect(field(page, 'Rüyan')).toBeFocused();
});

test('2. Dream interpretation', async ({ page, user }) => {
  expect(DREAM).toHaveLength(200);
  await writeDream(page, DREAM);
  await button(page, 'Yorumla').click();
  await expectFiveSections(page);

  const [dream] = (await user.get('/dreams')).body.items;
  for (const text of [
    dream.summary,
    dream.symbols[0].meaning,
    dream.psychMessage,
    dream.guidance,
    dream.affirmation,
  ]) {
    await expect(shown(page, text)).toBeVisible();
  }
  for (const text of ['BALIK BURCU İÇİN', 'Sözlük yorumu', DISCLAIMER])
    await expect(shown(page, text)).toBeVisible();

  await button(page, 'Geri').click();
  await openTab(page, 'Rüyalar');
  await expect(dreamRows(page)).toHaveCount(1);
});

test('3. Short dream', async ({ page, user }) => {
  await writeDream(page, 'Yılan gördüm'.slice(0, 10));
  await expect(button(page, 'Yorumla')).toBeDisabled();
  await expect(shown(page, 'En az 20 karakter')).toBeVisible();
  await expect(shown(page, /Neredeydin/)).toBeVisible();
  expect((await user.get('/dreams')).body.items).toEqual([]);
});

modelTest('4. Model outage', async ({ page, user, standIn }) => {
  standIn.answerNext(503, 503);
  await writeDream(page, DREAM);
  await button(page, 'Yorumla').click();
  await expect(button(page, 'Sözlüğe göre yorumla')).toBeVisible();
  expect((await user.get('/dreams')).body.items).toMatchObject([{ status: 'failed' }]);

  await button(page, 'Tekrar dene').click();
  await expectFiveSections(page);
  await expect(shown(page, 'Yapay zekâ yorumu')).toBeVisible();
  expect((await user.get('/dreams')).body.items).toMatchObject([{ status: 'ready' }]);
});

test('11. Account deletion', async ({ page, user }) => {
  for (const title of ['Bir', 'İki']) await user.dream({ title });
  const asked = await user.post(`/dreams/${(await user.dream()).id}/images`, { style: 'mystical' });
  const { url } = await user.settled(`/images/${asked.body.id}`);
  expect((await page.request.get(url)).status()).toBe(200);
  await page.goto('/dreams');
  await expect(dreamRows(page)).toHaveCount(3);

  await openTab(page, 'Profil');
  await button(page, 'Hesabı sil').click();
  await expect(button(page, 'Hesabı kalıcı olarak sil')).toBeDisabled();
  await field(page, 'Onaylamak için SİL yaz').fill('SİL');
  await button(page, 'Hesabı kalıcı olarak sil').click();
  await expect(button(page, 'Başla')).toBeVisible();
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);

  expect((await page.request.get(url)).status()).toBe(404);

  // The identity is gone too, so she comes back with the same address as someone new.
  await signUp(page, user.email);
  await setUpProfile(page);
  await openTab(page, 'Rüyalar');
  await expect(heading(page, 'Henüz rüya yok')).toBeVisible();
});

test('a new user signs up, writes a dream, and finds it after the server restarts', async ({
  page,
  server,
}) => {
  await signUp(page, newEmail());
  await setUpProfile(page);
  await writeDream(page, DREAM);
  await button(page, 'Yorumla').click();
  await expectFiveSections(page);

  await server.restart();
  // Without the phone's own copy, the dream can only come from the server.
  await page.goto('/api/health');
  await page.evaluate(() =>
    Object.keys(localStorage).forEach((key) => key !== 'user' && localStorage.removeItem(key)),
  );
  await page.goto('/dreams');
  await dreamRows(page).click();
  await expectFiveSections(page);
});
