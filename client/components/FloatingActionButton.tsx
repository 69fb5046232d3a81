import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { IconButton, type IconAction } from "@/components/IconButton";
import { BOX_SHADOWS, RADII, SPACE } from "@/constants/theme";
import { useIsCompactWindow } from "@/hooks/use-compact-window";
import { useBottomInset } from "@/hooks/use-content-inset";
import { usePalette } from "@/hooks/use-palette";

/** Render it after the screen's scrolling content, and give that content `hasFloatingButton`. */
export function FloatingActionButton(action: IconAction): ReactElement {
  const style = {
    bottom: useBottomInset() + SPACE.lg,
    // Separates the button from a hero card of the same color.
    borderColor: usePalette().background,
  };
  const isCompactWindow = useIsCompactWindow();
  return isCompactWindow ? (
    <IconButton
      {...action}
      variant="primary"
      style={[styles.button, styles.round, style]}
    />
  ) : (
    <Button
      {...action}
      size="large"
      style={[styles.button, styles.labeled, style]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: "absolute",
    right: SPACE.lg,
    borderWidth: 1.5,
    borderRadius: RADII.pill,
    boxShadow: BOX_SHADOWS.floating,
  },
  round: { width: 56, height: 56 },
  labeled: { maxWidth: "90%", paddingRight: SPACE.xl },
});
