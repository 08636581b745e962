import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { renderSignedIn } from '@/testing/app';
import { ShareButton, ShareStory, StoryText } from '.';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: {},
  File: Object.assign(jest.fn(), { downloadFileAsync: jest.fn() }),
}));

const press = (name: string) => fireEvent.press(screen.getByRole('button', { name }));
const expectShared = (file: string) =>
  waitFor(() =>
    expect(shareAsync).toHaveBeenLastCalledWith(file, expect.objectContaining({ mimeType: 'image/jpeg' })),
  );

test('a Story is captured at 1080×1920 pixels and handed to the share sheet', async () => {
  const isIos = Platform.OS === 'ios';
  jest.mocked(captureRef).mockResolvedValue(isIos ? '/cache/story.jpg' : 'file:///cache/story.jpg');
  await renderSignedIn(
    <ShareStory>
      <StoryText>Koç ve Terazi</StoryText>
    </ShareStory>,
  );
  press('Hikâye olarak paylaş');
  expect(screen.getByText('Koç ve Terazi')).toBeOnTheScreen();
  expect(screen.getByText(/Eğlence ve sembolik rehberlik/)).toBeOnTheScreen();
  press('Paylaş');
  await expectShared('file:///cache/story.jpg');
  const { width, height } = jest.mocked(captureRef).mock.lastCall![1]!;
  expect([width!, height!].map((side) => side * (isIos ? PixelRatio.get() : 1))).toEqual([1080, 1920]);
});

test('a server’s picture is downloaded first, and a failure is shown until it works', async () => {
  jest
    .mocked(File.downloadFileAsync)
    .mockRejectedValueOnce(new Error('offline'))
    .mockResolvedValue({ uri: 'file:///cache/dream.jpg' } as File);
  await renderSignedIn(<ShareButton label="Paylaş" picture={() => 'https://server.test/dream.jpg'} />);
  press('Paylaş');
  await screen.findByText(/Görsel paylaşılamadı/);
  press('Paylaş');
  await expectShared('file:///cache/dream.jpg');
  await waitFor(() => expect(screen.queryByText(/Görsel paylaşılamadı/)).toBeNull());
});
