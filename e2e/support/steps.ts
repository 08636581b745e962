import AxeBuilder from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';
import { PASSWORD } from './fixtures';

export const button = (page: Page, name: string): Locator => page.getByRole('button', { name, exact: true });
export const heading = (page: Page, name: string): Locator =>
  page.getByRole('heading', { name, exact: true });
export const field = (page: Page, name: string): Locator =>
  page.getByLabel(name, { exact: true }).filter({ visible: true });
export const openTab = (page: Page, name: string): Promise<void> => page.getByRole('tab', { name }).click();

/** Screens behind the current one stay in the page, so these two leave out what is hidden. */
export const shown = (page: Page, text: string | RegExp): Locator => onScreen(page, page.getByText(text));
export const dreamRows = (page: Page): Locator => onScreen(page, page.getByTestId('dream-row'));
export const unsentRows = (page: Page): Locator => onScreen(page, page.getByTestId('unsent-row'));

function onScreen(page: Page, locator: Locator): Locator {
  return locator.and(page.locator(':not([aria-hidden=true] *)')).filter({ visible: true });
}

export async function signIn(page: Page, email: string, password = PASSWORD): Promise<void> {
  await page.goto('/sign-in');
  await field(page, 'E-posta').fill(email);
  await field(page, 'Şifre').fill(password);
  await button(page, 'Giriş yap').click();
}

export async function signUp(page: Page, email: string): Promise<void> {
  await page.goto('/');
  await button(page, 'Başla').click();
  await openTab(page, 'Yeniyim');
  await field(page, 'E-posta').fill(email);
  await field(page, 'Şifre').fill(PASSWORD);
  await button(page, 'Hesap oluştur').click();
}

export async function typeBirthDate(page: Page, dayMonthYear: string): Promise<void> {
  const parts = dayMonthYear.split('.');
  for (const [i, name] of ['Gün', 'Ay', 'Yıl'].entries()) await field(page, name).fill(parts[i]!);
}

export async function setUpProfile(page: Page, birthDate = '5.3.1995'): Promise<void> {
  await field(page, 'Adın').fill('Işıl');
  await typeBirthDate(page, birthDate);
  await page.getByRole('radio', { name: 'Kadın' }).click();
  await page.getByRole('checkbox').click();
  await button(page, 'Kaydet').click();
  await expect(button(page, 'Rüyanı yaz')).toBeVisible();
}

/** From Home, up to but not including "Yorumla". */
export async function writeDream(page: Page, text: string): Promise<void> {
  await button(page, 'Rüyanı yaz').click();
  await field(page, 'Rüyan').fill(text);
}

export async function expectFiveSections(page: Page): Promise<void> {
  for (const name of ['Özet', 'Semboller', 'Psikolojik mesaj', 'Mistik rehberlik', 'Olumlama']) {
    await expect(heading(page, name)).toBeVisible({ timeout: 30_000 });
  }
}

/** What axe finds serious or critical. The app has no frames, so axe's quicker single-page mode sees it all. */
export async function seriousFindings(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

export async function expectAccessible(page: Page): Promise<void> {
  expect(await seriousFindings(page)).toEqual([]);
}
