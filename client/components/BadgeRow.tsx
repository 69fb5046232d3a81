import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { SPACE } from "@/constants/theme";

/** Badges below the text of a row. They wrap when they do not fit. */
export function BadgeRow({
  children,
  style,
}: Pick<ViewProps, "children" | "style">): ReactElement {
  return <View style={[styles.row, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: SPACE.xs,
    marginTop: SPACE.xs,
  },
});
