import type { Page } from '@playwright/test';
import { DISCLAIMER, type Test, type TestResult } from '@ruya/core';
import { expect, test } from './support/fixtures';
import { button, expectAccessible, heading, openTab, shown } from './support/steps';

async function answer(page: Page, questions: Test['questions']): Promise<void> {
  for (const { options } of questions)
    await page.getByRole('radio', { name: options[1]!.label, exact: true }).click();
}

test('9. Test result', async ({ page, context, user }) => {
  const { title, questions }: Test = (await user.get('/tests/ay-evresi')).body;
  await openTab(page, 'Testler');
  await page.getByRole('button', { name: title }).click();
  await button(page, 'Teste başla').click();

  // A double tap answers one question, and the way back shows that answer.
  await page.getByRole('radio', { name: questions[0]!.options[0]!.label }).dblclick();
  await expect(heading(page, questions[1]!.text)).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Soru 2 / 6' })).toBeVisible();
  await button(page, 'Önceki soru').click();
  await expect(page.getByRole('radio', { name: questions[0]!.options[0]!.label })).toBeChecked();
  await expectAccessible(page);

  await answer(page, questions);
  await button(page, 'Sonucumu göster').click();
  await expect(shown(page, DISCLAIMER)).toBeVisible();
  const results: TestResult[] = (await user.get('/test-results')).body.items;
  expect(results).toMatchObject([{ testId: 'ay-evresi' }]);
  const result = results[0]!;
  await expect(heading(page, result.title)).toBeVisible();
  await expect(shown(page, result.text)).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Başka bir test seç').click();
  await expect(page.getByRole('button', { name: title })).toContainText(`Sonucun: ${result.title}`);
  await context.setOffline(true);
  await button(page, 'Sonuçların').click();
  await page.getByTestId('result-row').click();
  await expect(shown(page, result.text)).toBeVisible();

  await context.setOffline(false);
  await button(page, 'Hikâye olarak paylaş').click();
  const download = page.waitForEvent('download');
  await button(page, 'Paylaş').click();
  expect((await download).suggestedFilename()).toMatch(/\.jpg$/);
});

test('a reload and a lost reply cost no answer, and save one result', async ({ page, user }) => {
  const { questions }: Test = (await user.get('/tests/kristal')).body;
  await page.goto('/test/kristal');
  await button(page, 'Teste başla').click();
  await answer(page, questions.slice(0, 4));
  await page.reload();
  await button(page, 'Kaldığım yerden devam et').click();
  await answer(page, questions.slice(4));

  await page.route('**/results', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Sonucumu göster').click();
  await expect(page.getByRole('alert')).toContainText('Bağlantı yok');
  await button(page, 'Sonucumu göster').click();
  await expect(shown(page, DISCLAIMER)).toBeVisible();
  expect((await user.get('/test-results')).body.items).toHaveLength(1);
});
