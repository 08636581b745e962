import * as Biometrics from 'expo-local-authentication';
import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import * as Capture from 'expo-screen-capture';
import { AppState, BackHandler, Keyboard, Modal, Platform } from 'react-native';
import { currentSession } from '@/api';
import { readDraft, saveDraft } from '@/features/dreams/draft';
import { JournalLayout } from '@/features/shell/guards';
import { RootLayout } from '@/features/shell/root-layout';
import { PROFILE, serve, signInAs } from '@/testing/app';
import { fitBackButton } from '@/testing/back-button';
import { Sheet, Text } from '@/ui';
import { keptLockKey } from './lock-key';
import { LockToggle } from './lock-toggle';

jest.mock('@/ui/use-app-fonts', () => ({ useAppFonts: () => true }));
jest.mock('@/device/push', () => ({ push: { isAvailable: () => false } }));
jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(async () => undefined),
  disableAppSwitcherProtectionAsync: jest.fn(async () => undefined),
  enableAppSwitcherProtectionAsync: jest.fn(async () => undefined),
  preventScreenCaptureAsync: jest.fn(async () => undefined),
}));

const prompt = jest.mocked(Biometrics.authenticateAsync);
const passcode = jest.mocked(Biometrics.getEnrolledLevelAsync);
const PASSED = { success: true } as const;
const CANCELLED = { success: false, error: 'user_cancel' } as const;
const SHIELD = Platform.select({
  ios: { on: Capture.enableAppSwitcherProtectionAsync, off: Capture.disableAppSwitcherProtectionAsync },
  android: { on: Capture.preventScreenCaptureAsync, off: Capture.allowScreenCaptureAsync },
});

const watchers = new Set<(state: string) => void>();
const appBecomes = (state: string) => act(async () => [...watchers].forEach((watcher) => watcher(state)));
const press = async (name: string | RegExp, role = 'button') => {
  const target = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(target));
};

async function start(initialUrl: string, { locked = true } = {}) {
  await signInAs();
  if (locked) keptLockKey(PROFILE.id).write('device');
  const app = renderRouter(
    {
      _layout: RootLayout,
      welcome: () => <Text>Hoş geldin</Text>,
      '(journal)/_layout': JournalLayout,
      '(journal)/index': LockToggle,
      '(journal)/dream': () => <Text>Gizli rüya</Text>,
      '(journal)/sheet': () => (
        <Sheet title="Başlık" onClose={jest.fn()}>
          <Text>Gizli not</Text>
        </Sheet>
      ),
    },
    { initialUrl },
  );
  await act(async () => undefined);
  return app;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(AppState.addEventListener).mockImplementation((_, watcher) => {
    watchers.add(watcher);
    return { remove: () => watchers.delete(watcher) };
  });
  passcode.mockResolvedValue(Biometrics.SecurityLevel.SECRET);
  prompt.mockResolvedValue(CANCELLED);
});

test('it is off until she passes the prompt, which a passcode alone can answer', async () => {
  serve({});
  await start('/', { locked: false });
  await waitFor(() => expect(screen.getByRole('switch')).toBeEnabled());
  await press(/Defteri kilitle/, 'switch');
  expect(await screen.findByText(/Kilit kurulamadı/)).toBeOnTheScreen();
  expect(SHIELD.on).not.toHaveBeenCalled();

  prompt.mockResolvedValue(PASSED);
  await press(/Defteri kilitle/, 'switch');
  await waitFor(() => expect(screen.getByRole('switch')).toBeChecked());
  expect(prompt.mock.lastCall[0].disableDeviceFallback).toBeFalsy();
  expect(SHIELD.on).toHaveBeenCalledTimes(1);

  await waitFor(() => expect(screen.getByRole('switch')).toBeEnabled());
  await press(/Defteri kilitle/, 'switch');
  expect(SHIELD.off).toHaveBeenCalledTimes(1);
  await appBecomes('background');
  expect(screen.queryByText('Defterin kilitli')).toBeNull();
});

