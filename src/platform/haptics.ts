import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';
import type { Haptics } from '../services/haptics';

/** A phone without a vibrator rejects, which must not fail the action that was confirmed. */
function ignoreFailure(feedback: Promise<void>): void {
  feedback.catch(() => undefined);
}

export function createPhoneHaptics(): Haptics {
  return {
    playSelection: () => ignoreFailure(selectionAsync()),
    playSuccess: () => ignoreFailure(notificationAsync(NotificationFeedbackType.Success)),
  };
}
