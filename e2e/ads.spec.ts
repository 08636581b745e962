import { expect, test } from './support/fixtures';
import { button, expectAccessible, field, shown } from './support/steps';

test('a list ends in a house banner that can be reported, and none follows a crisis message', async ({
  page,
  user,
}) => {
  await user.post('/readings', { spread: 'three' });
  await page.goto('/cards/history');
  await expect(page.getByTestId('house-banner')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Reklamı bildir').click();
  await page.getByRole('dialog').getByRole('radio').first().click();
  await button(page, 'Gönder').click();
  await expect(shown(page, 'Bildirimin bize ulaştı')).toBeVisible();

  await page.goto('/dream/new');
  await field(page, 'Rüyan').fill('Artık dayanamıyorum, intihar etmek istiyorum.');
  await button(page, 'Yorumla').click();
  await expect(page.getByRole('link', { name: /^112/ }).first()).toBeVisible();
  await page.goto('/cards/history');
  await expect(page.getByTestId('reading-row')).toBeVisible();
  await expect(page.getByTestId('house-banner')).toHaveCount(0);
});
