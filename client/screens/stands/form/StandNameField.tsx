import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";

import { TextField } from "@/components/form/TextField";
import type { Stand } from "@shared/records/stand";

import type { StandFormControl } from "./stand-form-values";

interface StandNameFieldProps {
  control: StandFormControl;
  otherStands: Stand[];
}

export function StandNameField({
  control,
  otherStands,
}: StandNameFieldProps): ReactElement {
  const name = useWatch({ control, name: "name" }).trim().toLowerCase();
  const isDuplicate = otherStands.some(
    (stand) => stand.name.toLowerCase() === name,
  );

  return (
    <TextField
      control={control}
      name="name"
      label="Name"
      placeholder="What everyone calls it"
      autoCapitalize="words"
      hint={
        isDuplicate
          ? "Another stand has this name, so camp couldn't tell which one a hunter is in."
          : undefined
      }
    />
  );
}
