import type { ReactElement } from "react";
import { Pressable, StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { SLOT_LABELS } from "@/constants/slots";
import { RADII, type Palette } from "@/constants/theme";
import { usePalette } from "@/hooks/use-palette";
import type { Slot } from "@shared/records/reservation";

import { MAX_GRID_FONT_SCALE } from "./grid-layout";

type SlotVariant = "open" | "unavailable" | "taken" | "own" | "pending";

interface SlotButtonProps {
  slot: Slot;
  variant: SlotVariant;
  /** The line under the slot's name, such as the holder. */
  detail?: string;
  "aria-label": string;
  onPress: () => void;
}

function getSlotColors(
  palette: Palette,
  variant: SlotVariant,
): { fill: string; border: string; text: string } {
  const { neutral, warning } = palette.tones;
  switch (variant) {
    case "open":
      return {
        fill: palette.card,
        border: palette.inputBorder,
        text: palette.primary,
      };
    case "unavailable":
      return {
        fill: palette.card,
        border: palette.muted,
        text: palette.placeholder,
      };
    case "taken":
      return {
        fill: neutral.surface,
        border: neutral.surface,
        text: palette.text,
      };
    case "own":
      return {
        fill: palette.primary,
        border: palette.primary,
        text: palette.onPrimary,
      };
    case "pending":
      return {
        fill: warning.surface,
        border: warning.text,
        text: warning.text,
      };
  }
}

/** A plain `Pressable`: scrolling mounts dozens at a time, too many to give each an animated value. */
export function SlotButton({
  slot,
  variant,
  detail,
  "aria-label": ariaLabel,
  onPress,
}: SlotButtonProps): ReactElement {
  const { fill, border, text } = getSlotColors(usePalette(), variant);
  const textProps = {
    color: text,
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_GRID_FONT_SCALE,
  };

  return (
    <Pressable
      role="button"
      aria-label={ariaLabel}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: fill, borderColor: border },
        variant === "pending" && styles.pending,
        pressed && styles.pressed,
      ]}
    >
      <AppText
        {...textProps}
        variant={variant === "open" ? "captionStrong" : "caption"}
      >
        {SLOT_LABELS[slot]}
      </AppText>
      {detail ? (
        <AppText
          {...textProps}
          variant={slot === "all" ? "bodyStrong" : "captionStrong"}
        >
          {detail}
        </AppText>
      ) : null}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 1,
    borderWidth: 1,
    borderRadius: RADII.sm,
  },
  pending: { borderStyle: "dashed" },
  pressed: { opacity: 0.6, transform: [{ scale: 0.97 }] },
});
