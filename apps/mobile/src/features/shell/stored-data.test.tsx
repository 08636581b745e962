// What earlier releases left on the device, recorded from those releases. A sample is never edited: add another.
import { router } from 'expo-router';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { resumeSession } from '@/api';
import { serve } from '@/testing/app';
import { disk, tokenVault } from '@/testing/device';
import firstRelease from '@/testing/stored/1-first-release.json';
// Loading it resumes a session, which must not happen a second time in the middle of a test.
import './root-layout';

jest.mock('@/device/push', () => ({ push: { isAvailable: () => false } }));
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
