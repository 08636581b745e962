import { expect, test } from './support/fixtures';
import { button, expectAccessible, shown } from './support/steps';

test('the way in has no serious axe finding', async ({ page }) => {
  await page.goto('/dreams');
  await expect(button(page, 'Başla')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Başla').click();
  await expect(button(page, 'Giriş yap')).toBeVisible();
  await expectAccessible(page);
});

test('the journal’s screens have no serious axe finding', async ({ page, user }) => {
  const dream = await user.dream({ title: 'Kıyı' });
  const screens = {
    '/': 'Son rüyaların',
    '/dreams': 'OCAK 2026',
    '/dream/new': 'En az 20 karakter',
    [`/dream/${dream.id}`]: 'Olumlama',
    '/symbols': 'Tümü',
    '/symbols/yilan': 'Gelenekte',
    '/profile': 'Hesabı sil',
    '/account/edit': 'Burcun Balık',
  };
  for (const [path, text] of Object.entries(screens)) {
    await page.goto(path);
    await expect(shown(page, text).first()).toBeVisible();
    await expectAccessible(page);
  }
});
