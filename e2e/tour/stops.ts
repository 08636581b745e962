import type { Page } from '@playwright/test';
import { expect } from '@playwright/test';
import type { Month } from './month';

/** An address, then what is tapped there, by name. */
export type Stop = [path: string, ...taps: (string | RegExp)[]];
export type Stops = Record<string, Stop>;

export const GUEST: Stops = {
  welcome: ['/welcome'],
  'sign-in': ['/sign-in'],
  'sign-up-refused': ['/sign-in', 'Yeniyim', 'Hesap oluştur'],
  link: ['/link#token=sample'],
  'link-broken': ['/link'],
  privacy: ['/privacy'],
  'delete-account': ['/delete-account'],
  'not-found': ['/nowhere'],
};

export const NO_PROFILE: Stops = { setup: ['/setup'] };

export const EMPTY: Stops = {
  home: ['/'],
  dreams: ['/dreams'],
  patterns: ['/patterns'],
  'daily-deck': ['/cards/daily'],
  'cards-history': ['/cards/history'],
  results: ['/results'],
  'mood-history': ['/mood/history'],
  unsent: ['/unsent/gone'],
};

export const journal = (month: Month): Stops => ({
  home: ['/'],
  dreams: ['/dreams'],
  readings: ['/readings'],
  tests: ['/tests'],
  profile: ['/profile'],
  'new-dream': ['/dream/new'],
  dream: [`/dream/${month.dream}`],
  'dream-plain': [`/dream/${month.plainDream}`],
  'dream-blocked': [`/dream/${month.blocked}`],
  correct: [`/correct/${month.dream}`],
  picture: [`/pictures/${month.dream}/${month.image}`],
  patterns: ['/patterns'],
  selection: ['/selection?symbol=deniz'],
  symbols: ['/symbols'],
  symbol: ['/symbols/yilan'],
  horoscope: ['/horoscope'],
  weekly: ['/horoscope?period=weekly'],
  compatibility: ['/compatibility'],
  pair: ['/compatibility?a=pisces&b=scorpio'],
  spreads: ['/cards'],
  deck: ['/cards/love'],
  'daily-card': ['/cards/daily'],
  reading: [`/reading/${month.reading}`],
  'cards-history': ['/cards/history'],
  test: ['/test/kristal'],
  question: ['/test/ay-evresi', /^(Teste başla|Yeniden|Testi)/],
  result: [`/results/${month.result}`],
  results: ['/results'],
  mood: ['/mood'],
  'mood-entry': [`/mood/${month.mood}`],
  'mood-history': ['/mood/history'],
  'edit-profile': ['/account/edit'],
  password: ['/account/password'],
});

export const sheets = (month: Month): Stops => ({
  date: ['/dream/new', 'Başka gün'],
  styles: [`/dream/${month.plainDream}`, 'Görsel oluştur'],
  'delete-dream': [`/dream/${month.dream}`, 'Rüyayı sil'],
  report: [`/dream/${month.dream}`, /bildir/i],
  signs: ['/compatibility', /^Senin burcun/],
  story: [`/results/${month.result}`, 'Hikâye olarak paylaş'],
  about: ['/profile', 'Yorumlar hakkında'],
  privacy: ['/profile', 'Aydınlatma metni'],
  consent: ['/profile', /^Açık rıza/],
  'sign-out': ['/profile', 'Çıkış yap'],
  'delete-account': ['/profile', 'Hesabı sil'],
});

/** Opens a stop and waits until it has drawn. With `settle` off, it may still be loading. */
export async function visit(page: Page, [path, ...taps]: Stop, settle = true): Promise<void> {
  await page.goto(path);
  await page.getByRole('heading').or(page.getByRole('button')).first().waitFor();
  if (settle) await expect(page.getByRole('progressbar', { name: 'Yükleniyor' })).toHaveCount(0);
  for (const name of taps) {
    const control = (['button', 'tab', 'radio'] as const).map((role) => page.getByRole(role, { name }));
    await control
      .reduce((all, one) => all.or(one))
      .first()
      .click();
  }
}
