import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon, type IconName } from "@/components/Icon";
import { SPACE } from "@/constants/theme";

interface PhotoPlaceholderProps {
  icon: IconName;
  message: string;
  /** Omits `message`, which does not fit a thumbnail. */
  isCompact: boolean;
}

export function PhotoPlaceholder({
  icon,
  message,
  isCompact,
}: PhotoPlaceholderProps): ReactElement {
  return (
    <View style={styles.placeholder}>
      <Icon name={icon} size={isCompact ? 24 : 32} tone="secondary" />
      {!isCompact && (
        <AppText variant="smallStrong" tone="secondary" align="center">
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.xs,
    padding: SPACE.sm,
  },
});
