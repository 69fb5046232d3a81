import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { SPACE } from "@/constants/theme";

interface GroupLabelProps {
  title: string;
}

export function GroupLabel({ title }: GroupLabelProps): ReactElement {
  return (
    <AppText
      role="heading"
      variant="captionStrong"
      tone="secondary"
      style={styles.label}
    >
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: {
    marginTop: SPACE.xs,
    letterSpacing: 0.6,
    textTransform: "uppercase",
  },
});
