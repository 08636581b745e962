import type { ReactNode } from 'react';
import type { AnimationObject } from 'lottie-react-native';
import type { View } from 'react-native';

/** Synchronous, so that what she typed is on disk before the next keystroke. */
export interface DeviceStorage {
  read(key: string): string | null;
  /** Throws when the device has no room. */
  write(key: string, value: string): void;
  remove(key: string): void;
  keys(): string[];
  /** Calls back when another tab of the browser changes a key that begins so. Returns what stops that. */
  watch(prefix: string, onChange: () => void): () => void;
}

export interface TokenVault {
  read(): Promise<string | null>;
  write(refreshToken: string): Promise<void>;
  clear(): Promise<void>;
}

export interface LottieProps {
  source: AnimationObject;
  size: number;
  /** Shown until the player has loaded. */
  still: ReactNode;
  loop?: boolean;
}

export interface DevicePush {
  /** False on the web, and in Expo Go on Android. The rest is then never called. */
  isAvailable(): boolean;
  isPermitted(): Promise<boolean>;
  /** Shows the system's question, if it may still be shown. */
  askPermission(): Promise<boolean>;
  /** Rejects offline, and in a build with no push credentials. */
  token(): Promise<string>;
  /** Calls back with a tapped notification's `data`, also for the tap that started the app. Returns what stops that. */
  onTap(open: (data: Record<string, unknown>) => void): () => void;
}

/** An entry in the menu of the app's icon. */
export interface Shortcut {
  title: string;
  href: string;
}

/**
 * `offered`: the share sheet opened, whether or not she then shared. `downloaded`: the browser has no share
 * sheet for files. `needs-tap`: the browser wants a fresh tap; the picture is now at hand for it.
 */
export type ShareOutcome = 'offered' | 'downloaded' | 'needs-tap';

export interface DeviceShare {
  /** Opens the share sheet with the JPEG at `uri`: a server's address, or what `capture` gave. */
  picture(uri: string): Promise<ShareOutcome>;
  /** A JPEG of `view`, which must not be collapsable, at this size in pixels. */
  capture(view: View, size: { width: number; height: number }): Promise<string>;
}

export type LockAnswer = 'passed' | 'failed' | 'no-passcode';

/** The device's own biometrics or passcode. A rejection counts as a refusal. */
export interface DeviceLock {
  isAvailable(): Promise<boolean>;
  /** Asks her once. Resolves to what `verify` needs, or to null if she did not pass. */
  enrol(): Promise<string | null>;
  verify(key: string): Promise<LockAnswer>;
  hideFromSwitcher(on: boolean): void;
}

/** Where her voice becomes text. An iPhone does it itself where it can, but does not tell whether it can. */
export type SpeechPlace = 'device' | 'service' | 'either';

export interface SpeechListener {
  /** The words of the current utterance so far. After the final ones, a new utterance begins. */
  onWords(words: string, isFinal: boolean): void;
  /** Called once. `error` is a code of the Web Speech API, which the phones' library uses too. */
  onEnd(error?: string): void;
}

/** Turkish speech recognition. */
export interface DeviceSpeech {
  /** The rest is never called where this is false. */
  isAvailable(): boolean;
  place(): Promise<SpeechPlace>;
  askPermission(): Promise<boolean>;
  /** It may end by itself at any pause. `stop` waits for the last words; `abort` does not. */
  listen(place: SpeechPlace, listener: SpeechListener): Record<'stop' | 'abort', () => void>;
}

export interface NetworkBannerProps {
  /** With the network's id of the ad, for a report. Until then the banner has no height. */
  onLoaded: (adId: string) => void;
}

/** An ad network. Nothing of hers is ever passed to it. */
export interface AdNetwork {
  /**
   * Gathers her consent, then starts the network. Its form opens only while `mayAsk()`. Resolves to whether
   * ads may be requested, and never rejects. What follows is used only after a true.
   */
  start(mayAsk: () => boolean): Promise<boolean>;
  Banner: ((props: NetworkBannerProps) => ReactNode) | null;
  loadInterstitial(): void;
  /** Shows the one that has loaded, and never waits for one. Resolves to its id, or to null if none showed. */
  showInterstitial(): Promise<string | null>;
  /** Whether her region's law lets her revisit her consent. This needs no `start`. */
  hasChoices(): Promise<boolean>;
  /** Opens the form. `start` must then be asked again. */
  openChoices(): Promise<void>;
}

export interface StoredPicture {
  name: string;
  bytes: number;
  savedAt: number;
}

/** Picture files on the device. A `uri` from here can be shown and shared with no network. */
export interface PictureStore {
  find(name: string): Promise<string | null>;
  /** Rejects unless the whole picture arrived. */
  download(name: string, url: string): Promise<string>;
  list(): Promise<StoredPicture[]>;
  remove(name: string): Promise<void>;
  clear(): Promise<void>;
}

/** `downloaded`: a browser has no gallery. */
export type SaveOutcome = 'saved' | 'downloaded' | 'denied';

export interface DeviceGallery {
  /** Asks for the permission to add photos, and adds the JPEG at `uri`. */
  save(uri: string): Promise<SaveOutcome>;
}

export interface DeviceFiles {
  /** Fetches a zip from the server, and hands it to her. Rejects with a `DownloadFailure` where it did not come. */
  deliverZip(url: string, name: string, headers: Record<string, string>): Promise<'offered' | 'downloaded'>;
}

/** The phone app, as a phone's browser reaches it. A page can't tell whether it is installed. */
export interface PhoneApp {
  /** `path` is a route with no leading slash, and its query. */
  open(path: string): void;
}
