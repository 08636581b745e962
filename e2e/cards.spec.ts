import type { Locator, Page } from '@playwright/test';
import { DISCLAIMER, type Reading } from '@ruya/core';
import { expect, modelTest, test } from './support/fixtures';
import { button, expectAccessible, heading, openTab, shown } from './support/steps';

const faceDown = (page: Page): Locator => page.getByRole('button', { name: /kartı çevir$/ });

test('7. Daily card stability', async ({ page, user }) => {
  await page.getByTestId('daily-card').click();
  await button(page, 'Kartımı çek').click();
  await faceDown(page).click();
  const name = await page.getByTestId('card-meaning').getByRole('heading').innerText();
  await expect(shown(page, DISCLAIMER)).toBeVisible();

  await button(page, 'Geri').click();
  await expect(page.getByTestId('daily-card')).toContainText(name);

  // The address that the icon's shortcut opens, with nothing remembered on the device.
  await page.evaluate(() =>
    Object.keys(localStorage).forEach((key) => key.includes('cache') && localStorage.removeItem(key)),
  );
  await page.goto('/cards/daily');
  await expect(heading(page, name)).toBeVisible();
  await expect(button(page, 'Kartımı çek')).toHaveCount(0);
  expect((await user.get('/readings')).body.items).toMatchObject([{ cards: [{ name }] }]);
});

test('a spread is turned card by card, and stays readable offline', async ({ page, context, user }) => {
  await openTab(page, 'Burç ve Kart');
  await page.getByRole('button', { name: 'Aşk açılımı' }).click();
  await button(page, 'Kartlarımı çek').click();
  await expect(faceDown(page)).toHaveCount(3);
  const [reading]: [Reading] = (await user.get('/readings')).body.items;

  await faceDown(page).first().click();
  await expect(page.getByTestId('card-meaning')).toHaveCount(1);
  await button(page, 'Hepsini çevir').click();
  for (const { name, meaning } of reading.cards) {
    await expect(heading(page, name)).toBeVisible();
    await expect(shown(page, meaning)).toBeVisible();
  }
  await expect(heading(page, 'Balık için yorum')).toBeVisible();
  await expect(shown(page, 'Sözlük yorumu')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Geri').click();
  await button(page, 'Açılımların').click();
  await expect(page.getByTestId('reading-row')).toHaveCount(1);
  await context.setOffline(true);
  await page.getByTestId('reading-row').click();
  await expect(shown(page, reading.question)).toBeVisible();
});

test('with motion on, hasty taps draw one spread', async ({ page, user }) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await page.goto('/cards/energy');
  await button(page, 'Deste').click({ clickCount: 3 });
  await expect(faceDown(page)).toHaveCount(3);
  expect((await user.get('/readings')).body.items).toHaveLength(1);
});

modelTest(
  'when the model fails, the cards stay and the lexicon can write',
  async ({ page, user, standIn }) => {
    standIn.answerNext(503, 503);
    await page.goto('/cards/three');
    await button(page, 'Kartlarımı çek').click();
    await button(page, 'Hepsini çevir').click();
    await expect(page.getByTestId('card-meaning')).toHaveCount(3);
    await button(page, 'Sözlüğe göre yorumla').click();
    await expect(shown(page, 'Sözlük yorumu')).toBeVisible();
    expect((await user.get('/readings')).body.items).toMatchObject([{ status: 'ready' }]);
  },
);
