import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { DREAM, PROFILE, refusal, serve } from '@/testing/app';
import { fitBackButton } from '@/testing/back-button';
import { tokenVault } from '@/testing/device';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications'),
  getLastNotificationResponse: () => null,
}));
jest.mock('@/ui/use-app-fonts', () => ({ useAppFonts: () => true }));

const press = async (name: string | RegExp, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));
const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

test('the whole app: a link while signed out leads to Welcome, then sign-in, setup, Home and the archive', async () => {
  serve({
    'GET /auth/options': () => ({ mail: 'smtp' }),
    'POST /auth/sign-in': () => ({ userId: PROFILE.id, accessToken: 'a', refreshToken: 'r', deviceKey: 'd' }),
    'GET /me': () => refusal(404, 'profile_missing'),
    'PUT /me': ({ body }) => ({ ...PROFILE, ...body }),
    'POST /dreams/search': () => ({ items: [DREAM], nextCursor: null }),
    'GET /dreams/months': () => ({ items: [{ month: '2027-01', count: 1 }] }),
  });
  renderRouter('src/app', { initialUrl: '/dream/new' });

  await press('Başla');
  await type('E-posta', 'deniz@example.test');
  await type('Şifre', 'ay ışığında deniz');
  await press('Giriş yap');

  await type('Adın', 'Işıl');
  await type('Gün', '1');
  await type('Ay', '3');
  await type('Yıl', '1995');
  await press('Kadın', 'radio');
  expect(screen.getByRole('checkbox')).not.toBeChecked();
  await press('Kaydet');

  expect(await screen.findByText(/, Işıl$/)).toBeOnTheScreen();
  expect(tokenVault.write).toHaveBeenCalledWith('r');
  await press('Rüyalar', 'tab');
  expect(await screen.findByRole('radio', { name: 'Ocak 2027' })).toBeOnTheScreen();
});

test('the back button does what the arrow does: from the code, it returns to what she typed', async () => {
  serve({ 'GET /auth/options': () => ({ mail: 'smtp' }), 'POST /auth/link': () => null });
  const pressBack = fitBackButton();
  renderRouter('src/app', { initialUrl: '/welcome' });
  await press('Başla');
  await type('E-posta', 'deniz@example.test');
  await press('E-posta bağlantısıyla gir');
  await screen.findByLabelText('E-postadaki kod');
  await pressBack();
  expect(screen.getByLabelText('E-posta')).toHaveDisplayValue('deniz@example.test');
  await pressBack();
  expect(screen.getByRole('button', { name: 'Başla' })).toBeOnTheScreen();
});
