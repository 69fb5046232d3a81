import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import {
  FieldMessage,
  type FieldMessageProps,
} from "@/components/form/FieldMessage";

interface FieldLayoutProps extends FieldMessageProps {
  label: string;
  children: ReactNode;
}

/** Puts a label above a control, and its hint or error below. */
export function FieldLayout({
  label,
  hint,
  error,
  children,
}: FieldLayoutProps): ReactElement {
  return (
    <View style={styles.field}>
      <AppText variant="smallStrong">{label}</AppText>
      {children}
      <FieldMessage hint={hint} error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
