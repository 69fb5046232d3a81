import type { ReactElement } from "react";

import { Columns } from "@/components/Columns";
import { SwitchField } from "@/components/form/SwitchField";
import { SectionHeader } from "@/components/SectionHeader";
import { STAND_TYPE_STYLES } from "@/constants/stand-types";
import { useToday } from "@/hooks/use-now";
import type { StandType } from "@shared/records/stand";
import type { StandAttributes } from "@shared/records/stand-attributes";
import {
  canReserveStandType,
  STAND_ATTRIBUTE_NAMES,
} from "@shared/rules/stand-types";

import { AttributeField } from "./AttributeField";
import type { StandFormControl } from "./stand-form-values";

const HALF_WIDTH_NAMES: (keyof StandAttributes)[] = [
  "heightFt",
  "seatCount",
  "capacityLbs",
  "dailyFeedLbs",
];

interface TypeFieldsProps {
  control: StandFormControl;
  type: StandType;
}

/** The fields that depend on the type of stand. */
export function TypeFields({ control, type }: TypeFieldsProps): ReactElement {
  const today = useToday();
  const names = STAND_ATTRIBUTE_NAMES[type];
  const halfWidthNames = names.filter((name) =>
    HALF_WIDTH_NAMES.includes(name),
  );
  const fullWidthNames = names.filter(
    (name) => !HALF_WIDTH_NAMES.includes(name),
  );

  function renderField(name: keyof StandAttributes): ReactElement {
    return (
      <AttributeField
        key={name}
        control={control}
        standType={type}
        attributeName={name}
        today={today}
      />
    );
  }

  return (
    <>
      <SectionHeader
        title={`${STAND_TYPE_STYLES[type].label} details`}
        subtitle="All optional. Add what hunters would ask about."
      />
      {halfWidthNames.length > 0 && (
        <Columns>{halfWidthNames.map(renderField)}</Columns>
      )}
      {fullWidthNames.map(renderField)}
      {canReserveStandType(type) && (
        <SwitchField
          control={control}
          name="reservable"
          label="Can be reserved"
          hint="Members can book it for a morning, an evening or all day."
        />
      )}
    </>
  );
}
