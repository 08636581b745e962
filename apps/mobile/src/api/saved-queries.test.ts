import { ApiFailure, createQueryClient, KEEP_OFFLINE } from '.';
import { queriesToSave } from './saved-queries';

const client = createQueryClient();
const fetched = (name: string, queryFn: () => unknown, meta: object = KEEP_OFFLINE) =>
  client.prefetchQuery({ queryKey: [name], queryFn, meta, staleTime: 0, retry: false });
const saved = () =>
  Object.fromEntries(queriesToSave(client).map(({ queryKey, state }) => [queryKey, state.data]));

afterEach(() => client.clear());

test('of an archive too long for the device the newest pages are kept, and the rest still has room', async () => {
  const pages = Array.from({ length: 100 }, (_, page) => ({ page, text: 'ü'.repeat(50_000) }));
  await fetched('moods', () => ['huzurlu']);
  await fetched('archive', () => ({ pages, pageParams: pages.map(({ page }) => page) }));
  const { archive, moods } = saved();
  expect(archive.pages).toEqual(pages.slice(0, 23));
  expect(archive.pageParams).toHaveLength(23);
  expect(moods).toEqual(['huzurlu']);
});

test('what was deleted elsewhere, or is not marked, is not kept; what only failed to refresh is', async () => {
  await fetched('search', () => 'text', {});
  for (const name of ['deleted', 'unreached']) await fetched(name, () => 'text');
  await fetched('deleted', () => Promise.reject(new ApiFailure('refused', { status: 404 })));
  await fetched('unreached', () => Promise.reject(new ApiFailure('offline')));
  expect(saved()).toEqual({ unreached: 'text' });
});
