import { devices } from '@playwright/test';
import { expect, mailTest, newEmail, PASSWORD, test } from './support/fixtures';
import {
  button,
  expectAccessible,
  field,
  heading,
  openTab,
  setUpProfile,
  shown,
  signIn,
  signUp,
  typeBirthDate,
  writeDream,
} from './support/steps';

test('sign-in names what is wrong, and offers a retry when the server can’t be reached', async ({
  page,
  server,
}) => {
  const { email } = await server.api.signUp();
  await signIn(page, 'adres değil');
  await expect(shown(page, 'Geçerli bir e-posta adresi yaz')).toBeVisible();
  await signIn(page, email, 'yanlış şifre');
  await expect(shown(page, 'E-posta adresi ya da şifre yanlış.')).toBeVisible();

  await page.route('**/auth/sign-in', (route) => route.abort(), { times: 1 });
  await signIn(page, ` ${email.toUpperCase()}`);
  await expect(shown(page, 'Giriş şu an yapılamıyor')).toBeVisible();
  await button(page, 'Tekrar dene').click();
  await expect(button(page, 'Rüyanı yaz')).toBeVisible();
});

for (const timezoneId of ['Europe/Istanbul', 'America/Los_Angeles']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('Shifting date: 21 March 1995 is stored as typed, and is Koç', async ({ page }) => {
      await signUp(page, newEmail());
      const saved = page.waitForResponse((response) => response.request().method() === 'PUT');
      await setUpProfile(page, '21.3.1995');
      expect(await (await saved).json()).toMatchObject({ birthDate: '1995-03-21', sign: 'aries' });
    });
  });
}

test('Wrong sign: the edges of the signs, impossible dates, and her own choice', async ({ page, user }) => {
  await page.goto('/account/edit');
  const edges = { '18.2.1990': 'Kova', '19.2.1990': 'Balık', '22.12.1990': 'Oğlak', '19.1.1990': 'Oğlak' };
  for (const [date, sign] of Object.entries(edges)) {
    await typeBirthDate(page, date);
    await expect(shown(page, `Burcun ${sign}`)).toBeVisible();
  }
  for (const [date, error] of Object.entries({
    '30.2.1990': /kontrol eder misin/,
    '1.1.2999': /gelecekte olamaz/,
  })) {
    await typeBirthDate(page, date);
    await button(page, 'Kaydet').click();
    await expect(shown(page, error)).toBeVisible();
  }
  await typeBirthDate(page, '19.1.1990');
  await page.getByRole('button', { name: /^Burcun/ }).click();
  await page.getByRole('radio', { name: 'Yay' }).click();
  await button(page, 'Kaydet').click();
  await expect
    .poll(async () => (await user.get('/me')).body)
    .toMatchObject({ birthDate: '1990-01-19', sign: 'sagittarius' });
});

test('signing out warns of an unsent draft, then wipes the device, in every tab', async ({
  page,
  context,
  user,
}) => {
  await user.dream();
  const otherTab = await context.newPage();
  await otherTab.goto('/dreams');
  await expect(heading(otherTab, 'Rüyalar')).toBeVisible();
  await writeDream(page, 'Yarım kalan bir rüya');
  await button(page, 'Geri').click();
  await openTab(page, 'Profil');
  await button(page, 'Çıkış yap').click();
  await expect(shown(page, 'Gönderilmemiş bir rüyan var')).toBeVisible();
  await button(page, 'Taslağı sil ve çık').click();
  for (const tab of [page, otherTab]) await expect(button(tab, 'Başla')).toBeVisible();
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);
  expect((await user.get('/me')).status).toBe(401);
});

test('she changes her password', async ({ page, server, user }) => {
  await page.goto('/account/password');
  await field(page, 'Yeni şifre').fill('yepyeni bir şifre');
  await field(page, 'Şimdiki şifre').fill('yanlış');
  await button(page, 'Kaydet').click();
  await expect(shown(page, 'Şimdiki şifren yanlış.')).toBeVisible();
  await field(page, 'Şimdiki şifre').fill(PASSWORD);
  await button(page, 'Kaydet').click();
  await expect(heading(page, 'Şifren değişti')).toBeVisible();
  expect(
    (await server.api.post('/auth/sign-in', { email: user.email, password: 'yepyeni bir şifre' })).status,
  ).toBe(200);
});

