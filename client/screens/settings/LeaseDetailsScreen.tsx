import type { ReactElement } from "react";

import { FormContent } from "@/components/form/FormContent";
import { SelectField } from "@/components/form/SelectField";
import { TextField } from "@/components/form/TextField";
import { STATE_OPTIONS } from "@/constants/states";
import { useLease } from "@/hooks/use-lease";
import { useAdapters } from "@/hooks/use-services";
import { LeaseScreenLayout } from "@/screens/common/LeaseScreenLayout";

import { listTimeZoneOptions } from "./time-zones";
import { useSettingsForm } from "./use-settings-form";

export function LeaseDetailsScreen(): ReactElement {
  const lease = useLease();
  const adapters = useAdapters();
  const { control, handleSave } = useSettingsForm();

  return (
    <LeaseScreenLayout title="Name and location">
      <FormContent
        control={control}
        submitLabel="Save changes"
        onSubmit={handleSave}
      >
        <TextField
          control={control}
          name="name"
          label="Lease name"
          autoCapitalize="words"
        />
        <SelectField
          control={control}
          name="state"
          label="State"
          options={STATE_OPTIONS}
        />
        <SelectField
          control={control}
          name="timeZone"
          label="Time zone"
          hint="Everyone sees days and times in this zone, wherever their phone is."
          options={listTimeZoneOptions([lease.timeZone, adapters.timeZone])}
        />
      </FormContent>
    </LeaseScreenLayout>
  );
}
