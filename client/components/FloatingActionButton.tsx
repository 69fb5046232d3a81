import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import type { IconAction } from "@/components/IconButton";
import { BOX_SHADOWS, RADII, SPACE } from "@/constants/theme";
import { useBottomInset } from "@/hooks/use-content-inset";

/** Render it after the screen's scrolling content, and give that content `hasFloatingButton`. */
export function FloatingActionButton({
  icon,
  label,
  onPress,
}: IconAction): ReactElement {
  const bottomInset = useBottomInset();
  return (
    <Button
      size="large"
      icon={icon}
      label={label}
      onPress={onPress}
      style={[styles.button, { bottom: bottomInset + SPACE.lg }]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: "absolute",
    right: SPACE.lg,
    maxWidth: "90%",
    paddingRight: SPACE.xl,
    borderRadius: RADII.pill,
    boxShadow: BOX_SHADOWS.floating,
  },
});
