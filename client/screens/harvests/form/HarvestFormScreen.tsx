import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";

import { Banner } from "@/components/Banner";
import { DateField } from "@/components/form/DateField";
import { FormContent } from "@/components/form/FormContent";
import { NumberField } from "@/components/form/NumberField";
import { TextField } from "@/components/form/TextField";
import { useConfirm } from "@/hooks/use-confirm";
import {
  useIsManager,
  useLease,
  useRecord,
  useRecords,
} from "@/hooks/use-lease";
import { useEnqueueMutation } from "@/hooks/use-mutation";
import { useToday } from "@/hooks/use-now";
import { useSaveHandler } from "@/hooks/use-save-handler";
import { pickChangedFields } from "@/lib/changed-fields";
import type { ScreenProps } from "@/navigation/stack";
import { LeaseScreenLayout } from "@/screens/common/LeaseScreenLayout";
import { StandField } from "@/screens/common/StandField";
import { formatHarvestTitle } from "@/screens/harvests/harvest-labels";
import { useHarvestRule } from "@/screens/harvests/use-harvests";
import { PhotoField } from "@/screens/photos/PhotoField";
import { computeHarvestFlags } from "@shared/rules/harvest-flags";

import { AnimalFields } from "./AnimalFields";
import { resolveHarvestForm, type HarvestFormValues } from "./harvest-form";
import { RuleNotice } from "./RuleNotice";
import { TagWarning } from "./TagWarning";
import { useInitialDraft } from "./use-initial-draft";

export function HarvestFormScreen({
  route,
}: ScreenProps<"HarvestForm">): ReactElement {
  const { harvestId } = route.params;
  const lease = useLease();
  const harvests = useRecords("harvests");
  const savedHarvest = useRecord("harvests", harvestId);
  const rule = useHarvestRule();
  const isManager = useIsManager();
  const today = useToday();
  const confirm = useConfirm();
  const enqueueMutation = useEnqueueMutation();
  const initialDraft = useInitialDraft(harvestId);
  const form = useForm<HarvestFormValues>({
    resolver: resolveHarvestForm,
    defaultValues: initialDraft,
  });
  const { control } = form;
  const draft = useWatch({
    control,
    compute: (values: HarvestFormValues) => ({ ...initialDraft, ...values }),
  });
  const flags = computeHarvestFlags(draft, harvests, rule, lease);

  // Only a manager can edit a flagged harvest, so anyone else confirms the values first.
  function confirmFlags(): Promise<boolean> {
    return confirm({
      title: "Save it with a flag?",
      message: `This ${formatHarvestTitle(draft).toLowerCase()} will be flagged “${flags.join(", ")}”. After that, only a manager can change it.`,
      confirmLabel: "Save with flag",
      cancelLabel: "Keep editing",
    });
  }

  const handleSave = useSaveHandler(form, "Harvest saved", async (values) => {
    if (flags.length > 0 && !isManager && !(await confirmFlags())) return null;
    return harvestId
      ? enqueueMutation("harvest.update", {
          id: harvestId,
          ...pickChangedFields(values, initialDraft),
        })
      : enqueueMutation("harvest.create", { id: draft.id, ...values });
  });

  return (
    <LeaseScreenLayout title={harvestId ? "Edit harvest" : "Log harvest"}>
      <FormContent
        control={control}
        submitLabel="Save harvest"
        onSubmit={handleSave}
      >
        <AnimalFields control={control} />
        <RuleNotice draft={draft} flags={flags} />
        <NumberField
          control={control}
          name="weightLb"
          label="Weight"
          unit="lb"
          placeholder="Optional"
        />
        <TextField
          control={control}
          name="tagNumber"
          label="Tag or MLD number"
          placeholder="Optional"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <TagWarning draft={draft} />
        <StandField
          control={control}
          name="standId"
          label="Stand"
          noneLabel="No stand"
        />
        <DateField control={control} name="date" label="Date" maxDate={today} />
        {draft.date < lease.seasonStart && (
          <Banner
            tone="warning"
            title={`That's before the ${lease.season} season`}
            message="It goes in an earlier season's log, where it can't be changed."
          />
        )}
        <PhotoField
          control={control}
          name="mediaId"
          label="Photo"
          hint="No signal needed. It sends when you're back in range."
          record={savedHarvest}
        />
      </FormContent>
    </LeaseScreenLayout>
  );
}
