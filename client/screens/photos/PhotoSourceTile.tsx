import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import type { IconAction } from "@/components/IconButton";
import { IconTile } from "@/components/IconTile";
import { PressableScale } from "@/components/PressableScale";
import { DISABLED_OPACITY, RADII, SPACE } from "@/constants/theme";
import { usePalette } from "@/hooks/use-palette";

interface PhotoSourceTileProps extends IconAction {
  hasError: boolean;
  isDisabled: boolean;
}

export function PhotoSourceTile({
  icon,
  label,
  hasError,
  isDisabled,
  onPress,
}: PhotoSourceTileProps): ReactElement {
  const palette = usePalette();
  const borderColor = hasError
    ? palette.tones.danger.accent
    : palette.inputBorder;
  return (
    <PressableScale
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.tile,
        { borderColor, backgroundColor: palette.card },
        isDisabled && styles.disabled,
      ]}
    >
      <IconTile icon={icon} />
      <AppText variant="smallStrong" align="center">
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: "center",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xl,
    borderWidth: 1,
    borderStyle: "dashed",
    borderRadius: RADII.lg,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
