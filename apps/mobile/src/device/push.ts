import { isRunningInExpoGo } from 'expo';
import type * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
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

// eslint-disable-next-line @typescript-eslint/no-require-imports -- in Expo Go on Android the import itself throws
const library = (): typeof ExpoNotifications => require('expo-notifications');

/** On Android `granted` stays true when she has only switched the app's notifications off; `status` does not. */
const allows = ({ status }: { status: string }): boolean => status === 'granted';

export const push: DevicePush = {
  isAvailable: () => !(Platform.OS === 'android' && isRunningInExpoGo()),
  isPermitted: async () => allows(await library().getPermissionsAsync()),

  async askPermission() {
    const { AndroidImportance, requestPermissionsAsync, setNotificationChannelAsync } = library();
    // Android 13 asks only once the app has a channel.
    if (Platform.OS === 'android')
      await setNotificationChannelAsync(CHANNEL, {
        name: CHANNEL_NAME,
        importance: AndroidImportance.DEFAULT,
      });
    // A needless request pauses the app on Android, and its return would lead here again.
    return (await push.isPermitted()) || allows(await requestPermissionsAsync());
  },

  token: async () => (await library().getExpoPushTokenAsync()).data,

  onTap(open) {
    const notifications = library();
    notifications.setNotificationHandler({ handleNotification: async () => SHOWN_QUIETLY });
    const follow = (response: ExpoNotifications.NotificationResponse | null): void => {
      if (!response) return;
      // Or the next sign-in would follow the same tap again.
      notifications.clearLastNotificationResponse();
      open(response.notification.request.content.data ?? {});
    };
    follow(notifications.getLastNotificationResponse());
    const subscription = notifications.addNotificationResponseReceivedListener(follow);
    return () => subscription.remove();
  },
};
