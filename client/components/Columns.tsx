import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { SPACE } from "@/constants/theme";

interface ColumnsProps {
  children: ReactNode;
  /** The narrowest column at the default text size; it grows with the font scale. */
  minColumnWidth?: number;
}

/** Lays children out in equal columns that wrap on narrow screens and at large text sizes. */
export function Columns({
  children,
  minColumnWidth = 128,
}: ColumnsProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.map(children, (child) =>
        child ? (
          <View
            style={[styles.column, { flexBasis: minColumnWidth * fontScale }]}
          >
            {child}
          </View>
        ) : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.md },
  column: { flexGrow: 1, flexShrink: 1 },
});
