import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

export type Haptic = 'selection' | 'success' | 'warning';

const HAPTIC_PLAYERS: Readonly<Record<Haptic, () => Promise<void>>> = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

/** Does nothing under Reduce Motion, or on a device without a vibration motor. */
export function playHaptic(haptic: Haptic): void {
  playUnlessMotionIsReduced(haptic).catch(() => undefined);
}

async function playUnlessMotionIsReduced(haptic: Haptic): Promise<void> {
  if (!(await AccessibilityInfo.isReduceMotionEnabled())) await HAPTIC_PLAYERS[haptic]();
}
