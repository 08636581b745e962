/* eslint-disable @typescript-eslint/no-require-imports -- Expo loads this file as CommonJS. */
const { android, ios } = require('./admob.json');

const admobPlugin = [
  'react-native-google-mobile-ads',
  {
    androidAppId: android.appId || undefined,
    iosAppId: ios.appId || undefined,
    // Nothing is measured before her consent has been gathered.
    delayAppMeasurementInit: true,
  },
];

const { EAS_BUILD_PROFILE = 'development', EXPO_PUBLIC_API_URL, GOOGLE_SERVICES_JSON } = process.env;

// Phones refuse plain HTTP in a release, so such a build would only ever say "Bağlantı yok".
if (EAS_BUILD_PROFILE !== 'development' && !EXPO_PUBLIC_API_URL?.startsWith('https://'))
  throw new Error('Set EXPO_PUBLIC_API_URL to the server’s https address');

/** app.json, with Firebase for Android's push, and with AdMob where admob.json has an app id. */
module.exports = ({ config }) => ({
  ...config,
  android: { ...config.android, googleServicesFile: GOOGLE_SERVICES_JSON },
  plugins: android.appId || ios.appId ? [...config.plugins, admobPlugin] : config.plugins,
});
