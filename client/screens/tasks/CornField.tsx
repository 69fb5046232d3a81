import type { ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";

import { ChipGroup } from "@/components/ChipGroup";
import type { FieldProps } from "@/components/form/field-props";
import { NumberField } from "@/components/form/NumberField";
import { formatCount, formatPounds } from "@shared/lib/number-format";

import { CORN_BAG_LBS } from "./corn";

const BAG_OPTIONS = [1, 2, 4, 6].map((bagCount) => ({
  value: bagCount * CORN_BAG_LBS,
  label: formatCount(bagCount, "bag"),
}));

interface CornFieldProps<TValues extends FieldValues, TOutput> extends Pick<
  FieldProps<TValues, TOutput>,
  "control" | "name"
> {
  capacityLbs?: number;
}

/** The form value is pounds, typed or chosen as a number of bags. */
export function CornField<TValues extends FieldValues, TOutput>({
  control,
  name,
  capacityLbs = Infinity,
}: CornFieldProps<TValues, TOutput>): ReactElement {
  const {
    field: { value, onChange },
  } = useController({ control, name });

  return (
    <>
      <NumberField
        control={control}
        name={name}
        label="Pounds of corn"
        unit="lb"
        hint={
          value > capacityLbs
            ? `Check that: this feeder holds ${formatPounds(capacityLbs)}.`
            : `Type it, or tap how many ${CORN_BAG_LBS}-lb bags went in.`
        }
      />
      <ChipGroup<number>
        label="Bags"
        options={BAG_OPTIONS}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}
