import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon, type IconName } from "@/components/Icon";
import { SPACE, type TextTone } from "@/constants/theme";

interface MetadataRowProps {
  icon: IconName;
  /** Text, optionally with nested `AppText`. */
  children: ReactNode;
  tone?: TextTone;
}

export function MetadataRow({
  icon,
  children,
  tone = "secondary",
}: MetadataRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={16} tone={tone} />
      <AppText variant="small" tone={tone} style={styles.text}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.sm },
  text: { flexShrink: 1 },
});
