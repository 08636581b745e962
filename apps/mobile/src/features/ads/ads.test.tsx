// The library's own JavaScript runs here; only its native modules are stand-ins.
import { MINUTE_MS } from '@ruya/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { atom, getDefaultStore, useAtomValue } from 'jotai';
import { DeviceEventEmitter, Platform, TurboModuleRegistry } from 'react-native';
import { endSession } from '@/api';
import { renderSignedIn, serve } from '@/testing/app';
import { Cover, CrisisHelp } from '@/ui';
import admob from '../../../admob.json';
import { AdBanner, AdBreaks, AdRows, countAction } from '.';

const mockPath = atom('/');
const usePath = () => useAtomValue(mockPath);
const mockUsePath = usePath;
jest.mock('expo-router', () => ({ usePathname: () => mockUsePath(), router: { push: jest.fn() } }));

const consent = { canRequestAds: false, privacyOptionsRequirementStatus: 'REQUIRED' };
const native = {
  requestInfoUpdate: jest.fn(async () => consent),
  loadAndShowConsentFormIfRequired: jest.fn(async () => consent),
  getConsentInfo: async () => consent,
  showPrivacyOptionsForm: jest.fn(async () => consent),
  setRequestConfiguration: jest.fn(async () => undefined),
  initialize: jest.fn(async () => []),
  interstitialLoad: jest.fn(),
  interstitialShow: jest.fn(async () => undefined),
};
const nativeModule = new Proxy(native, {
  get: (known, name) => Reflect.get(known, name) ?? (() => undefined),
});

function link() {
  for (const method of ['get', 'getEnforcing'] as const) {
    const real = TurboModuleRegistry[method];
    jest
      .spyOn(TurboModuleRegistry, method)
      .mockImplementation(
        (name) => (/^RN(GoogleMobileAds|AppModule)/.test(name) ? nativeModule : real(name)) as never,
      );
  }
}

const goTo = (path: string) => act(async () => getDefaultStore().set(mockPath, path));
const complete = (count: number) => act(() => Array.from({ length: count }).forEach(countAction));

async function interstitialSays(type: string) {
  const [requestId, adUnitId] = native.interstitialLoad.mock.lastCall!;
  const body = { type, data: { responseInfo: { responseId: 'r1' } } };
  await act(async () =>
    DeviceEventEmitter.emit('rnapp_google_mobile_ads_interstitial_event', { requestId, adUnitId, body }),
  );
}

const bannerView = () => screen.UNSAFE_getAllByProps({ unitId: 'unit/banner' }).at(-1)!;

async function open(path: string, help = false) {
  await goTo(path);
  await renderSignedIn(
    <>
      <AdBreaks />
      <AdBanner place="/tests" rows={3} />
      <AdRows />
      {help && <CrisisHelp />}
    </>,
  );
  await act(async () => undefined);
}

async function report(opener: string) {
  const sent = serve({ 'POST /reports': () => ({ id: '1' }) });
  fireEvent.press(screen.getByText(opener));
  fireEvent.press(screen.getAllByRole('radio')[0]!);
  fireEvent.press(screen.getByRole('button', { name: 'Gönder' }));
  await screen.findByText('Teşekkür ederiz');
  return (sent[0]!.body as { subject: object }).subject;
}

beforeEach(() => jest.clearAllMocks());

