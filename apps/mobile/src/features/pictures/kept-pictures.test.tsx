import { act, screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { currentSession, endSession, KEEP_OFFLINE } from '@/api';
import { pictureStore } from '@/device/picture-store';
import { PROFILE, renderSignedIn, serve, signInAs } from '@/testing/app';
import { ServerPicture } from './server-picture';
import { pictureFile } from './use-picture-file';

const linksOf = (n: number, signature = 'good') => ({
  id: `5b0c7a3e-6f0d-4b53-9d55-0f6f4f1d2a1${n}`,
  url: `/full?${signature}`,
  thumbnailUrl: `/small?${signature}`,
});
const download = jest.spyOn(File, 'downloadFileAsync');
const stored = async () => (await pictureStore.list()).map(({ name }) => name.slice(-5)).sort();
const filesInCache = () => Paths.cache.list().filter((entry) => !(entry instanceof Directory));

beforeEach(async () => {
  serve({});
  await signInAs(PROFILE);
  // As on Android, where a failed download leaves a part behind.
  download.mockReset().mockImplementation(async (url, file: File) => {
    file.write('picture');
    if (!url.endsWith('good')) throw new Error('UnableToDownload');
    return file;
  });
});

test('a picture is fetched once, and shown from the phone after its address has expired', async () => {
  const uri = await pictureFile(linksOf(1), 'full');
  await renderSignedIn(<ServerPicture image={linksOf(1, 'expired')} size="full" label="Rüyan" />);
  expect(await screen.findByLabelText('Rüyan')).toHaveProp('source', { uri });
  expect(uri).toMatch(/^file:/);
  expect(download).toHaveBeenCalledTimes(1);
});

test('an expired address is signed anew, and a failed download leaves no part behind', async () => {
  const details = { dreamId: 'a', style: 'mystical', status: 'ready', maker: null, storagePath: null };
  const renewed = { ...linksOf(1), ...details, createdAt: PROFILE.createdAt };
  serve({ [`GET /images/${renewed.id}`]: () => renewed });
  await pictureFile(linksOf(1, 'expired'), 'full');
  await expect(pictureFile(linksOf(2, 'cut'), 'full')).rejects.toMatchObject({ kind: 'offline' });
  expect(await stored()).toEqual(['1.jpg']);
  expect(filesInCache()).toEqual([]);
});

test('offline, the small copy stands in for the large one', async () => {
  const uri = await pictureFile(linksOf(1), 'thumbnail');
  await renderSignedIn(<ServerPicture image={linksOf(1, 'cut')} size="full" label="Rüyan" />);
  expect(await screen.findByLabelText('Rüyan')).toHaveProp('source', { uri });
});

test('a picture goes with the last reply that names it, and all go at sign-out', async () => {
  const { client } = currentSession().cache;
  for (const n of [1, 2]) {
    await client.prefetchQuery({ queryKey: [n], queryFn: () => linksOf(n), meta: KEEP_OFFLINE });
    await pictureFile(linksOf(n), 'full');
  }
  client.removeQueries({ queryKey: [1] });
  await waitFor(async () => expect(await stored()).toEqual(['2.jpg']), { timeout: 10_000 });

  new File(Paths.cache, 'ruya-defteri.jpg').write('shared');
  const late = pictureFile(linksOf(3), 'full');
  await act(async () => endSession({ keepDrafts: true }));
  await late.catch(() => null);
  expect(await stored()).toEqual([]);
  expect(filesInCache()).toEqual([]);
});

test('past the bound the oldest go', async () => {
  for (const n of [1, 2, 3]) await pictureFile(linksOf(n), 'full');
  const heavy = [2, 1, 3, 4].map((n) => ({ name: `${linksOf(n).id}.jpg`, bytes: 30e6, savedAt: n }));
  jest.spyOn(pictureStore, 'list').mockResolvedValueOnce(heavy);
  await pictureFile(linksOf(4), 'full');
  expect(await stored()).toEqual(['3.jpg', '4.jpg']);
});
