import { DAY_MS, DISCLAIMER, formatDate, type Horoscope } from '@ruya/core';
import { expect, test } from './support/fixtures';
import { button, expectAccessible, heading, openTab, shown } from './support/steps';

test('Home shows her day, and the horoscope switches period and sign', async ({ page, user }) => {
  const read = async (path: string): Promise<Horoscope> => (await user.get(`/horoscopes/${path}`)).body;
  const daily = await read('pisces/daily');
  await expect(page.getByTestId('today-horoscope')).toContainText(daily.parts.title);
  await page.getByTestId('today-horoscope').click();
  await expect(heading(page, daily.parts.title)).toBeVisible();
  await expect(shown(page, daily.parts.love)).toBeVisible();
  await expect(shown(page, 'Geleceği bildirmez')).toBeVisible();
  await expectAccessible(page);

  await openTab(page, 'Haftalık');
  await expect(heading(page, (await read('pisces/weekly')).parts.title)).toBeVisible();
  await expect(heading(page, 'Haftanın dönüm günleri')).toBeVisible();
  await button(page, 'Burç: Balık').click();
  await page.getByRole('radio', { name: 'Aslan' }).click();
  await expect(heading(page, (await read('leo/weekly')).parts.title)).toBeVisible();

  await button(page, 'Geri').click();
  await openTab(page, 'Burç ve Kart');
  await expect(page.getByTestId('daily-horoscope')).toContainText(daily.parts.title);
  await expectAccessible(page);
});

test('the next day with no connection, the last text shows with its date', async ({ page, user }) => {
  const { parts, periodStart } = (await user.get('/horoscopes/pisces/daily')).body as Horoscope;
  await expect(page.getByTestId('today-horoscope')).toContainText(parts.title);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain(parts.title);
  await page.route('**/api/**', (route) => route.abort());
  await page.clock.setFixedTime(Date.now() + DAY_MS);
  await page.goto('/horoscope');
  await expect(shown(page, `Aşağıdaki yorumun tarihi: ${formatDate(periodStart)}`)).toBeVisible();
  await expect(heading(page, parts.title)).toBeVisible();
});

test('a browser says that the notification goes to phones, and keeps her wish', async ({ page, user }) => {
  await openTab(page, 'Profil');
  await expect(shown(page, 'yalnızca telefon uygulamasına gelir')).toBeVisible();
  await page.getByRole('switch', { name: 'Sabah bildirimi' }).click();
  await expect.poll(async () => (await user.get('/me')).body.notifyDaily).toBe(true);
});

test('the teasers on Home and on "Burç ve Kart" have the disclaimer, once', async ({ page, user }) => {
  const { parts } = (await user.get('/horoscopes/pisces/daily')).body as Horoscope;
  await expect(shown(page, parts.title)).toBeVisible();
  await expect(shown(page, DISCLAIMER)).toHaveCount(1);
  await openTab(page, 'Burç ve Kart');
  await expect(page.getByTestId('daily-horoscope')).toBeVisible();
  await expect(shown(page, DISCLAIMER)).toHaveCount(1);
});
