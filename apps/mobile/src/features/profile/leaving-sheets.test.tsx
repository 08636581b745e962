import { screen } from '@testing-library/react-native';
import { unsavedCorrection } from '@/features/dreams/unsaved-correction';
import { PROFILE, renderSignedIn } from '@/testing/app';
import { SignOutSheet } from './leaving-sheets';

jest.mock('expo-router', () => ({ router: {} }));

test('signing out warns of a correction that she has not saved, and not of one that she undid', async () => {
  unsavedCorrection(PROFILE.id, 'one').write({ text: 'Bahçede iki yılan vardı, biri beyazdı.' });
  unsavedCorrection(PROFILE.id, 'two').write({});
  await renderSignedIn(<SignOutSheet onClose={jest.fn()} />);
  expect(screen.getByText('Gönderilmemiş bir yazın var')).toBeOnTheScreen();
});
