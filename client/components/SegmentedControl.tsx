import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { CountBadge } from "@/components/CountBadge";
import { PressableScale } from "@/components/PressableScale";
import { MIN_TOUCH_SIZE, RADII, SPACE } from "@/constants/theme";
import { usePalette } from "@/hooks/use-palette";

interface SegmentedControlProps<TValue extends string> {
  options: readonly { value: TValue; label: string; badgeCount?: number }[];
  value: TValue;
  onChange: (value: TValue) => void;
}

export function SegmentedControl<TValue extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<TValue>): ReactElement {
  const palette = usePalette();
  return (
    <View
      role="tablist"
      style={[styles.track, { backgroundColor: palette.tones.neutral.surface }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            aria-valuetext={
              option.badgeCount ? String(option.badgeCount) : undefined
            }
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isSelected && { backgroundColor: palette.primary },
            ]}
          >
            <AppText
              variant="smallStrong"
              color={isSelected ? palette.onPrimary : palette.secondaryText}
              maxFontSizeMultiplier={1.5}
            >
              {option.label}
            </AppText>
            {option.badgeCount ? (
              <CountBadge count={option.badgeCount} />
            ) : null}
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    padding: SPACE.xs,
    borderRadius: RADII.lg,
  },
  segment: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACE.md,
    borderRadius: RADII.md,
  },
});
