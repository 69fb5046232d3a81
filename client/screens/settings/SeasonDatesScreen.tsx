import type { ReactElement } from "react";

import { DateField } from "@/components/form/DateField";
import { FormContent } from "@/components/form/FormContent";
import { MetadataRow } from "@/components/MetadataRow";
import { useLease } from "@/hooks/use-lease";
import { preventLineBreaks } from "@/lib/text-wrapping";
import { LeaseScreenLayout } from "@/screens/common/LeaseScreenLayout";

import { useSettingsForm } from "./use-settings-form";

export function SeasonDatesScreen(): ReactElement {
  const { season } = useLease();
  const { control, handleSave } = useSettingsForm();

  return (
    <LeaseScreenLayout title="Season dates">
      <FormContent
        control={control}
        submitLabel="Save changes"
        onSubmit={handleSave}
      >
        <DateField control={control} name="seasonStart" label="First day" />
        <DateField control={control} name="seasonEnd" label="Last day" />
        <MetadataRow icon="stats-chart">
          These dates decide which corn, harvests and work weekends count toward
          the {preventLineBreaks(season)} season. Dues and payments stay as they
          are.
        </MetadataRow>
        <MetadataRow icon="play-forward">
          To move on a year, use Start next season instead.
        </MetadataRow>
      </FormContent>
    </LeaseScreenLayout>
  );
}
