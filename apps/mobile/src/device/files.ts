import { File, Paths } from 'expo-file-system';
import { DownloadFailure } from './download-failure';
import { sharing } from './libraries';
import type { DeviceFiles } from './types';

/** expo-file-system tells a refusal's status only in its message, on both systems. */
const STATUS = /response has status:? (\d+)/;

export const files: DeviceFiles = {
  async deliverZip(url, name, headers) {
    const { shareAsync } = sharing.load();
    // Another app may still read it after the sheet has closed, so it stays until the next one, sign-out or the archive's deletion.
    for (const earlier of Paths.cache.list()) if (/^ruya-.*\.zip$/.test(earlier.name)) earlier.delete();
    const zip = await File.downloadFileAsync(url, new File(Paths.cache, name), { headers }).catch(
      (error: Error) =>
        Promise.reject(new DownloadFailure(Number(STATUS.exec(error.message)?.[1]) || undefined)),
    );
    await shareAsync(zip.uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' });
    return 'offered';
  },
};
