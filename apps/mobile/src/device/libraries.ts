/* eslint-disable @typescript-eslint/no-require-imports -- each is loaded at its first use */
import type * as Biometrics from 'expo-local-authentication';
import type * as MediaLibrary from 'expo-media-library';
import type * as Notifications from 'expo-notifications';
import type * as ScreenCapture from 'expo-screen-capture';
import type * as Sharing from 'expo-sharing';
import type * as ViewShot from 'react-native-view-shot';
import { isLinked } from './linked';

interface Library<T> {
  isLinked(): boolean;
  /** Throws where the build lacks it. */
  load(): T;
}

/** An import throws without its native module, and Metro then ends the app whatever would catch it. */
function library<T>(nativeModule: string, load: () => T): Library<T> {
  return {
    isLinked: () => isLinked(nativeModule),
    load() {
      if (!isLinked(nativeModule)) throw new Error(`This build lacks ${nativeModule}`);
      return load();
    },
  };
}

export const biometrics = library<typeof Biometrics>('ExpoLocalAuthentication', () =>
  require('expo-local-authentication'),
);
export const mediaLibrary = library<typeof MediaLibrary>('ExpoMediaLibraryNext', () =>
  require('expo-media-library'),
);
export const notifications = library<typeof Notifications>('ExpoNotificationsEmitter', () =>
  require('expo-notifications'),
);
export const screenCapture = library<typeof ScreenCapture>('ExpoScreenCapture', () =>
  require('expo-screen-capture'),
);
export const sharing = library<typeof Sharing>('ExpoSharing', () => require('expo-sharing'));
export const viewShot = library<typeof ViewShot>('RNViewShot', () => require('react-native-view-shot'));
