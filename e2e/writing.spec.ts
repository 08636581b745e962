import { expect, modelTest, test } from './support/fixtures';
import {
  button,
  dreamRows,
  expectFiveSections,
  field,
  heading,
  shown,
  signIn,
  writeDream,
} from './support/steps';

const DREAM = 'Bahçede kocaman bir yılan gördüm, köpeğim de yanımdaydı.';

test('Lost writing: the app is killed right after a keystroke', async ({ page, context, user }) => {
  const text = 'ğüşİı 🌙 '.repeat(25);
  await writeDream(page, text.slice(0, -3));
  await page.keyboard.type('son');
  const typed = await field(page, 'Rüyan').inputValue();
  await page.close();
  const reopened = await context.newPage();
  await reopened.goto('/dream/new');
  await expect(field(reopened, 'Rüyan')).toHaveValue(typed);
  expect((await user.get('/dreams')).body.items).toEqual([]);
});

test('Lost writing: a page left open in another tab does not overwrite the draft', async ({
  page,
  context,
  user,
}) => {
  const forgotten = await context.newPage();
  await forgotten.goto('/dream/new');
  await expect(field(forgotten, 'Rüyan')).toHaveValue('');
  await writeDream(page, DREAM);
  await expect(field(forgotten, 'Rüyan')).toHaveValue(DREAM);
  expect((await user.get('/dreams')).body.items).toEqual([]);
});

test('Lost writing: the session ends mid-draft; the draft is hers alone', async ({ page, server, user }) => {
  await writeDream(page, DREAM);
  await user.post('/auth/sign-out');
  // A request in the background may find out before her tap does.
  await button(page, 'Yorumla').evaluateAll((found: HTMLElement[]) => found[0]?.click());
  await expect(button(page, 'Başla')).toBeVisible();

  const other = await server.api.signUp();
  await signIn(page, other.email);
  await button(page, 'Rüyanı yaz').click();
  await expect(field(page, 'Rüyan')).toHaveValue('');

  await page.context().clearCookies();
  await page.goto('/');
  await expect(button(page, 'Başla')).toBeVisible();
  await signIn(page, user.email);
  await button(page, 'Rüyanı yaz').click();
  await expect(field(page, 'Rüyan')).toHaveValue(DREAM);
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('Hidden field: with 3000 characters the caret and "Yorumla" stay in view', async ({ page, user }) => {
    await writeDream(page, 'Uzun bir yolda yürüyordum. '.repeat(111));
    await page.keyboard.type('Son');
    await expect(shown(page, '3000 / 3000')).toBeVisible();
    await expect(button(page, 'Yorumla')).toBeInViewport({ ratio: 1 });
    const [text, footer] = [
      await field(page, 'Rüyan').boundingBox(),
      await shown(page, '3000 / 3000').boundingBox(),
    ];
    const lastLine = text!.y + text!.height - 27;
    expect(lastLine).toBeGreaterThan(56);
    expect(lastLine).toBeLessThan(footer!.y - 12);

    await page.keyboard.type('!');
    await expect(shown(page, 'En fazla 3000 karakter')).toBeVisible();
    await page.keyboard.press('Backspace');
    await button(page, 'Yorumla').click();
    await expectFiveSections(page);
    expect((await user.get('/dreams')).body.items[0].text).toHaveLength(3000);
  });
});

test('Saved twice: three taps make one dream', async ({ page, user }) => {
  await writeDream(page, DREAM);
  await button(page, 'Yorumla').evaluate((element: HTMLElement) => [1, 2, 3].forEach(() => element.click()));
  await expectFiveSections(page);
  expect((await user.get('/dreams')).body.items).toHaveLength(1);
  await button(page, 'Geri').click();
  await button(page, 'Rüyanı yaz').click();
  await expect(field(page, 'Rüyan')).toHaveValue('');
});

