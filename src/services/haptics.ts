import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** A light tap. A device without haptics stays silent. */
export function tapFeedback(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
