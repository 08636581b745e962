/* eslint-disable @typescript-eslint/no-require-imports -- in a build that lacks a module, its import throws */
import type * as MediaLibrary from 'expo-media-library';
import { Platform } from 'react-native';
import { localPicture } from './share';
import type { DeviceGallery } from './types';

/** From Android 11 on, an app adds its own pictures without any permission. */
const needsPermission = (): boolean => Platform.OS !== 'android' || Platform.Version < 30;

export const gallery: DeviceGallery = {
  async save(uri) {
    const { Asset, requestPermissionsAsync }: typeof MediaLibrary = require('expo-media-library');
    // Only to add: her other photos stay closed to the app.
    if (needsPermission() && !(await requestPermissionsAsync(true, [])).granted) return 'denied';
    await Asset.create(await localPicture(uri));
    return 'saved';
  },
};