test('Lock leaks: a link that starts the app shows nothing, and opens once she passes', async () => {
  serve({ 'GET /me': () => PROFILE });
  await start('/dream');
  expect(prompt).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Gizli rüya')).toBeNull();

  prompt.mockResolvedValue(PASSED);
  await press('Kilidi aç');
  expect(await screen.findByText('Gizli rüya')).toBeVisible();
});

test('Lock leaks: switching apps covers the dream, and a link or a sheet stays behind the lock', async () => {
  serve({ 'GET /me': () => PROFILE });
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  prompt.mockResolvedValueOnce(PASSED);
  await start('/dream');
  await appBecomes('inactive');
  expect(screen.queryByText('Gizli rüya')).toBeNull();
  await appBecomes('active');
  expect(screen.getByText('Gizli rüya')).toBeVisible();

  dismiss.mockClear();
  await appBecomes('background');
  await appBecomes('active');
  expect(prompt).toHaveBeenCalledTimes(2);
  expect(dismiss).toHaveBeenCalled();
  expect(screen.queryByText('Gizli rüya')).toBeNull();

  act(() => router.navigate('/sheet'));
  const modal = screen.UNSAFE_getByType(Modal);
  expect(screen.getByText('Gizli not', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(screen.queryByText('Gizli not')).toBeNull();
  // On a phone a modal is a window of its own, so only what is inside it can cover it.
  expect(modal.findAllByProps({ children: 'Defterin kilitli' })).not.toEqual([]);

  prompt.mockResolvedValue(PASSED);
  await press('Kilidi aç');
  expect(screen.getByText('Gizli not')).toBeOnTheScreen();
});

test('cancelling a passcode screen that sends the app to the background does not bring it back', async () => {
  serve({});
  let answer = (_: unknown) => _;
  prompt.mockReturnValue(new Promise((resolve) => (answer = resolve)));
  await start('/dream');
  await appBecomes('background');
  await act(async () => answer(CANCELLED));
  await appBecomes('active');
  expect(prompt).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Defterin kilitli')).toBeVisible();
});

test('a phone whose passcode was removed says so, and lets her in', async () => {
  serve({ 'GET /me': () => PROFILE });
  passcode.mockResolvedValue(Biometrics.SecurityLevel.NONE);
  await start('/dream');
  await press('Kilitsiz devam et');
  expect(await screen.findByText('Gizli rüya')).toBeVisible();
  expect(keptLockKey(PROFILE.id).read()).toBeNull();
});

test('a prompt that breaks opens nothing; she can sign out instead, and her draft stays', async () => {
  serve({ 'POST /auth/sign-out': () => null });
  saveDraft(PROFILE.id, { id: 'a', text: 'Denizdeydim', title: '', dreamDate: '2027-01-05' });
  prompt.mockRejectedValue(new Error('no activity'));
  await start('/dream');
  await press('Açamıyorum');
  await press('Çıkış yap');
  expect(await screen.findByText('Hoş geldin')).toBeVisible();
  expect(currentSession()).toBeNull();
  expect(keptLockKey(PROFILE.id).read()).toBeNull();
  expect(readDraft(PROFILE.id)?.text).toBe('Denizdeydim');
});

test('behind the lock, the back button leaves the app and not her page', async () => {
  serve({ 'GET /me': () => PROFILE });
  const pressBack = fitBackButton();
  const exit = jest.spyOn(BackHandler, 'exitApp').mockReturnValue();
  const app = await start('/', { locked: false });
  act(() => router.push('/dream'));
  act(() => void keptLockKey(PROFILE.id).write('device'));
  await appBecomes('background');
  await appBecomes('active');
  await pressBack();
  expect([exit.mock.calls.length, app.getPathname()]).toEqual([1, '/dream']);
});
