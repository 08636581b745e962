import { DISCLAIMER } from '@ruya/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking } from 'react-native';
import { DREAM, PROFILE, refusal, renderSignedIn, serve } from '@/testing/app';
import { storage } from '@/testing/device';
import { hasUnsentWriting, openDraft } from './draft';
import { DreamScreen } from './dream-screen';
import { NewDreamScreen } from './new-dream-screen';
import { countUnsavedCorrections, unsavedCorrection } from './unsaved-correction';

jest.mock('expo-router', () => ({
  router: { push: jest.fn(), replace: jest.fn(), canGoBack: () => true, back: jest.fn() },
  useLocalSearchParams: () => ({ id: 'one' }),
}));

const type = (text: string) => fireEvent.changeText(screen.getByLabelText('Rüyan'), text);
const send = () => fireEvent.press(screen.getByRole('button', { name: 'Yorumla' }));

describe('a new dream', () => {
  test('is on disk at every keystroke, and gone from it once the server has it', async () => {
    serve({ 'POST /dreams': () => DREAM });
    await renderSignedIn(<NewDreamScreen />);
    type(DREAM.text);
    expect(openDraft(PROFILE.id, '2027-01-05').text).toBe(DREAM.text);
    send();
    await waitFor(() => expect(router.replace).toHaveBeenCalledWith(`/dream/${DREAM.id}`));
    expect(hasUnsentWriting(PROFILE.id)).toBe(false);
  });

  test.each([
    ['blank', '', '2027-02-01'],
    ['begun', 'Denizdeydim', '2027-01-31'],
  ])('on a %s page that was left open overnight has the right day', async (_, begun, dreamDate) => {
    jest.useFakeTimers({ now: new Date('2027-01-31T23:59:30+03:00') });
    await renderSignedIn(<NewDreamScreen />);
    type(begun);
    await act(() => jest.advanceTimersByTimeAsync(60_000));
    type(DREAM.text);
    jest.useRealTimers();
    expect(openDraft(PROFILE.id, '').dreamDate).toBe(dreamDate);
  });

  test('says so when the phone has no room for the draft', async () => {
    await renderSignedIn(<NewDreamScreen />);
    storage.write.mockImplementation(() => {
      throw new Error('disk full');
    });
    type(DREAM.text);
    expect(await screen.findByText(/taslak kaydedilemedi/)).toBeOnTheScreen();
  });

  test('takes a new id when its own is spent, and keeps that one for the next try', async () => {
    const replies = [refusal(409, 'id_taken'), refusal(503, 'busy', 'Çok yoğunuz')];
    const sent = serve({ 'POST /dreams': () => replies.shift() });
    await renderSignedIn(<NewDreamScreen />);
    type(DREAM.text);
    send();
    await screen.findByText('Çok yoğunuz');
    const [first, second] = sent.map(({ body }) => body.id);
    expect(second).not.toBe(first);
    expect(openDraft(PROFILE.id, '2027-01-05')).toMatchObject({ id: second, text: DREAM.text });
  });

  test('that was stored unanswered takes the title that she has given it since', async () => {
    const post = jest
      .fn()
      .mockReturnValueOnce(refusal(504, 'timeout', 'Yanıt gecikti'))
      .mockReturnValue(DREAM);
    const patch = jest.fn(({ body }) => ({ ...DREAM, ...body }));
    serve({ 'POST /dreams': post, [`PATCH /dreams/${DREAM.id}`]: patch });
    await renderSignedIn(<NewDreamScreen />);
    type(DREAM.text);
    send();
    await screen.findByText('Yanıt gecikti');
    fireEvent.changeText(screen.getByLabelText(/^Başlık/), 'Bahçedeki yılan');
    send();
    await waitFor(() => expect(hasUnsentWriting(PROFILE.id)).toBe(false));
    expect(patch.mock.calls.map(([{ body }]) => body)).toEqual([{ title: 'Bahçedeki yılan' }]);
  });

  test('offers help for crisis wording that is too short to send', async () => {
    await renderSignedIn(<NewDreamScreen />);
    jest.mocked(Linking.openURL).mockResolvedValue(true);
    type('ölmek istiyorum');
    fireEvent.press(await screen.findByRole('link', { name: /^112/ }, { timeout: 10_000 }));
    expect(Linking.openURL).toHaveBeenCalledWith('tel:112');
  });
});

test('a pending dream has its symbols lit, and is followed until it is ready', async () => {
  let finish = (_: unknown) => _;
  const pending = {
    ...DREAM,
    status: 'pending',
    summary: null,
    symbols: [],
    psychMessage: null,
    guidance: null,
    affirmation: null,
  };
  const held = new Promise((resolve) => (finish = resolve));
  serve({ 'GET /dreams/one': () => pending, 'GET /dreams/one?wait=true': () => held });
  await renderSignedIn(<DreamScreen />);
  await screen.findByText('Rüyan yorumlanıyor');
  fireEvent.press(screen.getByRole('link', { name: 'yılan' }));
  expect(router.push).toHaveBeenCalledWith('/symbols/yilan');

  finish(DREAM);
  expect(await screen.findByText(DREAM.affirmation)).toBeOnTheScreen();
  expect(screen.getByText('Sözlük yorumu')).toBeOnTheScreen();
});

test('the sections that show before the reading is whole have the disclaimer', async () => {
  const begun = { ...DREAM, status: 'pending', guidance: null, affirmation: null };
  serve({ 'GET /dreams/one': () => begun });
  await renderSignedIn(<DreamScreen />);
  await screen.findByText(DREAM.summary);
  expect(screen.getByText(DISCLAIMER)).toBeOnTheScreen();
});

test('a deletion that is tried again after a lost reply succeeds, and leaves no trace', async () => {
  unsavedCorrection(PROFILE.id, 'one').write({ text: 'Bahçede iki yılan vardı, biri beyazdı.' });
  const deletion = jest
    .fn()
    .mockRejectedValueOnce(new TypeError())
    .mockReturnValue(refusal(404, 'not_found'));
  serve({ 'GET /dreams/one': () => DREAM, 'DELETE /dreams/one': deletion });
  await renderSignedIn(<DreamScreen />);
  fireEvent.press(await screen.findByRole('button', { name: 'Rüyayı sil' }));
  fireEvent.press(screen.getByRole('button', { name: 'Evet, sil' }));
  await screen.findByText(/İnternetini kontrol edip/);
  fireEvent.press(screen.getByRole('button', { name: 'Evet, sil' }));
  await waitFor(() => expect(router.back).toHaveBeenCalled());
  expect(countUnsavedCorrections(PROFILE.id)).toBe(0);
});
