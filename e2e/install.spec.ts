import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import type { Client } from '../apps/server/src/testing/client';
import { fillJournal } from '../apps/server/src/testing/full-journal';
import { addServiceWorker } from '../scripts/service-worker';
import { expect, openAs, test as base } from './support/fixtures';
import { startServer } from './support/server';
import { button, dreamRows, expectFiveSections, shown, unsentRows, writeDream } from './support/steps';

// This test has a server of its own, which it stops.
const test = base.extend({ watchdog: undefined, baseURL: undefined });
test.use({ serviceWorkers: 'allow' });

const keptByWorker = (page: Page): Promise<string[]> =>
  page.evaluate(async () => {
    const all = await Promise.all(
      (await caches.keys()).map(async (name) => (await caches.open(name)).keys()),
    );
    return all.flat().map(({ url }) => new URL(url).pathname);
  });

/** A list of each kind, a record that opens from it, and what that record shows. */
async function pagesOf(user: Client) {
  const first = async (path: string) => (await user.get(path)).body.items[0];
  const [reading, mood, result] = await Promise.all(['/readings', '/moods', '/test-results'].map(first));
  return [
    { list: '/cards/history', row: reading.cards[0].name, text: reading.cards[0].meaning },
    { list: '/mood/history', row: 'Kıyı', text: mood.interpretation },
    { list: '/results', row: result.title, text: result.text },
  ];
}

async function openPicture(page: Page): Promise<void> {
  await dreamRows(page).click();
  await expectFiveSections(page);
  await page.getByRole('button', { name: /görseli aç/ }).click();
  const widths = () => page.evaluate(() => Array.from(document.images, ({ naturalWidth }) => naturalWidth));
  await expect.poll(widths).toContain(1080);
}

test('the web app installs, takes a new release, and opens with her journal when the server is gone', async ({
  page,
  context,
}, { outputDir }) => {
  const webDir = join(outputDir, 'web');
  cpSync(process.env.WEB_DIR ?? 'apps/mobile/dist', webDir, {
    recursive: true,
    filter: (file) => !/\.(gz|br)$/.test(file),
  });
  await addServiceWorker(webDir);
  const server = await startServer({ WEB_DIR: webDir });
  const thrown: string[] = [];
  context.on('weberror', (error) => thrown.push(error.error().message));

  let pages;
  try {
    const user = await server.api.signUp();
    await fillJournal(user, 'Kıyı');
    pages = await pagesOf(user);
    await openAs(page, server, user);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    const devTools = await context.newCDPSession(page);
    const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
    expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);

    const index = join(webDir, 'index.html');
    writeFileSync(index, readFileSync(index, 'utf8').replace('<title>', '<title>Yeni '));
    await page.reload({ waitUntil: 'networkidle' });
    await expect(page).toHaveTitle(/^Yeni /);
    // Only once the page is quiet: a request during the handover keeps the old worker alive for minutes.
    await addServiceWorker(webDir);
    await page.evaluate(async () => {
      const replaced = new Promise((done) =>
        navigator.serviceWorker.addEventListener('controllerchange', done),
      );
      const worker = await (await navigator.serviceWorker.ready).update();
      if (worker.installing ?? worker.waiting) await replaced;
    });

    await openPicture(page);
    for (const { list, row } of pages) {
      await page.goto(server.url + list);
      await expect(shown(page, row)).toBeVisible();
    }
    expect((await keptByWorker(page)).filter((path) => path.startsWith('/api'))).toEqual([]);
    await page.close({ runBeforeUnload: true });
  } finally {
    await server.close();
  }

  await context.setOffline(true);
  const cold = await context.newPage();
  await cold.goto(`${server.url}/dreams`);
  await expect(cold).toHaveTitle(/^Yeni /);
  await expect(shown(cold, 'Bağlantı yok')).toBeVisible();
  await openPicture(cold);
  for (const { list, row, text } of pages) {
    await cold.goto(server.url + list);
    await shown(cold, row).click();
    await expect(shown(cold, text)).toBeVisible();
  }

  await cold.goto(server.url);
  await writeDream(cold, 'Dağ başında, hiç çekmeyen bir telefonla yürüyordum.');
  await button(cold, 'Yorumla').click();
  await expect(button(cold, 'Taslağı aç')).toBeVisible();
  await cold.goto(server.url);
  await expect(unsentRows(cold)).toHaveCount(1);
  expect(thrown).toEqual([]);
});
