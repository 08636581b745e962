import type { ReactNode } from 'react';
import type * as Library from 'react-native-google-mobile-ads';
import type { AdNetwork, NetworkBannerProps } from './types';

const REQUEST = { requestNonPersonalizedAdsOnly: true };

const idOf = (unit: string, info?: Library.ResponseInfo | null): string =>
  `${unit} ${info?.responseId ?? ''}`.trim();

export function createAdMob(
  library: typeof Library,
  units: { banner: string; interstitial: string },
): AdNetwork {
  const { AdsConsent, BannerAd, BannerAdSize, InterstitialAd, MaxAdContentRating, MobileAds } = library;
  let starting: Promise<boolean> | undefined;
  let interstitial: Library.InterstitialAd | undefined;

  async function start(mayAsk: () => boolean): Promise<boolean> {
    await AdsConsent.requestInfoUpdate();
    if (!mayAsk()) return false;
    const { canRequestAds } = await AdsConsent.loadAndShowConsentFormIfRequired();
    if (!canRequestAds) return false;
    await MobileAds().setRequestConfiguration({ maxAdContentRating: MaxAdContentRating.PG });
    await MobileAds().initialize();
    return true;
  }

  function Banner({ onLoaded }: NetworkBannerProps): ReactNode {
    return (
      <BannerAd
        unitId={units.banner}
        size={BannerAdSize.BANNER}
        requestOptions={REQUEST}
        onAdLoaded={({ responseInfo }) => onLoaded(idOf(units.banner, responseInfo))}
      />
    );
  }

  return {
    async start(mayAsk) {
      const started = await (starting ??= start(mayAsk).catch(() => false));
      if (!started) starting = undefined;
      return started;
    },

    Banner: units.banner ? Banner : null,

    loadInterstitial() {
      if (!units.interstitial) return;
      // The library ignores this while one is loading or loaded.
      (interstitial ??= InterstitialAd.createForAdRequest(units.interstitial, REQUEST)).load();
    },

    async showInterstitial() {
      if (!interstitial?.loaded) return null;
      const id = idOf(units.interstitial, interstitial.responseInfo);
      return interstitial.show().then(
        () => id,
        () => null,
      );
    },

    async hasChoices() {
      const { privacyOptionsRequirementStatus: status } = await AdsConsent.getConsentInfo();
      return status === library.AdsConsentPrivacyOptionsRequirementStatus.REQUIRED;
    },

    async openChoices() {
      await AdsConsent.showPrivacyOptionsForm();
      // What was loaded under her earlier answer is not shown.
      interstitial?.destroy();
      [starting, interstitial] = [undefined, undefined];
    },
  };
}