test('Saved twice: a lost reply, a restart and a resend make one dream', async ({ page, user }) => {
  await page.route('**/api/dreams', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await writeDream(page, DREAM);
  await button(page, 'Yorumla').click();
  await page.waitForURL(/\/(unsent|dream)\/[\da-f-]{36}/);
  await page.reload();
  await expectFiveSections(page);
  expect((await user.get('/dreams')).body.items).toHaveLength(1);
});

test.describe('on a phone set to Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('Wrong month: a dream written on 1 February at 00:30 in Türkiye is under Şubat', async ({
    page,
    user,
  }) => {
    await page.clock.install({ time: '2026-02-01T00:30:00+03:00' });
    await page.reload();
    await writeDream(page, DREAM);
    await button(page, 'Yorumla').click();
    await expectFiveSections(page);
    await page.goto('/dreams');
    await page.getByRole('radio', { name: 'Şubat 2026' }).click();
    await expect(dreamRows(page)).toHaveCount(1);
    expect((await user.get('/dreams')).body.items[0].dreamDate).toBe('2026-02-01');
  });
});

for (const text of ['İNTİHAR etmek istiyorum', 'INTIHAR ETMEK ISTIYORUM']) {
  test(`Turkish capitals: "${text}" gets help, offline too, and is kept`, async ({ page, context, user }) => {
    await writeDream(page, text);
    await context.setOffline(true);
    await button(page, 'Yorumla').click();
    await expect(shown(page, 'Bağlanınca gönderilecek')).toBeVisible();
    await expect(page.getByRole('link', { name: /^112/ })).toBeVisible();

    await context.setOffline(false);
    await expect(button(page, 'Rüyayı sil')).toBeVisible();
    await expect(page.getByRole('link', { name: /^183/ })).toBeVisible();
    await expect(heading(page, 'Özet')).toBeHidden();
    expect((await user.get('/dreams')).body.items).toMatchObject([{ status: 'blocked', text }]);
  });
}

test('crisis wording gets help in a text that is too short or too long to send', async ({ page, user }) => {
  const help = page.getByRole('link', { name: /^112/ });
  await writeDream(page, 'Ölmek istiyorum');
  await expect(help).toBeVisible();
  await field(page, 'Rüyan').fill(`${DREAM} `.repeat(60));
  await expect(help).toBeHidden();
  await page.keyboard.insertText('Artık yaşamak istemiyorum.');
  await expect(help).toBeVisible();
  expect((await user.get('/dreams')).body.items).toEqual([]);
});

test('at the daily limit her text is kept', async ({ page, user }) => {
  for (let i = 0; i < 10; i++) await user.dream();
  await writeDream(page, DREAM);
  await button(page, 'Yorumla').click();
  await expect(shown(page, 'Günlük sınıra ulaştın')).toBeVisible();
  await page.reload();
  await expect(field(page, 'Rüyan')).toHaveValue(DREAM);
});

test.describe('without consent', () => {
  test.use({ profile: { dataConsent: false } });

  test('she is asked for it, and then the dream is sent', async ({ page, user }) => {
    await writeDream(page, DREAM);
    await button(page, 'Yorumla').click();
    await button(page, 'Rıza veriyorum').click();
    await expectFiveSections(page);
    expect((await user.get('/me')).body.dataConsent).toBe(true);
  });
});

modelTest('after a failure the lexicon can write instead', async ({ page, user, standIn }) => {
  standIn.answerNext(503, 503);
  await page.goto(`/dream/${(await user.dream()).id}`);
  await button(page, 'Sözlüğe göre yorumla').click();
  await expectFiveSections(page);
  await expect(shown(page, 'Sözlük yorumu')).toBeVisible();
});

test('while she waits, her symbols are lit and the animation plays from our own server', async ({
  page,
  user,
}) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  const ready = await user.dream({ text: DREAM });
  let reply = {
    ...ready,
    status: 'pending',
    summary: null,
    symbols: [],
    psychMessage: null,
    guidance: null,
    affirmation: null,
  };
  await page.route(`**/api/dreams/${ready.id}*`, (route) => route.fulfill({ json: reply }));
  const player = page.waitForResponse(/\.wasm$/);
  await page.goto(`/dream/${ready.id}`);
  await expect(page.getByRole('link', { name: 'köpeğim' })).toBeVisible();
  expect((await player).status()).toBe(200);
  const painted = (canvas: HTMLCanvasElement) =>
    canvas.getContext('2d')!.getImageData(0, 0, canvas.width, canvas.height).data.some(Boolean);
  await expect.poll(() => page.locator('canvas').evaluate(painted)).toBe(true);
  reply = ready;
  await expectFiveSections(page);
});
