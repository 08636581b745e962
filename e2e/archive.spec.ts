import { expect, test } from './support/fixtures';
import { button, dreamRows, expectFiveSections, field, heading, openTab, shown } from './support/steps';

test('Turkish letters: search ignores case and diacritics, and stays out of URLs', async ({ page, user }) => {
  await user.dream({ text: 'İstanbul’da IŞIK gördüm, çok güzeldi.', dreamDate: '2025-12-30' });
  await user.dream();
  const urls: string[] = [];
  page.on('request', (request) => urls.push(request.url()));
  await page.goto('/dreams');
  for (const query of ['istanbul', 'isik']) {
    await field(page, 'Rüyalarında ara').fill('zürafa');
    await expect(heading(page, 'Böyle bir rüya bulamadık')).toBeVisible();
    await field(page, 'Rüyalarında ara').fill(query);
    await expect(dreamRows(page)).toHaveText([/İstanbul’da/]);
  }
  expect(urls.join()).not.toMatch(/istanbul|isik/);

  await button(page, 'Aramayı temizle').click();
  await expect(dreamRows(page)).toHaveCount(2);
  await page.getByRole('radio', { name: 'Ocak 2026' }).click();
  await expect(dreamRows(page)).toHaveText([/Kıyıda/]);
});

test('a deleted dream leaves the list and the device', async ({ page, user }) => {
  await user.dream({ title: 'Kalacak' });
  await user.dream({ title: 'Gidecek' });
  await page.goto('/dreams');
  await dreamRows(page).filter({ hasText: 'Gidecek' }).click();
  await button(page, 'Rüyayı sil').click();
  await button(page, 'Evet, sil').click();
  await expect(dreamRows(page)).toHaveText([/Kalacak/]);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toMatch(/^(?!.*Gidecek).*Kalacak/);
});

for (const typed of ['sil', 'SIL']) {
  test(`Turkish capitals: "${typed}" confirms deleting the archive`, async ({ page, user }) => {
    await user.dream();
    await page.goto('/dreams');
    await expect(dreamRows(page)).toHaveCount(1);
    await openTab(page, 'Profil');
    await button(page, 'Rüya arşivini sil').click();
    await field(page, 'Onaylamak için SİL yaz').fill(typed);
    await button(page, 'Arşivi kalıcı olarak sil').click();
    await expect(shown(page, 'Rüya arşivin silindi.')).toBeVisible();
    await openTab(page, 'Rüyalar');
    await expect(heading(page, 'Henüz rüya yok')).toBeVisible();
  });
}

test('what she has fetched stays readable after a start with no server', async ({ page, user }) => {
  await user.dream({ title: 'Kıyı' });
  await page.goto('/dreams');
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('Kıyı');
  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await dreamRows(page).click();
  await expectFiveSections(page);
  await expect(shown(page, 'Bağlantı yok')).toBeVisible();
  await page.unroute('**/api/**');
  await expect(shown(page, 'Bağlantı yok')).toBeHidden();
});

test('a symbol in her text leads to its page, and on to the whole dictionary', async ({ page, user }) => {
  const dream = await user.dream({ text: 'RÜYAMDA YILANLAR VARDI, her yerdeydiler.' });
  await page.goto(`/dream/${dream.id}`);
  await page.getByRole('link', { name: 'YILANLAR' }).click();
  await expect(shown(page, (await user.get('/symbols/yilan')).body.question)).toBeVisible();

  await button(page, 'Rüya Sözlüğü').click();
  await field(page, 'Sembol ara').fill('ruyada kopek gormek');
  await page
    .getByRole('link', { name: /^Köpek/ })
    .first()
    .click();
  await expect(heading(page, 'Köpek')).toBeVisible();
});
