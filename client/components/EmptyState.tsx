import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button, type Action } from "@/components/Button";
import {
  Illustration,
  type IllustrationName,
} from "@/components/illustrations/Illustration";
import { SPACE } from "@/constants/theme";

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  action?: Action;
}

export function EmptyState({
  illustration,
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <Illustration name={illustration} />
      <AppText
        role="heading"
        variant="heading"
        align="center"
        style={styles.title}
      >
        {title}
      </AppText>
      {message ? (
        <AppText tone="secondary" align="center">
          {message}
        </AppText>
      ) : null}
      {action && <Button {...action} style={styles.button} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.xs,
    paddingHorizontal: SPACE.xl,
    paddingVertical: SPACE.sm,
  },
  title: { marginTop: SPACE.md },
  button: { marginTop: SPACE.lg, paddingHorizontal: SPACE.xxl },
});
