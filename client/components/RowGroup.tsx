import { Children, Fragment, isValidElement, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Card, type CardProps } from "@/components/Card";
import { SPACE } from "@/constants/theme";
import { usePalette } from "@/hooks/use-palette";

/** Several `ListRow`s on one card, with dividers between them. */
export function RowGroup({
  children,
  variant,
}: Pick<CardProps, "children" | "variant">): ReactElement {
  const palette = usePalette();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card variant={variant} style={styles.card}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && (
            <View
              style={[styles.divider, { backgroundColor: palette.border }]}
            />
          )}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  divider: { height: 1, marginLeft: SPACE.lg },
});
