import type { DreamImage } from '@ruya/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { router } from 'expo-router';
import { getDefaultStore } from 'jotai';
import { Linking, Platform } from 'react-native';
import { adStateAtom } from '@/features/ads/ad-state';
import { FRESH } from '@/features/ads/rule';
import { DREAM, renderSignedIn, serve } from '@/testing/app';
import { DreamPictures } from './dream-pictures';
import { PictureScreen } from './picture-screen';

jest.mock('expo-media-library', () => ({ Asset: { create: jest.fn() }, requestPermissionsAsync: jest.fn() }));
jest.mock('expo-router', () => ({
  router: { push: jest.fn() },
  useLocalSearchParams: () => ({ dream: 'dream', id: 'image' }),
}));
jest.mock('./use-picture-file', () => ({
  pictureFile: async () => 'file:///cache/image.jpg',
  usePictureFile: () => 'file:///cache/image.jpg',
}));

const READY: DreamImage = {
  ...{ id: 'image', dreamId: DREAM.id, style: 'watercolor', status: 'ready', maker: 'illustrator' },
  ...{ url: '/api/full', thumbnailUrl: '/api/small', storagePath: 'image.jpg', createdAt: DREAM.createdAt },
};
const PENDING = { ...READY, status: 'pending', maker: null, url: null, thumbnailUrl: null };
const IMAGES = `/dreams/${DREAM.id}/images`;

const press = async (name: string) => fireEvent.press(await screen.findByRole('button', { name }));

async function save({ granted, android = 29 }: { granted: boolean; android?: number }) {
  if (Platform.OS === 'android') jest.spyOn(Platform, 'Version', 'get').mockReturnValue(android);
  jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted } as never);
  serve({ 'GET /images/image': () => READY });
  await renderSignedIn(<PictureScreen />);
  await press('Galeriye kaydet');
}

beforeEach(() => jest.clearAllMocks());

test('5. Dream image: with the permission, Save adds it to the gallery', async () => {
  await save({ granted: true });
  await screen.findByText('Görsel galerine kaydedildi.');
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
  expect(Asset.create).toHaveBeenCalledWith('file:///cache/image.jpg');
  expect(screen.getByText('İLLÜSTRASYON')).toBeOnTheScreen();
});

test('6. Photo permission denied', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await save({ granted: false });
  await press('Ayarları aç');
  expect(openSettings).toHaveBeenCalled();
  expect(Asset.create).not.toHaveBeenCalled();
});

test('a newer Android asks for nothing, and a save that fails is shown', async () => {
  jest.mocked(Asset.create).mockRejectedValueOnce(new Error('No space'));
  await save({ granted: true, android: 30 });
  await screen.findByText(/Görsel kaydedilemedi/);
  expect(requestPermissionsAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 0 : 1);
});

test('a failed picture is tried again, and one from a model says so', async () => {
  serve({
    'GET /images/image': () => ({ ...PENDING, dreamId: 'dream', status: 'failed' }),
    'POST /images/image/retry': () => ({ ...PENDING, dreamId: 'dream' }),
    'GET /images/image?wait=true': () => ({ ...READY, maker: 'diffusion' }),
  });
  await renderSignedIn(<PictureScreen />);
  await press('Tekrar dene');
  await screen.findByText('YAPAY ZEKÂ GÖRSELİ');
});

test('a style chosen again after a lost reply asks for the same picture', async () => {
  const post = jest.fn().mockRejectedValueOnce(new TypeError('lost')).mockReturnValue(PENDING);
  serve({ [`GET ${IMAGES}`]: () => ({ items: [], left: { dream: 3, today: 5 } }), [`POST ${IMAGES}`]: post });
  await renderSignedIn(<DreamPictures dream={DREAM} />);
  await press('Görsel oluştur');
  await press('Suluboya');
  await screen.findByText(/Bağlantı yok/);
  await press('Suluboya');
  await waitFor(() => expect(router.push).toHaveBeenCalledWith(`/pictures/${DREAM.id}/image`));
  const [first, second] = post.mock.calls.map(([{ body }]) => body);
  expect(first).toEqual({ id: expect.any(String), style: 'watercolor' });
  expect(second).toEqual(first);
});

test('a dream’s picture brings no ad nearer', async () => {
  serve({
    [`GET ${IMAGES}`]: () => ({ items: [], left: { dream: 3, today: 5 } }),
    [`POST ${IMAGES}`]: () => PENDING,
  });
  await renderSignedIn(<DreamPictures dream={DREAM} />);
  await press('Görsel oluştur');
  await press('Suluboya');
  await waitFor(() => expect(router.push).toHaveBeenCalled());
  expect(getDefaultStore().get(adStateAtom)).toEqual(FRESH);
});

test('at the day’s limit no style is offered', async () => {
  serve({ [`GET ${IMAGES}`]: () => ({ items: [READY], left: { dream: 2, today: 0 } }) });
  await renderSignedIn(<DreamPictures dream={DREAM} />);
  await press('Görsel oluştur');
  await screen.findByText('Günlük sınıra ulaştın');
  expect(screen.queryByRole('button', { name: 'Mistik' })).toBeNull();
});
