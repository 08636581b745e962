import type { Page } from '@playwright/test';
import type { Compatibility } from '@ruya/core';
import sharp from 'sharp';
import { expect, test } from './support/fixtures';
import { button, expectAccessible, openTab, shown } from './support/steps';

async function pick(page: Page, picker: string, sign: string) {
  await page.getByRole('button', { name: new RegExp(`^${picker}: `) }).click();
  await page.getByRole('dialog').getByRole('radio', { name: sign }).click();
}

test('8. Compatibility', async ({ page, user }) => {
  await openTab(page, 'Burç ve Kart');
  await page.getByTestId('compatibility').click();
  await expect(button(page, 'Senin burcun: Balık')).toBeVisible();

  for (const [first, second, path] of [
    ['Koç', 'Terazi', 'aries/libra'],
    ['Terazi', 'Koç', 'libra/aries'],
  ] as const) {
    await pick(page, 'Senin burcun', first);
    await pick(page, 'Onun burcu', second);
    const pair: Compatibility = (await user.get(`/compatibility/${path}`)).body;
    await expect(shown(page, pair.loveText)).toBeVisible();
    await expect(page.getByRole('img', { name: `100 üzerinden ${pair.score}` })).toBeVisible();
    for (const factor of ['element', 'planet', 'modality'] as const)
      await expect(page.getByTestId(`${factor}-note`)).toContainText(pair[`${factor}Note`]);
  }
  await expect(shown(page, 'Geleceği bildirmez')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Burçların yerini değiştir').click();
  await expect(button(page, 'Senin burcun: Koç')).toBeVisible();
});

test('a Story is a 1080×1920 picture: downloaded, or shared after a fresh tap', async ({ page, user }) => {
  const { headline } = (await user.get('/compatibility/pisces/leo')).body;
  await page.goto('/compatibility?b=leo');
  await button(page, 'Hikâye olarak paylaş').click();
  await expect(page.getByRole('dialog')).toContainText(headline);
  const download = page.waitForEvent('download');
  await button(page, 'Paylaş').click();
  const picture = sharp(await (await download).path());
  expect(await picture.metadata()).toMatchObject({ format: 'jpeg', width: 1080, height: 1920 });
  // Gold lines on violet, not a blank page.
  expect((await picture.stats()).channels[0]!.stdev).toBeGreaterThan(20);

  // A share sheet that finds the first tap stale, and that she closes after the second.
  await page.evaluate(() => {
    const refusals = ['NotAllowedError', 'AbortError'];
    navigator.canShare = () => true;
    navigator.share = async (data) => {
      document.title = `${data?.files?.[0]?.type} ${refusals[0]}`;
      throw new DOMException('', refusals.shift());
    };
  });
  await button(page, 'Paylaş').click();
  await expect(shown(page, 'bir kez daha dokun')).toBeVisible();
  await button(page, 'Paylaş').click();
  await expect(page).toHaveTitle('image/jpeg AbortError');
  await expect(button(page, 'Paylaş')).toBeEnabled();
  await expect(shown(page, /bir kez daha dokun|indirildi|paylaşılamadı/)).toHaveCount(0);
});
