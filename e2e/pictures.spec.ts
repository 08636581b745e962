import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { unzip } from '../apps/server/src/testing/unzip';
import { expect, test } from './support/fixtures';
import { button, dreamRows, expectAccessible, openTab, shown } from './support/steps';

async function downloaded(page: Page, tap: () => Promise<void>): Promise<Buffer> {
  const [download] = await Promise.all([page.waitForEvent('download'), tap()]);
  return readFile(await download.path());
}

// A browser has no gallery and no photo permission: the app's own tests hold that half, and check 6.
test('5. Dream image', async ({ page, user }) => {
  await page.goto(`/dream/${(await user.dream()).id}`);
  await button(page, 'Görsel oluştur').click();
  await expect(shown(page, /Bugün 5 görsel hakkın var/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Suluboya').click();
  await expect(page.getByAltText('Rüyanın görseli')).toHaveJSProperty('naturalHeight', 1920, {
    timeout: 60_000,
  });
  await expect(shown(page, 'İLLÜSTRASYON')).toBeVisible();
  await expectAccessible(page);

  const saved = await downloaded(page, () => button(page, 'Galeriye kaydet').click());
  expect(await sharp(saved).metadata()).toMatchObject({ format: 'jpeg', width: 1080, height: 1920 });
  await page.evaluate(() =>
    Object.assign(navigator, {
      canShare: () => true,
      share: async ({ files }: ShareData) => void (document.title = `shared ${files?.[0]?.size}`),
    }),
  );
  await button(page, 'Hikâye olarak paylaş').click();
  await expect(page).toHaveTitle(`shared ${saved.length}`);

  await button(page, 'Geri').click();
  await expect(button(page, 'Suluboya: görseli aç')).toBeVisible();
  await button(page, 'Geri').click();
  await openTab(page, 'Rüyalar');
  await expect(dreamRows(page).locator('img')).toHaveJSProperty('naturalWidth', 324);
});

test('one tap exports her journal, as a page on which her text stays text', async ({
  page,
  context,
  user,
}) => {
  const text = 'Denizde ğüşİı 🌙 gördüm, sonra <img src=x onerror="alert(1)"> & </p> diye bir yazı.';
  await user.dream({ text });
  await openTab(page, 'Profil');
  const row = page.getByRole('button', { name: /Defterimi dışa aktar/ });
  await context.setOffline(true);
  await row.click();
  await expect(shown(page, /Bağlantı yok\. İnternetini/)).toBeVisible();
  await context.setOffline(false);
  const files = await unzip(await downloaded(page, () => row.click()));
  expect(JSON.parse(String(files['defter.json'])).dreams).toMatchObject([{ text }]);

  const reader = await context.newPage();
  await reader.setContent(String(files['defter.html']));
  await expect(reader.locator('.hers')).toHaveText(text);
  await expect(reader.locator('img')).toHaveCount(0);
  await expectAccessible(reader);
});
