import type { Shortcut } from './types';

/** A web page has no icon menu; its shortcuts are plain links. */
export const useShortcuts: (shortcuts: readonly Shortcut[]) => void = () => undefined;
