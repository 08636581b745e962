import type { ReactNode } from 'react';
import type { AnimationObject } from 'lottie-react-native';

/** Synchronous, so that what she typed is on disk before the next keystroke. */
export interface DeviceStorage {
  read(key: string): string | null;
  /** Throws when the device has no room. */
  write(key: string, value: string): void;
  remove(key: string): void;
  keys(): string[];
  /** Calls back when another tab of the browser changes the key. */
  watch(key: string, onChange: () => void): void;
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