describe('without AdMob', () => {
  test('a list has a house banner, which can be reported; an empty one has none', async () => {
    await open('/tests');
    expect(await report('Reklamı bildir')).toEqual({ kind: 'ad', id: expect.stringMatching(/^house \//) });
    await renderSignedIn(<AdBanner place="/tests" rows={0} />);
    expect(screen.toJSON()).toBeNull();
  });

  test('a crisis message takes the banner away, also after the app is opened anew', async () => {
    await open('/tests', true);
    expect(screen.queryByTestId('house-banner')).toBeNull();
    screen.unmount();
    endSession({ keepDrafts: true });
    await open('/tests');
    expect(screen.queryByTestId('house-banner')).toBeNull();
  });

  test('ids in a build that lacks the module, such as Expo Go, change nothing', async () => {
    Object.assign(admob[Platform.OS as 'ios' | 'android'], {
      banner: 'unit/banner',
      interstitial: 'unit/full',
    });
    await open('/tests');
    expect(screen.getByTestId('house-banner')).toBeOnTheScreen();
  });
});

describe('with AdMob', () => {
  beforeAll(() => {
    Object.assign(admob[Platform.OS as 'ios' | 'android'], {
      banner: 'unit/banner',
      interstitial: 'unit/full',
    });
    link();
  });

  test('consent is asked on a list, never over a dream, and without it nothing starts or shows', async () => {
    await open('/dream/new');
    expect(native.requestInfoUpdate).not.toHaveBeenCalled();
    complete(5);
    await goTo('/tests');
    expect(native.loadAndShowConsentFormIfRequired).toHaveBeenCalledTimes(1);
    expect(native.initialize).not.toHaveBeenCalled();
    expect(native.interstitialLoad).not.toHaveBeenCalled();
    expect(screen.queryByTestId(/banner/)).toBeNull();
  });

  test('nothing opens over the lock when a link arrives behind it, nor when she opens it', async () => {
    const coverAtom = atom('the lock');
    const Journal = () => (
      <Cover value={useAtomValue(coverAtom)}>
        <AdBreaks />
      </Cover>
    );
    await goTo('/tests');
    await renderSignedIn(<Journal />);
    await act(async () => getDefaultStore().set(coverAtom, ''));
    expect(native.requestInfoUpdate).not.toHaveBeenCalled();
    await goTo('/results');
    expect(native.requestInfoUpdate).toHaveBeenCalledTimes(1);
  });

  test('a banner is not personalised, and takes room only once it has loaded', async () => {
    consent.canRequestAds = true;
    await open('/tests');
    const says = (nativeEvent: object) => act(() => bannerView().props.onNativeEvent({ nativeEvent }));
    expect(JSON.parse(bannerView().props.request)).toMatchObject({ requestNonPersonalizedAdsOnly: true });
    says({ type: 'onAdFailedToLoad', code: 'no-fill', message: '' });
    expect(bannerView().props.style.height).toBe(0);
    expect(screen.getByTestId('network-banner').props.style).toBeUndefined();
    expect(screen.queryByText('REKLAM')).toBeNull();

    says({ type: 'onAdLoaded', width: 320, height: 50, responseInfoJson: '{"responseId":"r0"}' });
    expect(await report('Reklamı bildir')).toEqual({ kind: 'ad', id: 'unit/banner r0' });
  });

  test('an interstitial waits for five actions, a break and four minutes, and can be reported', async () => {
    consent.canRequestAds = true;
    await open('/tests');
    complete(4);
    await goTo('/cards/three');
    expect(native.interstitialLoad.mock.lastCall![2]).toMatchObject({ requestNonPersonalizedAdsOnly: true });
    await interstitialSays('loaded');
    await goTo('/readings');
    complete(1);
    for (const path of ['/', '/dream/new', '/dreams']) await goTo(path);
    expect(native.interstitialShow).not.toHaveBeenCalled();
    await goTo('/readings');
    expect(native.interstitialShow).toHaveBeenCalledTimes(1);
    await interstitialSays('closed');

    complete(5);
    await goTo('/compatibility');
    await interstitialSays('loaded');
    await goTo('/readings');
    expect(native.interstitialShow).toHaveBeenCalledTimes(1);
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 4 * MINUTE_MS);
    await goTo('/tests');
    clock.mockRestore();
    expect(native.interstitialShow).toHaveBeenCalledTimes(2);
    expect(await report('Son tam ekran reklamı bildir')).toEqual({ kind: 'ad', id: 'unit/full r1' });
  });

  test('when she withdraws her consent on Profile, the banner goes', async () => {
    consent.canRequestAds = true;
    await open('/tests');
    expect(screen.getByTestId('network-banner')).toBeOnTheScreen();
    consent.canRequestAds = false;
    const choices = await screen.findByText('Reklam tercihlerin');
    await act(async () => fireEvent.press(choices));
    await goTo('/results');
    expect(native.showPrivacyOptionsForm).toHaveBeenCalledTimes(1);
    expect(screen.queryByTestId('network-banner')).toBeNull();
  });
});
