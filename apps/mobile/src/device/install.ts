/** A phone app is whole from the store. */
export function keepAppOffline(): void {}
