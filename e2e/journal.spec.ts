import type { Page } from '@playwright/test';
import { addDays, formatDate, turkeyDay } from '@ruya/core';
import { expect, test } from './support/fixtures';
import { button, dreamRows, expectAccessible, field, heading, shown, writeDream } from './support/steps';

const today = turkeyDay(new Date());
const SEA = 'Denizde kocaman bir balina gördüm, çok korktum.';
const SNAKE = 'Ormanda bir yılanla karşılaştım, çok mutluydum.';

const onDevice = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));
const tap = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).click();

test('patterns wait for enough dreams, and every chart leads to the dreams behind it', async ({
  page,
  user,
}) => {
  await user.dream({ text: SNAKE, dreamDate: today });
  await page.reload();
  await tap(page, /^Rüya haritan/);
  await expect(heading(page, 'Harita için henüz erken')).toBeVisible();

  for (const ago of [0, 40, 41, 42]) await user.dream({ text: SEA, dreamDate: addDays(today, -ago) });
  await user.post('/moods', { mood: 'anxious' });
  await page.goto('/dreams');
  await button(page, 'Rüya haritan').click();
  await expect(shown(page, '4 gecede 5 rüya')).toBeVisible();
  await expectAccessible(page);
  for (const [name, rows] of [
    ['Deniz, 4 rüya', 4],
    ['Sevinç, 1 rüya', 1],
    ['Ağır 4', 4],
    [/: 1 ferah, 1 ağır$/, 2],
    [new RegExp(`^${formatDate(today)}, .*, 2 rüya`), 2],
    [/^Kaygılı günler/, 2],
  ] as const) {
    await tap(page, name);
    await expect(dreamRows(page)).toHaveCount(rows);
    await button(page, 'Geri').click();
  }

  await page.goto('/symbols/yilan');
  await expect(dreamRows(page).getByTestId('match')).toHaveText(['yılanla']);
});

test('a dream remembers, and a deleted one leaves no trace on the page or the device', async ({
  page,
  user,
}) => {
  await user.dream({ text: SEA, title: 'Gidecek', dreamDate: today });
  await user.dream({ text: 'Denize karşı oturuyordum, hava güzeldi.', dreamDate: today });
  const { id } = await user.dream({ text: SEA, dreamDate: today });
  await page.goto('/patterns');
  await expect.poll(() => onDevice(page)).toContain('nights');
  await page.goto(`/dream/${id}`);
  await expect(shown(page, 'Bu ay üçüncü kez rüyanda deniz gördün.')).toBeVisible();
  await expect.poll(() => onDevice(page)).toContain('Gidecek');

  await dreamRows(page).first().click();
  await expect(heading(page, 'Gidecek')).toBeVisible();
  await button(page, 'Rüyayı sil').click();
  await button(page, 'Evet, sil').click();
  await expect(shown(page, 'Bu ay ikinci kez rüyanda deniz gördün.')).toBeVisible();
  await expect(dreamRows(page)).toHaveText([/Denize karşı/]);
  await expect.poll(() => onDevice(page)).not.toMatch(/Gidecek|nights/);
});

