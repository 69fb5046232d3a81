import type { ReactElement } from "react";
import { View, type CellRendererProps } from "react-native";

import { SPACE } from "@/constants/theme";

interface SpacedCellProps extends CellRendererProps<unknown> {
  spacing?: number;
}

/**
 * The `CellRendererComponent` of a list with space between its rows. Never use `gap` for that:
 * when the edge of the render window falls between two cells, React Native mounts every row.
 */
export function SpacedCell({
  cellKey,
  index,
  item,
  style,
  spacing = SPACE.md,
  ...viewProps
}: SpacedCellProps): ReactElement {
  return <View {...viewProps} style={[style, { paddingBottom: spacing }]} />;
}
