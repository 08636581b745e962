import type { Page, Request } from '@playwright/test';

export const MOST_SCRIPT_BYTES = 900_000;

export interface FirstLoad {
  /** Bodies as they crossed the wire, to a browser that accepts gzip and nothing better. */
  scriptBytes: number;
  allBytes: number;
  otherHosts: string[];
}

/** Opens the app in a page that has never seen it, and weighs all that it fetches until it falls quiet. */
export async function weighFirstLoad(page: Page, url: string): Promise<FirstLoad> {
  const requests: Request[] = [];
  page.on('request', (request) => request.url().startsWith('http') && requests.push(request));
  await page.setExtraHTTPHeaders({ 'accept-encoding': 'gzip' });
  await page.goto(url, { waitUntil: 'networkidle' });
  await page.getByRole('button', { name: 'Başla' }).waitFor();

  const isOurs = (request: Request): boolean => new URL(request.url()).origin === url;
  const load = { scriptBytes: 0, allBytes: 0 };
  for (const request of requests.filter(isOurs)) {
    const { responseBodySize } = await request.sizes();
    load.allBytes += responseBodySize;
    if (request.resourceType() === 'script') load.scriptBytes += responseBodySize;
  }
  return { ...load, otherHosts: requests.filter((each) => !isOurs(each)).map((each) => each.url()) };
}
