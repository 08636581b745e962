import type { Test, TestResult } from '@ruya/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { useLocalSearchParams } from 'expo-router';
import { refusal, renderSignedIn, serve } from '@/testing/app';
import { ResultScreen } from './result-screen';
import { useResults } from './queries';
import { TestScreen } from './test-screen';

jest.mock('expo-router', () => ({
  router: { replace: jest.fn() },
  useIsFocused: () => true,
  useLocalSearchParams: jest.fn(),
}));

const art = { path: 'M10 10h80v80Z', size: 100, backdrop: 'sea' } as const;
const TEST: Test = {
  ...{ id: 'gece', title: 'Gece misin?', intro: 'Bakalım.', group: 'mystic', art, questionCount: 1 },
  version: 'first',
  questions: [{ text: 'Perde?', options: [{ label: 'Kapalı' }, { label: 'Açık' }] }],
};
const RESULT: TestResult = {
  ...{ id: 'sonuc', userId: 'deniz', testId: 'gece', testTitle: TEST.title, outcomeKey: 'gece', art },
  ...{ title: 'Gece', motto: null, text: 'Sessizliği seversin.', blend: [] },
  takenAt: '2027-01-31T21:30:00.000Z',
};

test('a test that was edited while she answered starts anew, and says why', async () => {
  let version = 'first';
  const sent = serve({
    'GET /tests/gece': () => ({ ...TEST, version }),
    'POST /tests/gece/results': () => refusal(409, 'test_changed'),
  });
  jest.mocked(useLocalSearchParams).mockReturnValue({ id: 'gece' });
  await renderSignedIn(<TestScreen />);
  fireEvent.press(await screen.findByText('Teste başla'));
  fireEvent.press(screen.getByText('Açık'));
  version = 'second';
  fireEvent.press(screen.getByText('Sonucumu göster'));
  expect(await screen.findByText(/soruları değişti/)).toBeTruthy();
  expect(sent.find(({ body }) => body)?.body).toMatchObject({ version: 'first', answers: [1] });
  fireEvent.press(screen.getByText('Teste başla'));
  expect(screen.queryByText('Sonucumu göster')).toBeNull();
});

test('a result that came with her list opens offline, dated by the day in Türkiye', async () => {
  serve({ 'GET /test-results': () => ({ items: [RESULT], nextCursor: null }) });
  const Listed = () => useResults().data && <ResultScreen />;
  jest.mocked(useLocalSearchParams).mockReturnValue({ id: 'sonuc' });
  await renderSignedIn(<Listed />);
  expect(await screen.findByText(RESULT.text)).toBeTruthy();
  expect(screen.getByText('1 ŞUBAT 2027')).toBeTruthy();
});
