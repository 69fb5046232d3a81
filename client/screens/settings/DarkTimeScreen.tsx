import type { ReactElement } from "react";
import { useController } from "react-hook-form";

import { ChipGroup } from "@/components/ChipGroup";
import { FormContent } from "@/components/form/FormContent";
import { NumberField } from "@/components/form/NumberField";
import { HeroCard } from "@/components/HeroCard";
import { IconTile } from "@/components/IconTile";
import { MetadataRow } from "@/components/MetadataRow";
import { useLease } from "@/hooks/use-lease";
import { LeaseScreenLayout } from "@/screens/common/LeaseScreenLayout";
import { leaseSettingsSchema } from "@shared/mutations/lease";

import { useDarkTime } from "./use-dark-time";
import { useSettingsForm } from "./use-settings-form";

const FIELD_NAME = "checkoutReminderMinutesAfterSunset";

const MINUTE_OPTIONS = [30, 45, 60, 90].map((minuteCount) => ({
  value: minuteCount,
  label: `${minuteCount} min`,
}));

export function DarkTimeScreen(): ReactElement {
  const lease = useLease();
  const { control, handleSave } = useSettingsForm();
  const { field } = useController({ control, name: FIELD_NAME });
  const validMinutes = leaseSettingsSchema.shape[FIELD_NAME].safeParse(
    field.value,
  ).data;
  const tonight = useDarkTime(validMinutes ?? lease[FIELD_NAME]);

  return (
    <LeaseScreenLayout title="Dark time">
      <FormContent
        control={control}
        submitLabel="Save changes"
        onSubmit={handleSave}
      >
        {tonight ? (
          <HeroCard
            label="Dark time tonight"
            title={tonight.darkTime}
            subtitle={`Sunset is at ${tonight.sunsetTime}`}
            leading={<IconTile icon="moon" size="large" isInverse />}
          />
        ) : (
          <MetadataRow icon="moon">
            Add a stand to the map to see the clock time for tonight.
          </MetadataRow>
        )}
        <NumberField
          control={control}
          name={FIELD_NAME}
          label="Minutes after sunset"
          unit="min"
          keypad="integer"
          hint="Leave time to climb down and walk out."
        />
        <ChipGroup<number>
          label="Common dark times"
          options={MINUTE_OPTIONS}
          value={field.value}
          onSelect={field.onChange}
        />
        <MetadataRow icon="notifications">
          Anyone still checked in gets a reminder at dark time and every hour
          after. Half an hour past it, camp sees them as overdue.
        </MetadataRow>
      </FormContent>
    </LeaseScreenLayout>
  );
}
