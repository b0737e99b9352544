import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';

/** A plain tap. The system's "success" pattern would suggest an all-clear. */
export function tap(): void {
  impactAsync(ImpactFeedbackStyle.Medium).catch(() => undefined);
}
