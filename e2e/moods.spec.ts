import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { button, expectAccessible, field, heading, shown } from './support/steps';

const NOTE = 'Notun (isteğe bağlı)';

async function logMood(page: Page, mood: string, note = ''): Promise<void> {
  await button(page, mood).click();
  await field(page, NOTE).fill(note);
  await button(page, 'Yorumla').click();
}

test.use({ profile: { birthDate: '1990-01-05' } });

test('10. Mood', async ({ page, user }) => {
  await logMood(page, 'Kaygılı');
  await expect(heading(page, 'Oğlak için yorum')).toBeVisible();
  const [entry] = (await user.get('/moods')).body.items;
  const expectResult = async (): Promise<void> => {
    for (const part of [entry.interpretation, entry.affirmation])
      await expect(shown(page, part)).toBeVisible();
    await expect(heading(page, entry.crystal)).toBeVisible();
  };
  await expectResult();
  await expectAccessible(page);

  await button(page, 'Geri').click();
  await logMood(page, 'Kaygılı', 'Yarın sunum var.');
  await expectResult();
  await expect(shown(page, 'Yarın sunum var.')).toBeVisible();
  expect((await user.get('/moods')).body.items).toEqual([{ ...entry, note: 'Yarın sunum var.' }]);
});

test('a note outlives a reload and a lost connection, and a crisis note gets help offline', async ({
  page,
  context,
  user,
}) => {
  const note = 'Artık yaşamak istemiyorum';
  await button(page, 'Üzgün').click();
  await field(page, NOTE).fill(note);
  await page.reload();
  await expect(field(page, NOTE)).toHaveValue(note);
  await expect(page.getByRole('radio', { name: 'Üzgün' })).toBeChecked();
  await expectAccessible(page);

  await context.setOffline(true);
  await button(page, 'Yorumla').click();
  await expect(page.getByRole('link', { name: /^112/ })).toBeVisible();
  await button(page, 'Kapat').click();
  await expect(shown(page, /Bağlantı yok\. Yazdıkların burada/)).toBeVisible();

  await context.setOffline(false);
  await button(page, 'Yorumla').click();
  await expect(heading(page, 'Ruh hâlin')).toBeVisible();
  await expect(heading(page, 'Yalnız değilsin')).toBeVisible();
  await expect(heading(page, 'Kristalin')).toBeHidden();
  expect((await user.get('/moods')).body.items).toMatchObject([{ status: 'blocked', note }]);
});

test('the history shows her moods on the calendar, opens one offline, and deletes it', async ({
  page,
  context,
  user,
}) => {
  await user.post('/moods', { mood: 'tired' });
  const { body: entry } = await user.post('/moods', { mood: 'happy', note: 'Deniz kenarında yürüdüm.' });
  await page.goto('/mood/history');
  const rows = page.getByTestId('mood-row').filter({ visible: true });
  await expect(page.getByRole('button', { name: /: Yorgun, Mutlu$/ })).toBeVisible();
  await expect(rows).toHaveCount(2);
  await expectAccessible(page);
  await button(page, 'Önceki ay').click();
  await expect(heading(page, 'Bu ayda kayıt yok')).toBeVisible();
  await button(page, 'Sonraki ay').click();

  await context.setOffline(true);
  await rows.filter({ hasText: 'Mutlu' }).click();
  await expect(shown(page, entry.interpretation)).toBeVisible();
  await context.setOffline(false);

  await button(page, 'Kaydı sil').click();
  await button(page, 'Evet, sil').click();
  await expect(page.getByRole('button', { name: /: Yorgun$/ })).toBeVisible();
  await expect(rows).toHaveCount(1);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Deniz kenarında');
});
