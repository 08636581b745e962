import type { MoodEntry } from '@ruya/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { currentSession } from '@/api';
import { SignOutSheet } from '@/features/profile/leaving-sheets';
import { PROFILE, refusal, renderSignedIn, serve, signInAs } from '@/testing/app';
import { hasUnsentNote, saveMoodDraft } from './draft';
import { EntryScreen } from './entry-screen';
import { EntryView } from './entry-view';
import { MoodScreen } from './mood-screen';

jest.mock('expo-router', () => ({
  router: { replace: jest.fn(), canGoBack: () => true, back: jest.fn() },
  useLocalSearchParams: () => ({ id: 'first' }),
}));
jest.mock('expo-haptics', () => ({ impactAsync: async () => undefined, ImpactFeedbackStyle: {} }));

const NOTE = 'Notun (isteğe bağlı)';
const ENTRY: MoodEntry = {
  id: 'first',
  userId: PROFILE.id,
  mood: 'anxious',
  note: null,
  interpretation: null,
  affirmation: null,
  crystal: 'Ametist',
  crystalMeaning: 'Dinginliğin simgesidir.',
  crystalLook: { shape: 'cluster', color: '#9a68e0' },
  moodDate: '2027-01-05',
  status: 'pending',
  writer: null,
  signAtTime: 'pisces',
  createdAt: '2027-01-05T06:00:00.000Z',
};

const press = (name: string, role = 'button'): void => fireEvent.press(screen.getByRole(role, { name }));

beforeEach(() => saveMoodDraft(PROFILE.id, { mood: null, note: '' }));

test('a note is kept until the server has it', async () => {
  serve({});
  await renderSignedIn(<MoodScreen />);
  press('Kaygılı', 'radio');
  fireEvent.changeText(screen.getByLabelText(NOTE), 'Yarın sunum var.');
  press('Yorumla');
  await screen.findByText(/Yazdıkların burada duruyor/);
  screen.unmount();

  const sent = serve({ 'POST /moods': () => ENTRY });
  await renderSignedIn(<MoodScreen />);
  press('Yorumla');
  await waitFor(() => expect(router.replace).toHaveBeenCalledWith('/mood/first'));
  expect(sent[0]?.body).toEqual({ mood: 'anxious', note: 'Yarın sunum var.' });
  expect(hasUnsentNote(PROFILE.id)).toBe(false);
});

test('a note that is too long is not cut, and cannot be sent', async () => {
  saveMoodDraft(PROFILE.id, { mood: 'sad', note: 'ğ'.repeat(301) });
  await renderSignedIn(<MoodScreen />);
  expect(screen.getByText('En fazla 300 karakter (301 / 300)')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Yorumla' })).toBeDisabled();
});

test('a crisis note gets help before she has picked a mood', async () => {
  await renderSignedIn(<MoodScreen />);
  fireEvent.changeText(screen.getByLabelText(NOTE), 'artık yaşamak istemiyorum');
  expect(await screen.findByRole('link', { name: /^112/ })).toBeOnTheScreen();
});

test('signing out warns of an unsent note', async () => {
  saveMoodDraft(PROFILE.id, { mood: null, note: 'Yarım kaldı' });
  await renderSignedIn(<SignOutSheet onClose={jest.fn()} />);
  expect(screen.getByText('Gönderilmemiş bir yazın var')).toBeOnTheScreen();
});

test('the crystal shows while the model writes, and after it has failed', async () => {
  await renderSignedIn(<EntryView entry={ENTRY} />);
  expect(screen.getByText('Ametist')).toBeOnTheScreen();
  screen.unmount();

  const sent = serve({ 'POST /moods/first/retry': () => ENTRY });
  await renderSignedIn(<EntryView entry={{ ...ENTRY, status: 'failed' }} />);
  expect(screen.getByText('Ametist')).toBeOnTheScreen();
  press('Sözlüğe göre yorumla');
  await waitFor(() => expect(sent[0]?.body).toEqual({ writer: 'lexicon' }));
});

test('in a long line she sees her place, and can take the lexicon’s text', async () => {
  const sent = serve({ 'POST /moods/first/retry': () => ENTRY });
  await renderSignedIn(<EntryView entry={{ ...ENTRY, line: { ahead: 4, seconds: 60 } }} />);
  expect(screen.getByText('Önünde 4 yorum var · yaklaşık 1 dakika')).toBeOnTheScreen();
  press('Sözlüğe göre yorumla');
  await waitFor(() => expect(sent[0]?.body).toEqual({ writer: 'lexicon' }));
});

describe('an entry that the server no longer has', () => {
  const noted = { ...ENTRY, status: 'ready', note: 'Yarın sunum var.' };
  const gone = () => refusal(404, 'not_found', 'Bu ruh hâli kaydı bulunamadı.');
  const history = ['moods', 'history', '2027-01'];
  const listed = () => currentSession().cache.client.getQueryData(history).pages[0].items;

  beforeEach(async () => {
    await signInAs();
    const pages = [{ items: [noted], nextCursor: null }];
    currentSession().cache.client.setQueryData(history, { pages, pageParams: [''] });
  });

  test('is not shown from the device’s copy, and leaves her history', async () => {
    serve({ 'GET /moods/first': gone });
    await renderSignedIn(<EntryScreen />);
    await screen.findByText('Bu ruh hâli kaydı bulunamadı.');
    expect(screen.queryByText(noted.note)).toBeNull();
    expect(listed()).toEqual([]);
  });

  test('counts as deleted when she deletes it', async () => {
    serve({ 'DELETE /moods/first': gone });
    await renderSignedIn(<EntryScreen />);
    press('Kaydı sil');
    press('Evet, sil');
    await waitFor(() => expect(router.back).toHaveBeenCalled());
    expect(listed()).toEqual([]);
  });
});
