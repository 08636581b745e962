import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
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

  try {
    const user = await server.api.signUp();
    await user.dream();
    await openAs(page, server, user);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    const devTools = await context.newCDPSession(page);
    const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
    expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);

    const index = join(webDir, 'index.html');
    writeFileSync(index, readFileSync(index, 'utf8').replace('<title>', '<title>Yeni '));
    await addServiceWorker(webDir);
    await page.reload();
    await expect(page).toHaveTitle(/^Yeni /);
    await page.evaluate(async () => {
      const replaced = new Promise((done) =>
        navigator.serviceWorker.addEventListener('controllerchange', done),
      );
      const worker = await (await navigator.serviceWorker.ready).update();
      if (worker.installing ?? worker.waiting) await replaced;
    });

    await expect(dreamRows(page)).toHaveCount(1);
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
  await dreamRows(cold).click();
  await expectFiveSections(cold);

  await cold.goto(server.url);
  await writeDream(cold, 'Dağ başında, hiç çekmeyen bir telefonla yürüyordum.');
  await button(cold, 'Yorumla').click();
  await expect(button(cold, 'Taslağı aç')).toBeVisible();
  await cold.goto(server.url);
  await expect(unsentRows(cold)).toHaveCount(1);
  expect(thrown).toEqual([]);
});
