import { AccessibilityInfo } from "react-native";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";

import {
  useOverlayStore,
  type ToastOptions,
} from "@/components/overlay/overlay-store";

const HAPTIC_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  danger: NotificationFeedbackType.Error,
};

/** Returns a function that shows a transient message, with the haptic of its tone. */
export function useToast(): (toast: ToastOptions) => void {
  const store = useOverlayStore();

  return (toast) => {
    store.setState({ toast });
    AccessibilityInfo.announceForAccessibility(toast.message);
    void notificationAsync(HAPTIC_TYPES[toast.tone ?? "success"]);
  };
}
