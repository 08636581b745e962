import type { Reading } from '@ruya/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { renderSignedIn, serve } from '@/testing/app';
import { DailyCardTile } from './daily-card-tile';
import { ReadingView } from './reading-view';

jest.mock('expo-router', () => ({ router: { navigate: jest.fn() } }));
jest.mock('expo-haptics', () => ({ impactAsync: jest.fn(async () => undefined), ImpactFeedbackStyle: {} }));

const READING: Reading = {
  id: 'first',
  userId: 'deniz',
  spread: 'daily',
  cards: [
    {
      cardId: 17,
      position: 'Günün kartı',
      positionNote: null,
      name: 'Yıldız',
      keywords: ['umut'],
      meaning: 'Gök açılmış.',
    },
  ],
  text: 'Bugün sana Yıldız eşlik ediyor.',
  question: 'Dileğin ne?',
  readingDate: '2020-01-05',
  status: 'ready',
  writer: 'lexicon',
  signAtTime: 'pisces',
  createdAt: '2020-01-05T06:00:00.000Z',
};

test('a fresh card keeps its meaning until it is turned, with a tap of the motor', async () => {
  serve({ 'GET /readings/first': () => READING });
  await renderSignedIn(<ReadingView known={READING} fresh />);
  expect(screen.queryByText('Gök açılmış.')).toBeNull();
  fireEvent.press(screen.getByLabelText('Günün kartı: kartı çevir'));
  expect(await screen.findByText('Gök açılmış.')).toBeTruthy();
  expect(impactAsync).toHaveBeenCalledTimes(1);
});

test('the tile shows a card on its own day only', async () => {
  jest.useFakeTimers({ now: new Date('2020-01-05T20:59:00Z'), advanceTimers: true });
  serve({ 'GET /readings?spread=daily&limit=1': () => ({ items: [READING], nextCursor: null }) });
  await renderSignedIn(<DailyCardTile />);
  expect(await screen.findByText('Yıldız')).toBeTruthy();
  jest.setSystemTime(new Date('2020-01-05T21:01:00Z'));
  await renderSignedIn(<DailyCardTile />);
  expect(screen.getByText('Kartın seni bekliyor')).toBeTruthy();
  jest.useRealTimers();
});

test.each([
  [30, false],
  [31, true],
])('with %i seconds to wait she sees her place; the lexicon is offered: %s', async (seconds, offered) => {
  const waiting: Reading = { ...READING, status: 'pending', text: null, line: { ahead: 2, seconds } };
  serve({ 'GET /readings/first?wait=true': () => waiting });
  await renderSignedIn(<ReadingView known={waiting} />);
  expect(screen.getByText(/^Önünde 2 yorum var/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Sözlüğe göre yorumla' }) !== null).toBe(offered);
});
