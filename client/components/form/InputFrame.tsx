import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RADII } from "@/constants/theme";
import { usePalette } from "@/hooks/use-palette";

interface InputFrameProps {
  hasError: boolean;
  isFocused?: boolean;
  isDisabled?: boolean;
  children: ReactNode;
}

export function InputFrame({
  hasError,
  isFocused = false,
  isDisabled = false,
  children,
}: InputFrameProps): ReactElement {
  const palette = usePalette();
  const validBorderColor = isFocused ? palette.primary : palette.inputBorder;
  const borderColor = hasError ? palette.tones.danger.accent : validBorderColor;
  return (
    <View
      style={[
        styles.frame,
        {
          borderColor,
          backgroundColor: isDisabled ? palette.muted : palette.card,
        },
        isFocused && { boxShadow: `0 0 0 1px ${borderColor}` },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: "row",
    alignItems: "center",
    borderWidth: 1,
    borderRadius: RADII.md,
  },
});
