import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { MAP_COLORS } from "@/constants/theme";

export function PinName({ name }: { name: string }): ReactElement {
  return (
    <View style={styles.pill}>
      <AppText
        variant="captionStrong"
        tone="onBrand"
        numberOfLines={1}
        allowFontScaling={false}
      >
        {name}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: "center",
    maxWidth: "100%",
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: 6,
    backgroundColor: MAP_COLORS.label,
  },
});
