import { Platform } from 'react-native';
import { mediaLibrary } from './libraries';
import { localPicture } from './share';
import type { DeviceGallery } from './types';

/** From Android 11 on, an app adds its own pictures without any permission. */
const needsPermission = (): boolean => Platform.OS !== 'android' || Platform.Version < 30;

export const gallery: DeviceGallery = {
  async save(uri) {
    const { Asset, requestPermissionsAsync } = mediaLibrary.load();
    // Only to add: her other photos stay closed to the app.
    if (needsPermission() && !(await requestPermissionsAsync(true, [])).granted) return 'denied';
    await Asset.create(await localPicture(uri));
    return 'saved';
  },
};
