import type { ViewStyle } from "react-native";

import { SpacedCell } from "@/components/SpacedCell";
import { LIST_WINDOW_SIZE } from "@/constants/lists";
import { SPACE } from "@/constants/theme";

import { useContentInsetStyle } from "./use-content-inset";

interface ListLayoutProps {
  CellRendererComponent: typeof SpacedCell;
  ListHeaderComponentStyle: ViewStyle;
  contentContainerStyle: ViewStyle;
  windowSize: number;
}

/** Returns the props of a `FlatList` or `SectionList` of cards that is a screen's scrolling body. */
export function useListLayoutProps({
  hasFloatingButton = false,
} = {}): ListLayoutProps {
  const contentContainerStyle = useContentInsetStyle({ hasFloatingButton });
  return {
    CellRendererComponent: SpacedCell,
    ListHeaderComponentStyle: { paddingBottom: SPACE.md },
    contentContainerStyle,
    windowSize: LIST_WINDOW_SIZE,
  };
}
