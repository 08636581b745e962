import { STAND_IN_READING } from '../apps/server/src/testing/model-stand-in';
import { expect, modelTest as test } from './support/fixtures';
import { button, expectFiveSections, shown } from './support/steps';

function pauseBefore(before: string) {
  let release = () => {};
  const until = new Promise<void>((resolve) => (release = resolve));
  return { answer: { pause: { before, until } }, release };
}

test('each section appears as soon as it is whole', async ({ page, user, standIn }) => {
  const { answer, release } = pauseBefore('gece konuşma');
  standIn.answerNext(answer);
  await page.goto(`/dream/${(await user.sendDream()).body.id}`);
  await expect(shown(page, STAND_IN_READING.summary)).toBeVisible();
  await expect(shown(page, 'Semboller')).toBeVisible();
  await expect(page.getByText('gündüz sözünü')).toHaveCount(0);
  release();
  await expectFiveSections(page);
  await expect(shown(page, 'Yapay zekâ yorumu')).toBeVisible();
});

test('she sees her place in a long line, and takes the lexicon’s reading', async ({
  page,
  server,
  user,
  standIn,
}) => {
  // A slow text sets the line's pace, whatever this server has written before.
  const slow = { pause: { before: 'summary', until: new Promise((resolve) => setTimeout(resolve, 4000)) } };
  const { answer, release } = pauseBefore('summary');
  standIn.answerNext(slow, answer);
  await user.dream();
  for (let others = 0; others < 4; others++) {
    const other = await server.api.signUp();
    await Promise.all(Array.from({ length: 10 }, () => other.sendDream()));
  }
  await page.goto(`/dream/${(await user.sendDream()).body.id}`);
  await expect(page.getByText('Önünde 40 yorum var')).toBeVisible();
  await button(page, 'Sözlüğe göre yorumla').click();
  await expectFiveSections(page);
  await expect(shown(page, 'Sözlük yorumu')).toBeVisible();
  release();
  // The line empties before the next test plans its answers.
  await user.dream();
});