test('a correction outlives a reload and a lost reply, and keeps the reading until she asks', async ({
  page,
  user,
}) => {
  const { id, summary } = await user.dream();
  await page.goto(`/dream/${id}`);
  await button(page, 'Rüyayı düzelt').click();
  await field(page, 'Rüyan').fill(SNAKE);
  await field(page, 'Başlık (isteğe bağlı)').fill('Orman');
  await page.getByRole('radio', { name: 'Dün' }).click();
  await page.reload();
  await expect(field(page, 'Rüyan')).toHaveValue(SNAKE);
  await page.route(`**/api/dreams/${id}`, async (route) => {
    if (route.request().method() !== 'PATCH') return route.fallback();
    await route.fetch();
    await route.abort();
  });
  await button(page, 'Kaydet').click();
  await expect(shown(page, /^Bağlantı yok\. /)).toBeVisible();
  await page.unroute(`**/api/dreams/${id}`);
  await button(page, 'Kaydet').click();

  await expect(heading(page, 'Orman')).toBeVisible();
  await expect(page.getByRole('link', { name: 'yılanla' })).toBeVisible();
  await expect(shown(page, summary)).toBeVisible();
  expect((await user.get(`/dreams/${id}`)).body.dreamDate).toBe(addDays(today, -1));
  await button(page, 'Yeniden yorumla').click();
  await expect(page.getByRole('link', { name: 'Yılan', exact: true })).toBeVisible();
  await expect(shown(page, summary)).toBeHidden();

  for (const [text, helps] of [
    ['Artık dayanamıyorum, intihar etmek istiyorum.', 1],
    [SNAKE, 0],
  ] as const) {
    await button(page, 'Rüyayı düzelt').click();
    await field(page, 'Rüyan').fill(text);
    await button(page, 'Kaydet').click();
    await expect(heading(page, 'Orman')).toBeVisible();
    await expect(page.getByRole('link', { name: /^112/ })).toHaveCount(helps);
    await expect(heading(page, 'Özet')).toHaveCount(1 - helps);
  }
});

test('search shows the passage with an inflected form, and favourites have their own shelf', async ({
  page,
  user,
}) => {
  await user.dream({ text: `${SEA} ${SNAKE} ${SEA} En sonunda köpeğim geldi.` });
  await user.dream();
  await page.goto('/dreams');
  await field(page, 'Rüyalarında ara').fill('köpek');
  await expect(dreamRows(page)).toHaveText([/… .*köpeğim geldi/]);
  await expect(page.getByTestId('match')).toHaveText('köpeğim');

  await dreamRows(page).click();
  await button(page, 'Favorilere ekle').click();
  await expect(button(page, 'Favorilerden çıkar')).toBeVisible();
  await button(page, 'Geri').click();
  await button(page, 'Aramayı temizle').click();
  await expect(dreamRows(page)).toHaveCount(2);
  await page.getByRole('radio', { name: 'Favoriler' }).click();
  await expect(dreamRows(page)).toHaveText([/balina/]);
});

test('dictation says where her voice goes, survives a pause and keeps what she types', async ({
  page,
  user,
}) => {
  // A stand-in for the browser's recogniser, which would need a microphone and its maker's servers.
  await page.addInitScript(`window.SpeechRecognition = class {
    static available = async () => 'unavailable';
    start() { window.listening = this; }
    stop() { this.onend(); }
    abort() { this.onend(); }
  }`);
  const say = (transcript: string) =>
    page.evaluate(`listening.onresult({ results: [[${JSON.stringify({ transcript })}]] })`);
  await page.reload();
  await writeDream(page, 'Evdeydim.');
  await button(page, 'Sesle anlat').click();
  await expect(shown(page, /konuşma hizmetine .* gönderilir/)).toBeVisible();
  await button(page, 'Tamam, dinle').click();
  await expect(button(page, 'Dinlemeyi bitir')).toBeVisible();
  await say('kapı');
  await field(page, 'Rüyan').press('End');
  await page.keyboard.type(' (mavi)');
  await say('kapı çaldı');
  await page.evaluate(`listening.onerror({ error: 'no-speech' }), listening.onend()`);
  await say('kimse yoktu');
  await button(page, 'Yorumla').click();
  await expect(heading(page, 'Özet')).toBeVisible();
  expect((await user.get('/dreams')).body.items[0].text).toBe('Evdeydim. Kapı çaldı (mavi) kimse yoktu');

  await page.addInitScript('delete window.SpeechRecognition; delete window.webkitSpeechRecognition');
  await page.goto('/dream/new');
  await expect(field(page, 'Rüyan')).toBeFocused();
  await expect(button(page, 'Sesle anlat')).toBeHidden();
});
