import type { ReactElement } from "react";
import { ScrollView, type ScrollViewProps } from "react-native";

import { SPACE } from "@/constants/theme";
import { useContentInsetStyle } from "@/hooks/use-content-inset";

interface ScrollContentProps extends Omit<
  ScrollViewProps,
  "contentContainerStyle"
> {
  hasFloatingButton?: boolean;
}

export function ScrollContent({
  hasFloatingButton,
  ...scrollViewProps
}: ScrollContentProps): ReactElement {
  const contentStyle = useContentInsetStyle({ hasFloatingButton });
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
      contentContainerStyle={[contentStyle, { gap: SPACE.md }]}
    />
  );
}
