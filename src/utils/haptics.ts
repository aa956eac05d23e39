import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { AccessibilityInfo } from "react-native";

export async function playSuccessHaptic(): Promise<void> {
  if (!(await AccessibilityInfo.isReduceMotionEnabled())) {
    await notificationAsync(NotificationFeedbackType.Success);
  }
}
