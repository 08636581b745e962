import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { PROFILE, serve, signInAs } from '@/testing/app';
import { files } from './files';
import { gallery } from './gallery';
import { isLinked } from './linked';
import { lock } from './lock';
import { share } from './share';

function mockFatalImport() {
  throw new Error('Metro would end the app here');
}

jest.mock('@/ui/use-app-fonts', () => ({ useAppFonts: () => true }));
jest.mock('expo-local-authentication', () => mockFatalImport());
jest.mock('expo-media-library', () => mockFatalImport());
jest.mock('expo-notifications', () => mockFatalImport());
jest.mock('expo-screen-capture', () => mockFatalImport());
jest.mock('expo-sharing', () => mockFatalImport());
jest.mock('expo-speech-recognition', () => mockFatalImport());
jest.mock('react-native-google-mobile-ads', () => mockFatalImport());
jest.mock('react-native-view-shot', () => mockFatalImport());

beforeEach(() => jest.mocked(isLinked).mockReturnValue(false));

test('what needs a missing module fails without importing it, and a lock stays shut', async () => {
  const tries = [
    () => share.picture('file:///a.jpg'),
    () => share.capture(null, { width: 1, height: 1 }),
    () => gallery.save('file:///a.jpg'),
    () => files.deliverZip('/export', 'ruya.zip', {}),
    () => lock.verify('device'),
  ];
  for (const attempt of tries) await expect(attempt()).rejects.toThrow('This build lacks');
});

test('a build with none of the optional modules starts, and opens Profile and the page for a dream', async () => {
  serve({ 'GET /me': () => PROFILE });
  await signInAs();
  renderRouter('src/app', { initialUrl: '/profile' });
  expect(await screen.findByRole('switch', { name: /Defteri kilitle/ })).toBeDisabled();
  fireEvent.press(screen.getByRole('tab', { name: 'Ana Sayfa' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Rüyanı yaz' }));
  expect(await screen.findByLabelText('Rüyan')).toBeOnTheScreen();
});
