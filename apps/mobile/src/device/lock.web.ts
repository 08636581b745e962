import type { DeviceLock } from './types';

const NAME = 'Rüya Defteri';
/** ES256 and RS256: between them, every platform's authenticator. */
const ALGORITHMS = [-7, -257];
/** In authenticator data, the flags follow a 32-byte hash. */
const FLAGS_AT = 32;
const USER_VERIFIED = 0b100;

const random = (): Uint8Array<ArrayBuffer> => crypto.getRandomValues(new Uint8Array(32));

/** WebAuthn exists only on a secure origin, and refuses an IP address. */
const mayUseWebAuthn = (): boolean =>
  'PublicKeyCredential' in window && !/^[\d.]+$|:/.test(location.hostname);

/** The device's own fingerprint, face or passcode prompt, reached through a WebAuthn credential. */
export const lock: DeviceLock = {
  isAvailable: async () =>
    mayUseWebAuthn() && PublicKeyCredential.isUserVerifyingPlatformAuthenticatorAvailable(),

  async enrol() {
    const credential = (await navigator.credentials.create({
      publicKey: {
        challenge: random(),
        rp: { name: NAME },
        user: { id: random(), name: NAME, displayName: NAME },
        pubKeyCredParams: ALGORITHMS.map((alg) => ({ type: 'public-key', alg })),
        authenticatorSelection: {
          authenticatorAttachment: 'platform',
          residentKey: 'discouraged',
          userVerification: 'required',
        },
      },
    })) as PublicKeyCredential | null;
    return credential && new Uint8Array(credential.rawId).join();
  },

  async verify(key) {
    const id = Uint8Array.from(key.split(','), Number);
    const credential = (await navigator.credentials.get({
      publicKey: {
        challenge: random(),
        allowCredentials: [{ type: 'public-key', id, transports: ['internal'] }],
        userVerification: 'required',
      },
    })) as PublicKeyCredential;
    const { authenticatorData } = credential.response as AuthenticatorAssertionResponse;
    return new DataView(authenticatorData).getUint8(FLAGS_AT) & USER_VERIFIED ? 'passed' : 'failed';
  },

  // A page has no say in the picture that the browser keeps of it.
  hideFromSwitcher: () => undefined,
};
