import { download, fetchFile } from './share.web';
import type { DeviceGallery } from './types';

export const gallery: DeviceGallery = { save: async (uri) => download(await fetchFile(uri)) };
