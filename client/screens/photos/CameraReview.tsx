import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Image } from "expo-image";

import { Button } from "@/components/Button";
import { SPACE } from "@/constants/theme";

interface CameraReviewProps {
  uri: string;
  isSaving: boolean;
  onRetake: () => void;
  onConfirm: () => void;
}

export function CameraReview({
  uri,
  isSaving,
  onRetake,
  onConfirm,
}: CameraReviewProps): ReactElement {
  return (
    <>
      <Image
        accessible
        accessibilityLabel="The photo you just took"
        source={{ uri }}
        cachePolicy="none"
        contentFit="contain"
        style={styles.fill}
      />
      <View style={styles.actions}>
        <Button
          label="Retake"
          icon="refresh"
          variant="translucent"
          size="large"
          isDisabled={isSaving}
          onPress={onRetake}
          style={styles.action}
        />
        <Button
          label="Use photo"
          icon="checkmark"
          size="large"
          isBusy={isSaving}
          onPress={onConfirm}
          style={styles.action}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: SPACE.md,
    padding: SPACE.lg,
  },
  action: { flexGrow: 1 },
});
