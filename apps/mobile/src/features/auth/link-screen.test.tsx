import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { PROFILE, serve } from '@/testing/app';
import { tokenVault } from '@/testing/device';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications'),
  getLastNotificationResponse: () => null,
}));
jest.mock('@/ui/use-app-fonts', () => ({ useAppFonts: () => true }));

const TOKEN = 'Ab3_x-9.Zq';
const LINK = `ruyadefteri://link?token=${TOKEN}`;

/** The router is given whole addresses, as the system gives them. Returns what opens one while the app runs. */
function start(url: string) {
  let listener: (event: { url: string }) => void;
  const system = jest.requireMock('expo-linking');
  system.getLinkingURL = () => url;
  system.addEventListener = (_, given) => ((listener = given), { remove: jest.fn() });
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(url);
  renderRouter('src/app', { initialUrl: null });
  return (next: string) => act(async () => listener({ url: next }));
}

test.each(['starts the app', 'arrives while she waits for the mail'])(
  'a link that %s signs her in at her tap',
  async (when) => {
    const sent = serve({
      'POST /auth/redeem': () => ({
        userId: PROFILE.id,
        accessToken: 'a',
        refreshToken: 'r',
        deviceKey: 'd',
      }),
      'GET /me': () => PROFILE,
    });
    const redeemed = () => sent.filter(({ route }) => route === 'POST /auth/redeem').map(({ body }) => body);
    if (when === 'starts the app') start(LINK);
    else {
      const open = start('ruyadefteri://sign-in');
      await screen.findByLabelText('E-posta');
      await open(LINK);
    }
    const button = await screen.findByRole('button', { name: 'Defterimi aç' });
    expect(screen.queryByText('Uygulamada aç')).toBeNull();
    expect(redeemed()).toEqual([]);

    fireEvent.press(button);
    expect(await screen.findByText(/, Deniz$/)).toBeOnTheScreen();
    expect(redeemed()).toEqual([{ token: TOKEN }]);
    expect(tokenVault.write).toHaveBeenCalledWith('r');
  },
);
