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

/** app.json, with AdMob where admob.json has an app id. */
module.exports = ({ config }) =>
  android.appId || ios.appId ? { ...config, plugins: [...config.plugins, admobPlugin] } : config;
