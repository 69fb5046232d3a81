import { useState, type ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";

import { FormContent } from "@/components/form/FormContent";
import { SelectField } from "@/components/form/SelectField";
import { TextField } from "@/components/form/TextField";
import { useIsReadOnly, useRecords } from "@/hooks/use-lease";
import {
  useSelectedProperty,
  useSortedProperties,
} from "@/hooks/use-properties";
import { useSaveHandler } from "@/hooks/use-save-handler";
import { formatCoordinates } from "@/lib/geo";
import { findRecord } from "@shared/lib/record-lookup";
import type { Coordinate } from "@shared/records/base";
import type { StandType } from "@shared/records/stand";
import { isHuntingStandType } from "@shared/rules/stand-types";

import { PositionFields } from "./PositionFields";
import {
  buildNewStandValues,
  buildStandValues,
  resolveStandForm,
} from "./stand-form-values";
import { StandNameField } from "./StandNameField";
import { StandTypeField } from "./StandTypeField";
import { TypeFields } from "./TypeFields";
import { useSaveStand } from "./use-save-stand";

interface StandFormProps {
  /** Omitted for a new stand. */
  standId?: string;
  /** The position of a new stand. Without it the form uses the phone's location. */
  position?: Coordinate;
}

export function StandForm({ standId, position }: StandFormProps): ReactElement {
  // Changes are measured from the stand as it was opened, so a save does not revert another manager's edit.
  const [stands] = useState(useRecords("stands"));
  const stand = findRecord(stands, standId);
  const otherStands = stands.filter(
    ({ id, isArchived }) => id !== standId && !isArchived,
  );
  const properties = useSortedProperties();
  const selectedProperty = useSelectedProperty();
  const isReadOnly = useIsReadOnly();
  const saveStand = useSaveStand(stand);
  const form = useForm({
    resolver: resolveStandForm,
    defaultValues: stand
      ? buildStandValues(stand)
      : buildNewStandValues(selectedProperty.id, position),
  });
  const { control, setValue, clearErrors } = form;
  const type = useWatch({ control, name: "type" });
  const handleSave = useSaveHandler(
    form,
    stand ? "Stand saved" : "Stand added",
    saveStand,
  );

  function handleChangeType(nextType: StandType): void {
    if (nextType === type) return;
    const areBothHuntingTypes =
      type !== null && isHuntingStandType(type) && isHuntingStandType(nextType);
    if (!areBothHuntingTypes)
      setValue(
        "reservable",
        nextType === stand?.type
          ? stand.reservable
          : isHuntingStandType(nextType),
      );
    setValue("type", nextType, { shouldDirty: true });
    clearErrors(["type", "attributes"]);
  }

  function handleCapture(capturedPosition: Coordinate): void {
    // A new form captures `position` automatically, so that must not trigger the discard guard.
    setValue("position", formatCoordinates(capturedPosition), {
      shouldDirty: stand !== undefined,
    });
    clearErrors("position");
  }

  return (
    <FormContent
      control={control}
      submitLabel="Save stand"
      isSubmitDisabled={isReadOnly}
      onSubmit={handleSave}
    >
      <StandTypeField control={control} onChange={handleChangeType} />
      <StandNameField control={control} otherStands={otherStands} />
      {properties.length > 1 && (
        <SelectField
          control={control}
          name="propertyId"
          label="Property"
          options={properties.map(({ id, name }) => ({
            value: id,
            label: name,
          }))}
        />
      )}
      <PositionFields
        control={control}
        otherStands={otherStands}
        onCapture={handleCapture}
      />
      {type && <TypeFields control={control} type={type} />}
      <TextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Where to park, how to walk in, what to bring"
        multiline
      />
    </FormContent>
  );
}
