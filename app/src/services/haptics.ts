/** Haptic feedback, named by purpose. */
import * as Haptics from 'expo-haptics';

export function playTickHaptic(): void {
  void Haptics.selectionAsync();
}

export function playToggleHaptic(): void {
  void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
}

export function playSuccessHaptic(): void {
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
}
