import { MOST_SCRIPT_BYTES, weighFirstLoad } from './support/first-load';
import { expect, test } from './support/fixtures';

test('the first load is at most 900 KB of gzipped JavaScript, and asks no other host', async ({
  page,
  server,
}) => {
  const { scriptBytes, otherHosts } = await weighFirstLoad(page, server.url);
  expect(scriptBytes).toBeGreaterThan(100_000);
  expect(scriptBytes).toBeLessThanOrEqual(MOST_SCRIPT_BYTES);
  expect(otherHosts).toEqual([]);
});
