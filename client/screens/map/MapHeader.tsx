import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { STAND_TYPE_STYLES } from "@/constants/stand-types";
import { useStaleSinceLabel } from "@/hooks/use-time-labels";
import type { StandType } from "@shared/records/stand";

import { MapNotice } from "./MapNotice";
import { MapToolbar, type MapToolbarProps } from "./MapToolbar";
import { NoStandsCard } from "./NoStandsCard";
import { PropertySwitcher } from "./properties/PropertySwitcher";

interface MapHeaderProps extends MapToolbarProps {
  hasStands: boolean;
  filterTypes: StandType[];
  onClearFilter: () => void;
}

function describeFilter(types: StandType[]): string {
  const labels = types.map((type) => STAND_TYPE_STYLES[type].label);
  return `Only: ${labels.length > 2 ? `${labels.length} types` : labels.join(", ")}`;
}

export function MapHeader({
  hasStands,
  filterTypes,
  onClearFilter,
  ...toolbarProps
}: MapHeaderProps): ReactElement {
  const staleSinceLabel = useStaleSinceLabel();
  return (
    <>
      <PropertySwitcher />
      <MapToolbar {...toolbarProps} />
      {filterTypes.length > 0 && (
        <Button
          variant="floating"
          size="small"
          icon="close-circle"
          label={describeFilter(filterTypes)}
          aria-label={`${describeFilter(filterTypes)}. Show all types`}
          onPress={onClearFilter}
          style={styles.filterButton}
        />
      )}
      {!hasStands && <NoStandsCard />}
      {staleSinceLabel && (
        <MapNotice
          icon="time-outline"
          message={`No signal · pins as of ${staleSinceLabel}`}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  filterButton: { alignSelf: "flex-start" },
});
