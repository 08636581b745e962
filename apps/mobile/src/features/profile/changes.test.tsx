import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ConsentSheet } from '@/features/privacy/consent';
import { PROFILE, renderSignedIn, serve } from '@/testing/app';
import { EditProfileScreen } from './edit-screen';
import { NotifyToggle } from './notify-toggle';

jest.mock('expo-router', () => ({ router: { canGoBack: () => true, back: jest.fn() } }));

const ELSEWHERE = { displayName: 'Işıl', gender: 'unspecified', signOverride: 'aries' };
const press = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

test.each([
  [
    'the morning push',
    <NotifyToggle />,
    () => fireEvent.press(screen.getByRole('switch')),
    { notifyDaily: true },
  ],
  [
    'her consent',
    <ConsentSheet onGiven={jest.fn()} onClose={jest.fn()} />,
    () => press('Rıza veriyorum'),
    { dataConsent: true },
  ],
  [
    'her name',
    <EditProfileScreen />,
    () => {
      fireEvent.changeText(screen.getByLabelText('Adın'), 'Derya');
      press('Kaydet');
    },
    { displayName: 'Derya' },
  ],
])('changing %s keeps what she has saved on another device', async (_, ui, change, changed) => {
  const latest = { ...PROFILE, ...ELSEWHERE, dataConsent: false };
  const put = jest.fn(({ body }) => ({ ...latest, ...body }));
  serve({ 'GET /me': () => latest, 'PUT /me': put });
  await renderSignedIn(ui);
  change();
  await waitFor(() => expect(put).toHaveBeenCalled());
  const { body } = put.mock.calls[0][0];
  expect(body).toMatchObject({ ...ELSEWHERE, ...changed });
  expect('dataConsent' in body).toBe('dataConsent' in changed);
});
