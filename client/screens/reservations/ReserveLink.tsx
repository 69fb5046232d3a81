import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { TextLink } from "@/components/TextLink";
import { SPACE } from "@/constants/theme";
import { useStackNavigation } from "@/navigation/stack";

import { useCanReserve } from "./use-reservations";

/** A link to the grid, for the last line of a `HeroCard`. */
export function ReserveLink(): ReactElement | null {
  const navigation = useStackNavigation();
  const canReserve = useCanReserve();
  if (!canReserve) return null;
  return (
    <TextLink
      label="Reserve"
      tone="onBrand"
      hasChevron
      onPress={() => navigation.navigate("Reservations")}
      style={styles.link}
    />
  );
}

const styles = StyleSheet.create({
  link: { marginVertical: -SPACE.sm },
});
