// What earlier releases left on the device, recorded from those releases. A sample is never edited: add another.
import { router } from 'expo-router';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { resumeSession } from '@/api';
import { lock } from '@/device/lock';
import { serve } from '@/testing/app';
import { disk, tokenVault } from '@/testing/device';
import firstRelease from '@/testing/stored/1-first-release.json';
import secondRelease from '@/testing/stored/2-outbox-and-lock.json';
// Loading it resumes a session, which must not happen a second time in the middle of a test.
import './root-layout';

jest.mock('@/device/push', () => ({ push: { isAvailable: () => false } }));
jest.mock('@/device/lock', () => ({
  lock: { verify: jest.fn(async () => 'passed'), isAvailable: async () => true, hideFromSwitcher: jest.fn() },
}));
jest.mock('@/ui/use-app-fonts', () => ({ useAppFonts: () => true }));

async function startOffline(sample: Record<string, string>) {
  for (const [key, value] of Object.entries(sample)) disk.set(key, value);
  await tokenVault.write('stored');
  const sent = serve({});
  resumeSession();
  renderRouter('src/app');
  await act(async () => undefined);
  return sent;
}

async function expectAt(path: string, ...texts: (string | RegExp)[]) {
  await act(async () => router.navigate(path));
  for (const text of texts) expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
}

test('the first release’s data opens whole, with no network', async () => {
  const sent = await startOffline(firstRelease);
  expect(sent[0]).toMatchObject({ route: 'POST /auth/refresh', body: { refreshToken: 'stored' } });
  await expectAt('/', /, Işıl$/, 'Kıyıdaki anahtar', 'Yarım kalan rüyan seni bekliyor.');
  await expectAt('/dreams', 'Aralık 2026');
  await expectAt(
    '/dream/d27c573e-5a53-420c-8e3e-297c3de0e828',
    'İyi hissetmeye izin veriyorum. Olanla barış içindeyim.',
  );
  await expectAt(
    '/dream/cf610394-5563-4c77-83bc-55f8003c67cf',
    'Olduğum yerde soluklanıyorum. Sınırlarımı biliyor ve onlara sahip çıkıyorum.',
  );
  await expectAt('/reading/ad8379d0-680d-416a-bb70-4d5d2e2716d3', 'Tılsım Altılısı');
  await expectAt('/horoscope', /Ay bugün özgür ruhlu Yay’da,/);
  await expectAt('/profile', /@example\.test$/);
  await expectAt('/dream/new');
  expect(screen.getByLabelText('Rüyan')).toHaveDisplayValue(
    'Merdivenleri çıkıyordum, ğüşİı 🌙 sonu gelmiyordu',
  );
});

test('the second release’s data opens whole, with its lock and its outbox', async () => {
  await startOffline(secondRelease);
  expect(lock.verify).toHaveBeenCalledTimes(1);
  await expectAt('/', /, Işıl$/, 'Taslak · Günlük sınıra ulaştın', /^Denizin üstünde uçuyordum/);
  await expectAt(
    '/dream/3125ea9f-69c1-40f2-95e7-8f31e56c31f5',
    'Sakinliğe doğru bir adım atıyorum. Merakım bana yol arkadaşlığı ediyor.',
    'Yumuşak Pastel',
  );
  await expectAt('/reading/92581451-e8a9-421e-bb0c-d82daa88cf01', 'Değnek Ası');
  await expectAt('/mood/92ccbd23-4aeb-4ba7-a761-56147c19da19', 'Kendi sularımda sakince yüzüyorum.');
  await expectAt('/results/9b375d0f-c589-4427-b24b-67f7b0a78b4b', 'Hilal');
  await expectAt('/dream/new');
  expect(screen.getByLabelText('Rüyan')).toHaveDisplayValue(/^Merdivenleri çıkıyordum, ğüşİı 🌙/);
});
