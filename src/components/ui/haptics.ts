import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

const HAPTICS = {
  selection: (): Promise<void> => selectionAsync(),
  toggle: (): Promise<void> => impactAsync(ImpactFeedbackStyle.Light),
  success: (): Promise<void> => notificationAsync(NotificationFeedbackType.Success),
};

/** `selection` for pickers, `toggle` for like and follow, `success` for entering and winning. */
export function playHaptic(kind: keyof typeof HAPTICS): void {
  void HAPTICS[kind]();
}
