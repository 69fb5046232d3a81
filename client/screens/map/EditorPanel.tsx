import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { SPACE } from "@/constants/theme";
import { useBottomInset } from "@/hooks/use-content-inset";
import { usePalette } from "@/hooks/use-palette";

/** The controls under the map on a screen that edits it. */
export function EditorPanel({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const palette = usePalette();
  const bottomInset = useBottomInset();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={[styles.panel, { backgroundColor: palette.card }]}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: bottomInset + SPACE.md },
      ]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, maxHeight: "55%" },
  content: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingTop: SPACE.md },
});
