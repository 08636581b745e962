/** Browsers can only buzz, which is too coarse for this. */
export function nudge(): void {}
