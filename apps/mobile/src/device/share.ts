import { File, Paths } from 'expo-file-system';
import { PixelRatio, Platform } from 'react-native';
import { sharing, viewShot } from './libraries';
import type { DeviceShare } from './types';

/** The share sheet and the gallery take only local files. One name, so that the cache holds only the last picture. */
export async function localPicture(uri: string): Promise<string> {
  if (uri.startsWith('file:')) return uri;
  const file = new File(Paths.cache, 'ruya-defteri.jpg');
  return (await File.downloadFileAsync(uri, file, { idempotent: true })).uri;
}

export const share: DeviceShare = {
  async picture(uri) {
    const { shareAsync } = sharing.load();
    await shareAsync(await localPicture(uri), { mimeType: 'image/jpeg', UTI: 'public.jpeg' });
    return 'offered';
  },

  async capture(view, { width, height }) {
    const { captureRef } = viewShot.load();
    // view-shot takes points on iOS and pixels on Android, and on iOS answers with a bare path.
    const unit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const size = { width: width / unit, height: height / unit };
    const file = await captureRef(view, { ...size, format: 'jpg', quality: 0.92 });
    return file.startsWith('file:') ? file : `file://${file}`;
  },
};
