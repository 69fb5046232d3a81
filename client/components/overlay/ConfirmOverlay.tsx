import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { DialogCard } from "@/components/overlay/DialogCard";
import type { Confirmation } from "@/components/overlay/overlay-store";
import { Scrim } from "@/components/overlay/Scrim";
import { useAndroidBackButton } from "@/hooks/use-android-back-button";

export function ConfirmOverlay({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive = false,
  onAnswer,
}: Confirmation): ReactElement {
  function handleCancel(): void {
    onAnswer(false);
  }

  useAndroidBackButton(handleCancel);

  return (
    <View style={StyleSheet.absoluteFill}>
      <Scrim onPress={handleCancel} />
      <DialogCard
        title={title}
        message={message}
        onClose={handleCancel}
        footer={
          <>
            <Button
              label={confirmLabel}
              variant={isDestructive ? "danger" : "primary"}
              onPress={() => onAnswer(true)}
            />
            <Button
              label={cancelLabel}
              variant="secondary"
              onPress={handleCancel}
            />
          </>
        }
      />
    </View>
  );
}
