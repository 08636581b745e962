import { isRunningInExpoGo } from 'expo';
import type { NotificationResponse } from 'expo-notifications';
import { Platform } from 'react-native';
import { notifications } from './libraries';
import type { DevicePush } from './types';

/** As `defaultChannel` in app.json. */
const CHANNEL = 'default';
const CHANNEL_NAME = 'Günün burcu';
const SHOWN_QUIETLY = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

/** On Android `granted` stays true when she has only switched the app's notifications off; `status` does not. */
const allows = ({ status }: { status: string }): boolean => status === 'granted';

export const push: DevicePush = {
  // In Expo Go on Android the import itself throws.
  isAvailable: () => notifications.isLinked() && !(Platform.OS === 'android' && isRunningInExpoGo()),
  isPermitted: async () => allows(await notifications.load().getPermissionsAsync()),

  async askPermission() {
    const { AndroidImportance, requestPermissionsAsync, setNotificationChannelAsync } = notifications.load();
    // Android 13 asks only once the app has a channel.
    if (Platform.OS === 'android')
      await setNotificationChannelAsync(CHANNEL, {
        name: CHANNEL_NAME,
        importance: AndroidImportance.DEFAULT,
      });
    // A needless request pauses the app on Android, and its return would lead here again.
    return (await push.isPermitted()) || allows(await requestPermissionsAsync());
  },

  token: async () => (await notifications.load().getExpoPushTokenAsync()).data,

  onTap(open) {
    const library = notifications.load();
    library.setNotificationHandler({ handleNotification: async () => SHOWN_QUIETLY });
    const follow = (response: NotificationResponse | null): void => {
      if (!response) return;
      // Or the next sign-in would follow the same tap again.
      library.clearLastNotificationResponse();
      open(response.notification.request.content.data ?? {});
    };
    follow(library.getLastNotificationResponse());
    const subscription = library.addNotificationResponseReceivedListener(follow);
    return () => subscription.remove();
  },
};
