import { CONSENT } from '@ruya/core';
import { expect, newEmail, PASSWORD, test } from './support/fixtures';
import { button, expectAccessible, field, heading, openTab, shown, signIn } from './support/steps';

test('a report tells her what is seen, and survives a lost connection', async ({ page, context, user }) => {
  const { id } = await user.dream();
  await page.goto(`/dream/${id}`);
  await button(page, 'Bu yorumu bildir').click();
  await expect(page.getByText(/Yazdığın rüya eklenmez/)).toBeVisible();
  await expect(button(page, 'Gönder')).toBeDisabled();
  await page.getByRole('radio', { name: 'Kırıcı ya da uygunsuz' }).click();
  await field(page, 'Açıklama (isteğe bağlı)').fill('Beni üzdü.');
  await expectAccessible(page);

  await context.setOffline(true);
  await button(page, 'Gönder').click();
  await expect(page.getByRole('alert').getByText(/Bağlantı yok/)).toBeVisible();
  await context.setOffline(false);
  const filed = page.waitForResponse('**/api/reports');
  await button(page, 'Gönder').click();
  await expect(heading(page, 'Teşekkür ederiz')).toBeVisible();
  expect((await filed).request().postDataJSON()).toEqual({
    subject: { kind: 'dream', id },
    reason: 'offensive',
    comment: 'Beni üzdü.',
  });
});

test('the notice is readable before sign-up and at its own address; consent is not pre-ticked', async ({
  page,
  server,
}) => {
  await page.goto('/privacy');
  await expect(heading(page, 'Hakların')).toBeVisible();
  await expect(page.getByText(/Adını henüz buraya eklememiş/)).toBeVisible();
  await expectAccessible(page);

  await page.goto('/sign-in');
  await openTab(page, 'Yeniyim');
  await button(page, 'Aydınlatma metnini oku').click();
  await expect(heading(page, 'Hangi bilgilerini işliyoruz?')).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveCount(0);

  const email = newEmail();
  await server.api.post('/auth/sign-up', { email, password: PASSWORD });
  await signIn(page, email);
  await expect(page.getByRole('checkbox', { name: CONSENT.text })).not.toBeChecked();
});

test('she withdraws her consent on Profile, and is asked for it again before a note', async ({
  page,
  user,
}) => {
  await openTab(page, 'Profil');
  await page.getByRole('button', { name: /^Açık rıza/ }).click();
  await button(page, 'Rızamı geri al').click();
  await expect(shown(page, 'Şu an rızan yok')).toBeVisible();
  expect((await user.get('/me')).body).toMatchObject({ dataConsent: false, consentedAt: null });

  await openTab(page, 'Ana Sayfa');
  await button(page, 'Mutlu').click();
  await field(page, 'Notun (isteğe bağlı)').fill('Güzel bir gün.');
  await button(page, 'Yorumla').click();
  await button(page, 'Rıza veriyorum').click();
  await expect(heading(page, 'Kristalin')).toBeVisible();
  expect((await user.get('/me')).body).toMatchObject({ dataConsent: true, consentVersion: CONSENT.version });
});

for (const hasProfile of [true, false])
  test(`the deletion page deletes an account ${hasProfile ? 'with' : 'without'} a profile`, async ({
    page,
    server,
  }) => {
    const credentials = {
      email: hasProfile ? (await server.api.signUp()).email : newEmail(),
      password: PASSWORD,
    };
    if (!hasProfile) await server.api.post('/auth/sign-up', credentials);
    await page.goto('/delete-account');
    await expect(heading(page, 'Neler silinir?')).toBeVisible();
    await field(page, 'E-posta').fill(credentials.email);
    await field(page, 'Şifre').fill(PASSWORD);
    await button(page, 'Giriş yap').click();

    await expect(shown(page, credentials.email)).toBeVisible();
    await button(page, 'Hesabı sil').click();
    await field(page, 'Onaylamak için SİL yaz').fill('sil');
    await button(page, 'Hesabı kalıcı olarak sil').click();
    await expect(heading(page, 'Hesabın silindi')).toBeVisible();
    expect((await server.api.post('/auth/sign-in', credentials)).status).toBe(401);
  });
