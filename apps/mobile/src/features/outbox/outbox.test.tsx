import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { currentSession, endSession, signOut } from '@/api';
import { readDraft, saveDraft } from '@/features/dreams/draft';
import { NewDreamScreen } from '@/features/dreams/new-dream-screen';
import { submitDream } from '@/features/dreams/submit-dream';
import { DREAM, PROFILE, refusal, renderSignedIn, serve, signInAs } from '@/testing/app';
import { disk, storage } from '@/testing/device';
import { readOutbox, reopen, setAside } from './outbox';
import { OutboxSender } from './outbox-sender';
import { UnsentDreams } from './unsent-dreams';

jest.mock('expo-router', () => ({
  router: { push: jest.fn(), replace: jest.fn() },
  useIsFocused: () => true,
  useLocalSearchParams: () => ({}),
}));

const draft = (n: number) => ({
  id: `5b0c7a3e-6f0d-4b53-9d55-0f6f4f1d2a1${n}`,
  text: `${n}. gece yine o eski evdeydim.`,
  title: '',
  dreamDate: '2027-01-05',
});
const queue = (...numbers: number[]) => numbers.forEach((n) => setAside(PROFILE.id, draft(n)));
const left = () => readOutbox(PROFILE.id).map(({ draft, reason }) => [draft.text[0], reason]);
const numberOf = ({ body }) => Number(body.text[0]);
const reconnect = () => act(async () => onlineManager.setOnline(true));
const journal = (
  <>
    <OutboxSender />
    <UnsentDreams />
  </>
);

test('with no connection "Yorumla" moves the dream to the outbox, and frees the page for the next', async () => {
  serve({});
  await renderSignedIn(<NewDreamScreen />);
  fireEvent.changeText(screen.getByLabelText('Rüyan'), draft(1).text);
  fireEvent.press(screen.getByRole('button', { name: 'Yorumla' }));
  await waitFor(() => expect(left()).toEqual([['1', undefined]]));
  await waitFor(() =>
    expect(router.replace).toHaveBeenCalledWith(`/unsent/${readOutbox(PROFILE.id)[0].draft.id}`),
  );
  expect(readDraft(PROFILE.id)).toBeNull();
});

test('with no room for the outbox either, the draft stays', async () => {
  serve({});
  await signInAs();
  saveDraft(PROFILE.id, draft(1));
  storage.write.mockImplementation(() => {
    throw new Error('disk full');
  });
  await expect(submitDream(draft(1), jest.fn())).rejects.toMatchObject({ kind: 'offline' });
  expect(readDraft(PROFILE.id)).toEqual(draft(1));
});

test('a send that fails after she has signed out writes nothing back', async () => {
  let fail = (_: unknown) => _;
  serve({
    'POST /dreams': () => new Promise((_, reject) => (fail = reject)),
    'POST /auth/sign-out': () => null,
  });
  await signInAs();
  const sending = submitDream(draft(1), jest.fn());
  await signOut();
  fail(new TypeError());
  await expect(sending).rejects.toMatchObject({ kind: 'offline' });
  expect([...disk.keys()]).toEqual(['device-key']);
});

test('on reconnect they go in order; a refusal or an error holds up no other', async () => {
  queue(1, 2, 3, 4, 5);
  onlineManager.setOnline(false);
  await renderSignedIn(journal);
  expect(screen.getAllByText('Bağlanınca gönderilecek')).toHaveLength(5);

  const replies = {
    2: refusal(429, 'daily_limit', 'Günlük sınıra ulaştın'),
    3: refusal(500, 'internal'),
    4: refusal(410, 'deleted'),
  };
  const sent = serve({ 'POST /dreams': (request) => replies[numberOf(request)] ?? DREAM });
  await reconnect();
  await waitFor(() => expect(screen.getAllByTestId('unsent-row')).toHaveLength(3));
  expect(sent.map(numberOf)).toEqual([1, 2, 3, 4, 5]);
  expect(left()).toEqual([
    ['2', 'Günlük sınıra ulaştın'],
    ['3', undefined],
    ['4', expect.stringContaining('silmişsin')],
  ]);
  expect(screen.getByText('Taslak · Günlük sınıra ulaştın')).toBeOnTheScreen();

  const again = serve({ 'POST /dreams': () => DREAM });
  act(() => onlineManager.setOnline(false));
  await reconnect();
  await waitFor(() => expect(left()).toHaveLength(2));
  expect(again.map(({ body }) => body.id)).toEqual([draft(3).id]);
});

test('a resend brings the date that she changed here, and spares the title that she gave it elsewhere', async () => {
  const { title, dreamDate } = draft(1);
  setAside(PROFILE.id, { ...draft(1), dreamDate: '2027-01-03', firstSent: { title, dreamDate } });
  const stored = { ...DREAM, title: 'Eski ev' };
  const patch = jest.fn().mockRejectedValueOnce(new TypeError()).mockReturnValue(stored);
  serve({ 'POST /dreams': () => stored, [`PATCH /dreams/${DREAM.id}`]: patch });
  await renderSignedIn(journal);
  await waitFor(() => expect(onlineManager.isOnline()).toBe(false));
  expect(left()).toHaveLength(1);
  await reconnect();
  await waitFor(() => expect(left()).toEqual([]));
  expect(patch.mock.lastCall[0].body).toEqual({ dreamDate: '2027-01-03' });
});

test('they outlast her session, never go to another account, and go when she is back', async () => {
  queue(1, 2);
  const over = () => refusal(401, 'unauthorized');
  serve({ 'POST /dreams': over, 'POST /auth/refresh': over });
  await renderSignedIn(journal);
  await waitFor(() => expect(currentSession()).toBeNull());

  const sent = serve({ 'POST /dreams': () => DREAM });
  await act(() => signInAs({ ...PROFILE, id: 'other' }));
  expect(screen.queryByTestId('unsent-row')).toBeNull();
  act(() => endSession({ keepDrafts: false }));
  expect(sent).toEqual([]);

  await act(() => signInAs());
  await waitFor(() => expect(left()).toEqual([]));
  expect(sent.map(numberOf)).toEqual([1, 2]);
});

test('no writing replaces other writing', () => {
  queue(1);
  setAside(PROFILE.id, { ...draft(2), id: draft(1).id });
  saveDraft(PROFILE.id, draft(3));
  reopen(PROFILE.id, readOutbox(PROFILE.id)[0], 'Yarım');
  expect(readDraft(PROFILE.id)).toEqual(draft(1));
  expect(left()).toEqual([
    ['2', undefined],
    ['3', 'Yarım'],
  ]);
});
