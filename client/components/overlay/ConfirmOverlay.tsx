import { useEffect, type ReactElement } from "react";
import { BackHandler, Platform, StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { DialogCard } from "@/components/overlay/DialogCard";
import type { Confirmation } from "@/components/overlay/overlay-store";
import { Scrim } from "@/components/overlay/Scrim";

export function ConfirmOverlay({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive = false,
  onAnswer,
}: Confirmation): ReactElement {
  useEffect(() => {
    if (Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener(
      "hardwareBackPress",
      () => {
        onAnswer(false);
        return true;
      },
    );
    return () => subscription.remove();
  }, [onAnswer]);

  function handleCancel(): void {
    onAnswer(false);
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      <Scrim onPress={handleCancel} />
      <DialogCard title={title} message={message} onClose={handleCancel}>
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
      </DialogCard>
    </View>
  );
}
