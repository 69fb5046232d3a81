import type { ReactElement } from "react";
import { Linking, ScrollView, StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Icon } from "@/components/Icon";
import { SPACE } from "@/constants/theme";

interface CameraUnavailableProps {
  /** False when access is granted but the camera did not start. */
  isDenied: boolean;
  isSaving: boolean;
  onOpenLibrary: () => void;
  onClose: () => void;
}

export function CameraUnavailable({
  isDenied,
  isSaving,
  onOpenLibrary,
  onClose,
}: CameraUnavailableProps): ReactElement {
  // Closing makes the next use of the camera read the changed permission.
  function handleOpenSettings(): void {
    onClose();
    void Linking.openSettings();
  }

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={styles.message}>
        <Icon
          name={{ material: "camera-off-outline" }}
          size={56}
          tone="onBrand"
        />
        <AppText role="heading" variant="title" tone="onBrand" align="center">
          {isDenied ? "Camera access is off" : "The camera didn't start"}
        </AppText>
        <AppText tone="onBrand" align="center">
          You can still add a photo from your library.
        </AppText>
      </View>
      <Button
        label="Open library"
        icon="images"
        size="large"
        isBusy={isSaving}
        onPress={onOpenLibrary}
      />
      {isDenied && (
        <Button
          label="Allow camera in Settings"
          variant="translucent"
          size="large"
          onPress={handleOpenSettings}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.md, padding: SPACE.lg },
  message: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.md,
    padding: SPACE.lg,
  },
});
