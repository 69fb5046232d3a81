import type { ReactElement } from "react";

import { BottomSheet } from "@/components/BottomSheet";
import { Button } from "@/components/Button";
import { ChipGroup } from "@/components/ChipGroup";
import { GroupLabel } from "@/components/GroupLabel";
import { SwitchRow } from "@/components/SwitchRow";
import { STAND_TYPE_STYLES } from "@/constants/stand-types";
import { FieldMessage } from "@/components/form/FieldMessage";
import { STAND_TYPES, type StandType } from "@shared/records/stand";

import { PinLegend } from "./pins/PinLegend";
import type { SatelliteView } from "./use-satellite-view";

const TYPE_OPTIONS = STAND_TYPES.map((type) => ({
  value: type,
  label: STAND_TYPE_STYLES[type].label,
  icon: { material: STAND_TYPE_STYLES[type].glyph },
}));

interface MapOptionsSheetProps {
  satelliteView: SatelliteView;
  /** Empty shows every type. */
  filterTypes: StandType[];
  onFilterChange: (types: StandType[]) => void;
  onClose: () => void;
}

export function MapOptionsSheet({
  satelliteView,
  filterTypes,
  onFilterChange,
  onClose,
}: MapOptionsSheetProps): ReactElement {
  function handleToggleType(type: StandType): void {
    onFilterChange(
      filterTypes.includes(type)
        ? filterTypes.filter((other) => other !== type)
        : [...filterTypes, type],
    );
  }

  return (
    <BottomSheet
      title="Map options"
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      {satelliteView.isAvailable && (
        <SwitchRow
          label="Satellite view"
          hint="Needs signal. The plain map works anywhere."
          isOn={satelliteView.SatelliteMap !== null}
          onChange={satelliteView.toggleView}
        />
      )}
      <GroupLabel title="Show only" />
      <ChipGroup
        label="Show only"
        options={TYPE_OPTIONS}
        value={filterTypes}
        onSelect={handleToggleType}
      />
      <FieldMessage hint="A stand with someone in it always shows." />
      <GroupLabel title="What the pins mean" />
      <PinLegend />
    </BottomSheet>
  );
}
