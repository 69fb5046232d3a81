import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { RADII, SPACE } from "@/constants/theme";
import { usePalette } from "@/hooks/use-palette";

// The longest code that fits on one line of a 320-point screen at the largest size.
const MAX_SHORT_CODE_LENGTH = 6;

export function GateCode({ code }: { code: string }): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.panel, { backgroundColor: palette.muted }]}>
      <AppText
        selectable
        variant="display"
        align="center"
        allowFontScaling={false}
        style={code.length <= MAX_SHORT_CODE_LENGTH && styles.shortCode}
      >
        {code}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingVertical: SPACE.lg,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADII.md,
  },
  shortCode: {
    fontSize: 52,
    lineHeight: 64,
    fontWeight: "800",
    letterSpacing: 5,
  },
});
