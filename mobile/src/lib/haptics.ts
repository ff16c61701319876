import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

// Android's own effects follow the system's touch feedback setting, and need no permission to vibrate.
function play(onAndroid: AndroidHaptics, onIos: () => Promise<void>): void {
  const start = Platform.select({ android: () => performAndroidHapticsAsync(onAndroid), ios: onIos });
  // An older phone lacks some effects, and the action must go ahead without them.
  start?.().catch(() => undefined);
}

export const haptics = {
  /** Something is on its way to another member. */
  sent: (): void => play(AndroidHaptics.Virtual_Key, () => impactAsync(ImpactFeedbackStyle.Light)),
  /** Two members have agreed on something. */
  agreed: (): void => play(AndroidHaptics.Confirm, () => notificationAsync(NotificationFeedbackType.Success)),
};
