import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** A light tap under her finger. A phone that has no such motor stays still. */
export function nudge(): void {
  impactAsync(ImpactFeedbackStyle.Soft).catch(() => undefined);
}
