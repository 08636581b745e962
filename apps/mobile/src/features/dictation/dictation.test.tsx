import { act, fireEvent, screen } from '@testing-library/react-native';
import { requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';
import { openDraft } from '@/features/dreams/draft';
import { NewDreamScreen } from '@/features/dreams/new-dream-screen';
import { PROFILE, renderSignedIn } from '@/testing/app';

jest.mock('expo-router', () => ({ router: {} }));
jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const events = new (jest.requireActual('node:events'))();
  const recogniser = {
    events,
    addListener: (name, listener) => ({
      remove: () => events.off(name, listener),
      on: events.on(name, listener),
    }),
    isRecognitionAvailable: jest.fn(),
    getSupportedLocales: jest.fn(),
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    start: jest.fn(),
    stop: jest.fn(),
    abort: jest.fn(() => events.emit('end')),
  };
  const find = (name) =>
    name === 'ExpoSpeechRecognition' ? recogniser : expo.requireOptionalNativeModule(name);
  return { ...expo, requireOptionalNativeModule: find };
});

const native = requireOptionalNativeModule('ExpoSpeechRecognition');
const emit = (name, event?) => act(() => void native.events.emit(name, event));
const hear = (transcript, isFinal = false) => emit('result', { isFinal, results: [{ transcript }] });
const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));
const draft = () => openDraft(PROFILE.id, '2027-01-05').text;

async function startListening() {
  await renderSignedIn(<NewDreamScreen />);
  fireEvent.changeText(screen.getByLabelText('Rüyan'), 'Evdeydim.');
  await press('Sesle anlat');
  await screen.findByText(/gönderilir/);
  expect(native.start).not.toHaveBeenCalled();
  await press('Tamam, dinle');
}

beforeEach(() => {
  jest.clearAllMocks();
  native.isRecognitionAvailable.mockReturnValue(true);
  native.getSupportedLocales.mockResolvedValue({ installedLocales: ['en-US'] });
  native.requestPermissionsAsync.mockResolvedValue({ granted: true });
});

test('dictation is in the draft word by word, goes on after a pause, and ends with the page', async () => {
  await startListening();
  await screen.findByText(/^Dinliyorum/);
  hear('kapı');
  expect(draft()).toBe('Evdeydim. Kapı');
  hear('kapı çaldı', true);
  hear(' açtım');
  emit('error', { error: 'no-speech' });
  emit('end');
  hear('kimse yoktu');
  expect(draft()).toBe('Evdeydim. Kapı çaldı açtım kimse yoktu');
  expect(native.start.mock.calls.map(([{ lang }]) => lang)).toEqual(['tr-TR', 'tr-TR']);
  screen.unmount();
  expect([native.abort.mock.calls.length, native.start.mock.calls.length]).toEqual([1, 2]);
});

test('it stays on the device where that can be asked for, and claims so only where it is known', async () => {
  native.getSupportedLocales.mockResolvedValue({ installedLocales: ['tr-TR'] });
  await renderSignedIn(<NewDreamScreen />);
  await press('Sesle anlat');
  if (Platform.OS === 'ios') await press('Tamam, dinle');
  await screen.findByText(Platform.OS === 'ios' ? /Apple’a gidebilir/ : /cihazdan çıkmıyor/);
  expect(native.start).toHaveBeenCalledWith(expect.objectContaining({ requiresOnDeviceRecognition: true }));
});

test('a recogniser that only ever ends is given up', async () => {
  await startListening();
  await screen.findByText(/^Dinliyorum/);
  jest.spyOn(Date, 'now').mockReturnValue(0);
  for (let i = 0; i < 6; i++) emit('end');
  jest.mocked(Date.now).mockRestore();
  expect(screen.getByText(/duyamıyorum/)).toBeOnTheScreen();
  expect(native.start).toHaveBeenCalledTimes(4);
});

test('a refused microphone is explained', async () => {
  native.requestPermissionsAsync.mockResolvedValue({ granted: false });
  await startListening();
  await screen.findByText(/Mikrofon izni kapalı/);
  expect([draft(), native.start.mock.calls]).toEqual(['Evdeydim.', []]);
});

test('with no recogniser there is no microphone', async () => {
  native.isRecognitionAvailable.mockReturnValue(false);
  await renderSignedIn(<NewDreamScreen />);
  expect(screen.queryByRole('button', { name: 'Sesle anlat' })).toBeNull();
});

test('a permission that she has given is not asked for again', async () => {
  native.getPermissionsAsync.mockResolvedValueOnce({ granted: true });
  await startListening();
  await screen.findByText(/^Dinliyorum/);
  expect(native.requestPermissionsAsync).not.toHaveBeenCalled();
});
