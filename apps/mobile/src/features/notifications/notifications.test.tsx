import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { router } from 'expo-router';
import { Linking, Platform } from 'react-native';
import { NotifyToggle } from '@/features/profile/notify-toggle';
import { PROFILE, renderSignedIn, serve, signInAs } from '@/testing/app';
import { MorningPush } from './morning-push';
import { PushHint } from './push-hint';

jest.mock('expo', () => ({ isRunningInExpoGo: jest.fn() }));
jest.mock('expo-router', () => ({ router: { navigate: jest.fn() } }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getExpoPushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const phone = jest.mocked(Notifications);
const TOKEN = 'ExponentPushToken[abc]';
const TAP = { notification: { request: { content: { data: { screen: 'horoscope' } } } } } as never;

/** She will give this answer to the system's question. */
async function open({ notifyDaily = false, answer = 'granted' } = {}) {
  let profile = { ...PROFILE, notifyDaily };
  let status = 'denied';
  phone.getPermissionsAsync.mockImplementation(async () => ({ status }) as never);
  phone.requestPermissionsAsync.mockImplementation(async () => ({ status: (status = answer) }) as never);
  const sent = serve({
    'GET /me': () => profile,
    'PUT /me': ({ body }) => (profile = { ...profile, ...(body as object) }),
    'PUT /me/push-token': () => new Response(null, { status: 204 }),
  });
  await signInAs(profile);
  await renderSignedIn(
    <>
      <MorningPush />
      <NotifyToggle />
      <PushHint />
    </>,
  );
  await act(() => new Promise((resolve) => setTimeout(resolve, 50)));
  return { tokens: () => sent.filter(({ route }) => route.endsWith('push-token')), saved: () => profile };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(isRunningInExpoGo).mockReturnValue(false);
  phone.getExpoPushTokenAsync.mockResolvedValue({ type: 'expo', data: TOKEN });
  phone.getLastNotificationResponse.mockReturnValue(null);
  phone.addNotificationResponseReceivedListener.mockReturnValue({ remove: jest.fn() });
});

test('the system asks only after she turns it on, and then the token is registered', async () => {
  const { tokens } = await open();
  expect(phone.requestPermissionsAsync).not.toHaveBeenCalled();
  expect(screen.queryByText('Bildirim izni kapalı')).toBeNull();
  fireEvent.press(screen.getByRole('switch'));
  await waitFor(() => expect(tokens()).toMatchObject([{ body: { token: TOKEN } }]));
});

test('a refusal turns the notification off and shows the way to Settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const { tokens, saved } = await open({ notifyDaily: true, answer: 'denied' });
  await waitFor(() => expect(screen.getByRole('switch')).not.toBeChecked());
  fireEvent.press(await screen.findByRole('button', { name: 'Ayarları aç' }));
  expect(openSettings).toHaveBeenCalled();
  expect(saved().notifyDaily).toBe(false);
  expect(tokens()).toEqual([]);
});

test('a phone that gets no token says so, and her wish is kept', async () => {
  phone.getExpoPushTokenAsync.mockRejectedValue(new Error('No "projectId" found.'));
  const { saved } = await open({ notifyDaily: true });
  await screen.findByText(/şu an kaydedemedik/, undefined, { timeout: 10_000 });
  expect(saved().notifyDaily).toBe(true);
});

test('Expo Go has push only on iOS; on Android the library is left alone', async () => {
  jest.mocked(isRunningInExpoGo).mockReturnValue(true);
  await open({ notifyDaily: true });
  const onAndroid = Platform.OS === 'android';
  expect(screen.queryByText(/yalnızca telefon uygulamasına/) !== null).toBe(onAndroid);
  expect(phone.getPermissionsAsync.mock.calls.length === 0).toBe(onAndroid);
});

test('a tap opens the horoscope, from a cold start and while the app runs', async () => {
  phone.getLastNotificationResponse.mockReturnValue(TAP);
  await open();
  expect(jest.mocked(router.navigate).mock.calls).toEqual([['/horoscope']]);
  expect(phone.clearLastNotificationResponse).toHaveBeenCalled();
  phone.addNotificationResponseReceivedListener.mock.lastCall?.[0](TAP);
  expect(router.navigate).toHaveBeenCalledTimes(2);
});
