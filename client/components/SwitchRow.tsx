import type { ReactElement } from "react";
import { Pressable, StyleSheet, Switch, View } from "react-native";

import { AppText } from "@/components/AppText";
import {
  FieldMessage,
  type FieldMessageProps,
} from "@/components/form/FieldMessage";
import { BRAND_COLORS, MIN_TOUCH_SIZE, SPACE } from "@/constants/theme";
import { usePalette } from "@/hooks/use-palette";

interface SwitchRowProps extends FieldMessageProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control, because a native switch is smaller than the minimum touch target. */
export function SwitchRow({
  label,
  hint,
  error,
  isOn,
  onChange,
}: SwitchRowProps): ReactElement {
  const palette = usePalette();
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={error ?? hint}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{label}</AppText>
        <FieldMessage hint={hint} error={error} />
      </View>
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={isOn}
          thumbColor={BRAND_COLORS.onBrand}
          trackColor={{
            false: palette.inputBorder,
            true: palette.tones.success.accent,
          }}
        />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    minHeight: MIN_TOUCH_SIZE,
  },
  texts: { flex: 1 },
  indicator: { pointerEvents: "none" },
});
