/* eslint-disable @typescript-eslint/no-require-imports -- autolinking loads this file as CommonJS. */
const admob = require('./admob.json');

// Google's SDK crashes the app at start when it has no app id, so such a build leaves it out.
const unlinked = Object.keys(admob).filter((platform) => !admob[platform].appId);

module.exports = {
  dependencies: {
    'react-native-google-mobile-ads': {
      platforms: Object.fromEntries(unlinked.map((platform) => [platform, null])),
    },
  },
};
