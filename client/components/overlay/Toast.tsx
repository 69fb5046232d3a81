import { useEffect, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Banner } from "@/components/Banner";
import {
  useOverlayStore,
  type ToastOptions,
} from "@/components/overlay/overlay-store";
import { BOX_SHADOWS, MIN_TOUCH_SIZE, RADII, SPACE } from "@/constants/theme";

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;
const HEADER_BUTTON_CLEARANCE = MIN_TOUCH_SIZE + SPACE.lg;

interface ToastProps {
  toast: ToastOptions;
}

export function Toast({ toast }: ToastProps): ReactElement {
  const store = useOverlayStore();
  const safeAreaInsets = useSafeAreaInsets();
  const { message, tone = "success", action } = toast;
  const isDismissible = action !== undefined || tone !== "success";
  const durationMs = isDismissible ? LONG_DURATION_MS : SHORT_DURATION_MS;

  useEffect(() => {
    const timeout = setTimeout(
      () => store.setState({ toast: null }),
      durationMs,
    );
    return () => clearTimeout(timeout);
  }, [store, toast, durationMs]);

  function handleDismiss(): void {
    store.setState({ toast: null });
  }

  function handleAction(): void {
    handleDismiss();
    action?.onPress();
  }

  return (
    <View
      style={[
        styles.container,
        { top: safeAreaInsets.top + SPACE.sm },
        isDismissible ? styles.belowHeader : styles.overTitle,
      ]}
    >
      <Animated.View entering={FadeInUp.duration(180)} style={styles.toast}>
        <Banner
          isOnBrand
          tone={tone}
          title={message}
          action={action && { label: action.label, onPress: handleAction }}
          onDismiss={isDismissible ? handleDismiss : undefined}
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: "absolute", left: 0, right: 0 },
  // Either way, Back, Emergency and a photo's Close button stay visible.
  belowHeader: {
    marginTop: HEADER_BUTTON_CLEARANCE,
    marginHorizontal: SPACE.md,
  },
  overTitle: {
    marginLeft: HEADER_BUTTON_CLEARANCE,
    marginRight: HEADER_BUTTON_CLEARANCE + SPACE.sm,
    pointerEvents: "none",
  },
  toast: { borderRadius: RADII.md, boxShadow: BOX_SHADOWS.floating },
});
