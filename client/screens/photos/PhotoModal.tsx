import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "@/components/IconButton";
import { ModalLayer } from "@/components/overlay/ModalLayer";
import { PHOTO_COLORS, SPACE } from "@/constants/theme";

interface PhotoModalProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** The black full-screen layer of the camera and the viewer. Its close button floats over `children`. */
export function PhotoModal({
  label,
  onClose,
  children,
}: PhotoModalProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <ModalLayer onClose={onClose}>
      <View
        role="dialog"
        aria-label={label}
        // VoiceOver's escape gesture does not reach a view whose children are flattened out of it.
        collapsable={false}
        onAccessibilityEscape={onClose}
        style={[styles.dialog, { paddingTop: top, paddingBottom: bottom }]}
      >
        {/* On Android a modal is outside the app's gesture root. */}
        <GestureHandlerRootView>
          {children}
          <IconButton
            icon="close"
            label="Close"
            variant="translucent"
            onPress={onClose}
            style={styles.closeButton}
          />
        </GestureHandlerRootView>
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  dialog: { flex: 1, backgroundColor: PHOTO_COLORS.background },
  closeButton: {
    position: "absolute",
    top: SPACE.md,
    left: SPACE.lg,
    backgroundColor: PHOTO_COLORS.overlay,
  },
});
