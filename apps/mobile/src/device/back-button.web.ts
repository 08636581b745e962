/** A browser's back button belongs to its history. */
export const useBackButton: (onPress: (() => void) | null) => void = () => undefined;

export function leaveApp(): void {}
