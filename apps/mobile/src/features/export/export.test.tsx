import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { PROFILE, renderSignedIn, serve } from '@/testing/app';
import { ExportRow } from './export-row';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: { list: () => [] } },
  Directory: jest.fn(),
  File: Object.assign(jest.fn(), { downloadFileAsync: jest.fn() }),
}));

test('the zip reaches the share sheet, after a lost connection and an expired token', async () => {
  serve({ 'POST /auth/refresh': () => ({ userId: PROFILE.id, accessToken: 'access-2' }) });
  const download = jest
    .mocked(File.downloadFileAsync)
    .mockRejectedValueOnce(new Error('Unable to download a file: timed out'))
    .mockRejectedValueOnce(new Error('Unable to download a file: response has status: 401'))
    .mockResolvedValue({ uri: 'file:///cache/ruya.zip' } as File);
  await renderSignedIn(<ExportRow />);
  fireEvent.press(screen.getByText('Defterimi dışa aktar'));
  await screen.findByText(/Bağlantı yok/);
  expect(shareAsync).not.toHaveBeenCalled();
  fireEvent.press(screen.getByText('Defterimi dışa aktar'));
  await waitFor(() => expect(shareAsync).toHaveBeenCalledWith('file:///cache/ruya.zip', expect.anything()));
  expect(download.mock.lastCall![2]).toEqual({ headers: { authorization: 'Bearer access-2' } });
});
