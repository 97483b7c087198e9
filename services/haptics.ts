import { Platform } from 'react-native';

import * as Haptics from 'expo-haptics';

const HAPTIC_EFFECTS = {
  press: (): Promise<void> => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: (): Promise<void> => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: (): Promise<void> => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function playHaptic(effect: keyof typeof HAPTIC_EFFECTS): void {
  if (Platform.OS !== 'web') void HAPTIC_EFFECTS[effect]();
}
