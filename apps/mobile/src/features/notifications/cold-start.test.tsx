import { renderRouter, screen } from 'expo-router/testing-library';
import { HoroscopeScreen } from '@/features/horoscope/horoscope-screen';
import { JournalLayout } from '@/features/shell/guards';
import { RootLayout } from '@/features/shell/root-layout';
import { serve, signInAs } from '@/testing/app';

jest.mock('@/ui/use-app-fonts', () => ({ useAppFonts: () => true }));
jest.mock('@/device/push', () => ({
  push: {
    isAvailable: () => true,
    onTap: (open: (data: object) => void) => void open({ screen: 'horoscope' }),
  },
}));

test('the tap that starts the app leads through the real router to the horoscope', async () => {
  serve({});
  await signInAs();
  const app = renderRouter({
    _layout: RootLayout,
    '(journal)/_layout': JournalLayout,
    '(journal)/index': () => null,
    '(journal)/horoscope': HoroscopeScreen,
  });
  expect(await screen.findByRole('button', { name: 'Burç: Balık' })).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/horoscope');
  app.unmount();
});
