import type { ReactElement } from "react";

import { FormContent } from "@/components/form/FormContent";
import { NumberField } from "@/components/form/NumberField";
import { SwitchField } from "@/components/form/SwitchField";
import { MetadataRow } from "@/components/MetadataRow";
import { LeaseScreenLayout } from "@/screens/common/LeaseScreenLayout";

import { useSettingsForm } from "./use-settings-form";

export function ReservationRulesScreen(): ReactElement {
  const { control, handleSave } = useSettingsForm();

  return (
    <LeaseScreenLayout title="Reservation rules">
      <FormContent
        control={control}
        submitLabel="Save changes"
        onSubmit={handleSave}
      >
        <NumberField
          control={control}
          name="bookingWindowDays"
          label="Booking window"
          unit="days"
          keypad="integer"
          hint="How far ahead a stand can be reserved. 0 means the same day only."
        />
        <NumberField
          control={control}
          name="weeklyHuntLimit"
          label="Weekly limit"
          unit="hunts"
          keypad="integer"
          placeholder="No limit"
          hint="For each person, Monday to Sunday. All day counts as one. Leave it blank for no limit."
        />
        <SwitchField
          control={control}
          name="canGuestsReserve"
          label="Guests can reserve"
          hint="Guests can always check in."
        />
        <MetadataRow icon="information-circle">
          Reservations already made stay as they are.
        </MetadataRow>
      </FormContent>
    </LeaseScreenLayout>
  );
}
