import { Platform, TurboModuleRegistry } from 'react-native';
import admob from '../../admob.json';
import { createAdMob } from './admob';
import type { AdNetwork } from './types';

let network: AdNetwork | undefined;

/** AdMob, in a build that has its module and a unit id for this platform. */
export function adNetwork(): AdNetwork | null {
  const units = Platform.OS === 'ios' ? admob.ios : admob.android;
  if (!(units.banner || units.interstitial)) return null;
  if (!TurboModuleRegistry.get('RNGoogleMobileAdsModule')) return null;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- without its module, the import throws
  return (network ??= createAdMob(require('react-native-google-mobile-ads'), units));
}
