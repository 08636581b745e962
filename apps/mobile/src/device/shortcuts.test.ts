import { renderHook } from '@testing-library/react-native';
import { addListener, setItems } from 'expo-quick-actions';
import { router } from 'expo-router';
import { Platform, Settings } from 'react-native';
import { SHORTCUTS } from '@/features/shell/shortcuts';
import { useShortcuts } from './shortcuts';

jest.mock('expo-router', () => ({ router: { navigate: jest.fn() } }));
jest.mock('expo-quick-actions', () => ({
  initial: process.env.EXPO_OS === 'android' ? { id: '/cards/daily' } : undefined,
  setItems: jest.fn(async () => undefined),
  addListener: jest.fn(),
}));

const pick = (id: string) => jest.mocked(addListener).mock.calls[0][0]({ id, title: '' });
const opened = () => jest.mocked(router.navigate).mock.calls.flat();

function openJournal() {
  const journal = renderHook(() => useShortcuts(SHORTCUTS));
  jest.runOnlyPendingTimers();
  return journal;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(router.navigate).mockClear();
});
afterEach(() => jest.useRealTimers());

test('the shortcut that started the app is followed, once', () => {
  if (Platform.OS === 'ios') Settings.set({ pickedShortcut: '/cards/daily' });
  openJournal().unmount();
  openJournal();
  expect(opened()).toEqual(['/cards/daily']);
});

test('one picked while the journal is shut waits for it; an unknown one leads nowhere', () => {
  pick('/dream/new');
  expect(opened()).toEqual([]);
  openJournal();
  pick('/cards/daily');
  pick('/elsewhere');
  expect(opened()).toEqual(['/dream/new', '/cards/daily']);
});

test('only Android is given them at run time', () => {
  openJournal();
  const titles = jest.mocked(setItems).mock.lastCall?.[0].map(({ title }) => title);
  expect(titles).toEqual(Platform.select({ android: ['Rüyanı yaz', 'Günün kartı'] }));
});
