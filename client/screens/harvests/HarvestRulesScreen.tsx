import type { ReactElement } from "react";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

import { Banner } from "@/components/Banner";
import { FormContent } from "@/components/form/FormContent";
import { NumberField } from "@/components/form/NumberField";
import { MetadataRow } from "@/components/MetadataRow";
import { useCanManage } from "@/hooks/use-lease";
import { useEnqueueMutation } from "@/hooks/use-mutation";
import { useSaveHandler } from "@/hooks/use-save-handler";
import { LeaseScreenLayout } from "@/screens/common/LeaseScreenLayout";
import { updateHarvestRuleSchema } from "@shared/mutations/harvest-review";

import { useHarvestRule } from "./use-harvests";

export function HarvestRulesScreen(): ReactElement {
  const rule = useHarvestRule();
  const canManage = useCanManage();
  const enqueueMutation = useEnqueueMutation();
  const form = useForm({
    resolver: zodResolver(updateHarvestRuleSchema),
    defaultValues: {
      minPoints: rule?.minPoints ?? null,
      doeQuotaPerMember: rule?.doeQuotaPerMember ?? null,
    },
  });
  const { control } = form;
  const handleSave = useSaveHandler(form, "Harvest rules saved", (values) =>
    enqueueMutation("harvestRule.update", values),
  );

  return (
    <LeaseScreenLayout title="Harvest rules">
      <FormContent
        control={control}
        submitLabel="Save rules"
        isSubmitDisabled={!canManage}
        onSubmit={handleSave}
      >
        <Banner
          tone="info"
          icon="flag"
          message="A harvest that breaks a rule still goes in the log, flagged for a manager to review."
        />
        <NumberField
          control={control}
          name="minPoints"
          label="Minimum points"
          unit="points"
          keypad="integer"
          placeholder="No minimum"
          hint="Flags a whitetail buck with fewer points."
          isDisabled={!canManage}
        />
        <NumberField
          control={control}
          name="doeQuotaPerMember"
          label="Doe quota"
          unit="does"
          keypad="integer"
          placeholder="No quota"
          hint="Per member each season, counting whitetail and mule deer together."
          isDisabled={!canManage}
        />
        <MetadataRow icon="time-outline">
          Harvests already in the log keep their flags until that hunter’s
          entries next change.
        </MetadataRow>
      </FormContent>
    </LeaseScreenLayout>
  );
}
