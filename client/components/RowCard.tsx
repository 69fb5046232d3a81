import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Card, type CardProps } from "@/components/Card";
import { ListRow, type ListRowProps } from "@/components/ListRow";

type RowCardProps = Omit<ListRowProps, "role" | "isChecked" | "isDisabled"> &
  Pick<CardProps, "variant" | "accent">;

/** One `ListRow` on a card of its own. */
export function RowCard({
  variant,
  accent,
  onPress,
  "aria-label": ariaLabel,
  ...rowProps
}: RowCardProps): ReactElement {
  return (
    <Card
      variant={variant}
      accent={accent}
      onPress={onPress}
      aria-label={ariaLabel}
      style={styles.card}
    >
      <ListRow {...rowProps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
});
