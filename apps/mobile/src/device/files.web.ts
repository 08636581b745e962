import { DownloadFailure } from './download-failure';
import { download } from './share.web';
import type { DeviceFiles } from './types';

const cutOff = (): Promise<never> => Promise.reject(new DownloadFailure());

export const files: DeviceFiles = {
  async deliverZip(url, name, headers) {
    const reply = await fetch(url, { headers }).catch(cutOff);
    if (!reply.ok) throw new DownloadFailure(reply.status);
    // A browser keeps a large blob on disk.
    return download(new File([await reply.blob().catch(cutOff)], name, { type: 'application/zip' }));
  },
};