mailTest(
  'she proves her address with the code, and later resets her password by the link',
  async ({ page, server, standIn }) => {
    const email = newEmail();
    await signUp(page, email);
    await expect(heading(page, 'E-postana bak')).toBeVisible();
    await field(page, 'E-postadaki kod').fill(standIn.lastTo(email)!.code!);
    await button(page, 'Defterimi aç').click();
    await button(page, 'Başka bir hesapla gir').click();

    await button(page, 'Başla').click();
    await field(page, 'E-posta').fill(email);
    await button(page, 'Şifremi unuttum').click();
    await expect(heading(page, 'E-postana bak')).toBeVisible();
    await page.goto(standIn.lastTo(email)!.link!);
    await button(page, 'Defterimi aç').click();
    await expect(shown(page, 'Devam etmek için bir şifre belirle.')).toBeVisible();
    await field(page, 'Şifre').fill('yepyeni bir şifre');
    await button(page, 'Defterimi aç').click();
    await expect(heading(page, 'Seni tanıyalım')).toBeVisible();
    expect((await server.api.post('/auth/sign-in', { email, password: 'yepyeni bir şifre' })).status).toBe(
      200,
    );
  },
);

mailTest(
  'Used-up link: it survives a mail scanner’s two visits, and works once',
  async ({ page, standIn }) => {
    const email = newEmail();
    await page.goto('/sign-in');
    await field(page, 'E-posta').fill(email);
    await button(page, 'E-posta bağlantısıyla gir').click();
    await expect(heading(page, 'E-postana bak')).toBeVisible();
    const open = async () => {
      await page.goto('about:blank');
      await page.goto(standIn.lastTo(email)!.link!);
      await expect(button(page, 'Defterimi aç')).toBeVisible();
    };
    for (let visit = 0; visit < 3; visit++) await open();
    await expect(button(page, 'Uygulamada aç')).toHaveCount(0);
    await button(page, 'Defterimi aç').click();
    await expect(heading(page, 'Seni tanıyalım')).toBeVisible();

    await open();
    await button(page, 'Defterimi aç').click();
    await expect(shown(page, /geçersiz, kullanılmış/)).toBeVisible();
  },
);

mailTest.describe('in a phone’s browser', () => {
  mailTest.use({ userAgent: devices['Pixel 7'].userAgent });

  mailTest('the link is handed to the app unused', async ({ page, context, server, standIn }) => {
    const email = newEmail();
    await server.api.post('/auth/link', { email });
    const link = standIn.lastTo(email)!.link!;
    const token = link.split('#token=')[1];
    await page.goto(link);
    await expect(button(page, 'Tarayıcıda aç')).toBeVisible();
    await expectAccessible(page);

    const browser = await context.newCDPSession(page);
    await browser.send('Page.enable');
    const opened: string[] = [];
    browser.on('Page.frameRequestedNavigation', ({ url }) => opened.push(url));
    await button(page, 'Uygulamada aç').click();
    await expect.poll(() => opened).toEqual([`ruyadefteri://link?token=${token}`]);
    expect((await server.api.post('/auth/redeem', { token })).status).toBe(200);
  });
});

test('a deletion whose reply is lost still wipes the device', async ({ page, context, user }) => {
  await writeDream(page, 'Yarım kalan bir rüya');
  await page.goto('/delete-account');
  await expect(shown(page, user.email)).toBeVisible();
  await context.route('**/api/me', (route) =>
    route.request().method() === 'DELETE' ? route.fetch().then(() => route.abort()) : route.continue(),
  );
  await button(page, 'Hesabı sil').click();
  await field(page, 'Onaylamak için SİL yaz').fill('sil');
  await button(page, 'Hesabı kalıcı olarak sil').click();
  await expect(page.getByRole('alert').getByText(/Bağlantı yok/)).toBeVisible();
  await button(page, 'Hesabı kalıcı olarak sil').click();
  await expect(heading(page, 'Hesabın silindi')).toBeVisible();
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});
