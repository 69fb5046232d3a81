import type { ReactElement } from "react";
import { useWatch, type FieldValues } from "react-hook-form";

import type { FieldProps } from "@/components/form/field-props";
import { SelectField } from "@/components/form/SelectField";
import { StandTile } from "@/components/StandTile";
import { STAND_TYPE_STYLES } from "@/constants/stand-types";
import { useRecords } from "@/hooks/use-lease";
import { sortStandsByName } from "@/lib/name-order";
import type { StandType } from "@shared/records/stand";

interface StandFieldProps<
  TValues extends FieldValues,
  TOutput,
> extends FieldProps<TValues, TOutput> {
  noneLabel: string;
  /** Limits the options to stands of this type. */
  standType?: StandType;
}

/** The form value is a stand id or null. The selected stand stays an option even if it is archived. */
export function StandField<TValues extends FieldValues, TOutput>({
  standType,
  ...fieldProps
}: StandFieldProps<TValues, TOutput>): ReactElement {
  const selectedId = useWatch({
    control: fieldProps.control,
    name: fieldProps.name,
  });
  const options = sortStandsByName(useRecords("stands"))
    .filter(
      ({ id, type, isArchived }) =>
        id === selectedId ||
        (!isArchived && (!standType || type === standType)),
    )
    .map(({ id, name, type }) => ({
      value: id,
      label: name,
      description: STAND_TYPE_STYLES[type].label,
      leading: <StandTile type={type} size="small" />,
    }));

  return <SelectField {...fieldProps} options={options} />;
}
