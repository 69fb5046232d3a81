import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { IconButton, type IconAction } from "@/components/IconButton";
import { BOX_SHADOWS, RADII, SPACE } from "@/constants/theme";
import { useIsCompactWindow } from "@/hooks/use-compact-window";
import { useBottomInset } from "@/hooks/use-content-inset";

/** Render it after the screen's scrolling content, and give that content `hasFloatingButton`. */
export function FloatingActionButton(action: IconAction): ReactElement {
  const bottom = useBottomInset() + SPACE.lg;
  const isCompactWindow = useIsCompactWindow();
  return isCompactWindow ? (
    <IconButton
      {...action}
      variant="primary"
      style={[styles.button, styles.round, { bottom }]}
    />
  ) : (
    <Button
      {...action}
      size="large"
      style={[styles.button, styles.labeled, { bottom }]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: "absolute",
    right: SPACE.lg,
    borderRadius: RADII.pill,
    boxShadow: BOX_SHADOWS.floating,
  },
  round: { width: 56, height: 56 },
  labeled: { maxWidth: "90%", paddingRight: SPACE.xl },
});
