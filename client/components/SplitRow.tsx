import type { ReactElement, ReactNode } from "react";
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import { SPACE } from "@/constants/theme";

interface SplitRowProps {
  children: ReactNode;
  trailing?: ReactNode;
  /** The narrowest width of `children` at the default text size; it grows with the font scale. */
  minContentWidth?: number;
  style?: StyleProp<ViewStyle>;
}

/** Puts `trailing` to the right of `children`, or below them when both do not fit. */
export function SplitRow({
  children,
  trailing,
  minContentWidth = 104,
  style,
}: SplitRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.row, style]}>
      <View
        style={[styles.content, { flexBasis: minContentWidth * fontScale }]}
      >
        {children}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACE.sm,
    rowGap: SPACE.xs,
  },
  content: { flexGrow: 1, flexShrink: 1 },
});
