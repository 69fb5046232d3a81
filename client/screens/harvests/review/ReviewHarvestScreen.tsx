import { useState, type ReactElement } from "react";
import { zodResolver } from "@hookform/resolvers/zod";
import { useController, useForm } from "react-hook-form";

import { Banner } from "@/components/Banner";
import { FormContent } from "@/components/form/FormContent";
import { TextField } from "@/components/form/TextField";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { RowCard } from "@/components/RowCard";
import { RowGroup } from "@/components/RowGroup";
import { useMembership, useRecord } from "@/hooks/use-lease";
import { useEnqueueMutation } from "@/hooks/use-mutation";
import { useSaveHandler } from "@/hooks/use-save-handler";
import { formatDay } from "@/lib/time-format";
import type { ScreenProps } from "@/navigation/stack";
import { LeaseScreenLayout } from "@/screens/common/LeaseScreenLayout";
import { AnimalTile } from "@/screens/harvests/AnimalTile";
import {
  formatFlags,
  formatHarvestRule,
  formatHarvestTitle,
  REVIEW_STATUS_STYLES,
} from "@/screens/harvests/harvest-labels";
import { useHarvestRule } from "@/screens/harvests/use-harvests";
import { RecordPhoto } from "@/screens/photos/RecordPhoto";
import { reviewHarvestSchema } from "@shared/mutations/harvest-review";
import type { Harvest, ReviewDecision } from "@shared/records/harvest";

const formSchema = reviewHarvestSchema.omit({ id: true });

const DECISION_OPTIONS = [
  { value: "approved", title: "Approve", subtitle: "Allow it this time." },
  { value: "upheld", title: "Uphold", subtitle: "It broke the rule." },
] as const;

interface ReviewFormProps {
  harvest: Harvest;
  initialDecision: ReviewDecision;
}

function ReviewForm({
  harvest,
  initialDecision,
}: ReviewFormProps): ReactElement {
  const hunter = useMembership(harvest.userId);
  const rule = useHarvestRule();
  const enqueueMutation = useEnqueueMutation();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      reviewStatus: initialDecision,
      reviewNote: harvest.reviewNote,
    },
  });
  const { control } = form;
  const {
    field: { value: decision, onChange: setDecision },
  } = useController({ control, name: "reviewStatus" });
  const handleSave = useSaveHandler(form, "Review saved", (values) =>
    enqueueMutation("harvest.review", { id: harvest.id, ...values }),
  );

  return (
    <FormContent
      control={control}
      submitLabel="Save review"
      onSubmit={handleSave}
    >
      <RowCard
        title={formatHarvestTitle(harvest)}
        subtitle={`${hunter?.displayName} · ${formatDay(harvest.date)}`}
        leading={<AnimalTile animal={harvest} />}
      />
      <Banner
        tone="warning"
        icon="flag"
        title={formatFlags(harvest.flags)}
        message={formatHarvestRule(rule)}
      />
      <RowGroup>
        {DECISION_OPTIONS.map(({ value, title, subtitle }) => (
          <ListRow
            key={value}
            role="radio"
            title={title}
            subtitle={subtitle}
            leading={
              <IconTile
                icon={REVIEW_STATUS_STYLES[value].icon}
                tone={REVIEW_STATUS_STYLES[value].tone}
                size="small"
              />
            }
            isChecked={value === decision}
            onPress={() => setDecision(value)}
          />
        ))}
      </RowGroup>
      <TextField
        control={control}
        name="reviewNote"
        label="Note"
        placeholder="Optional"
        hint="Only the hunter and managers see it."
        multiline
      />
      <RecordPhoto
        mediaId={harvest.mediaId}
        photoUrl={harvest.photoUrl}
        variant="card"
      />
    </FormContent>
  );
}

export function ReviewHarvestScreen({
  route,
}: ScreenProps<"ReviewHarvest">): ReactElement {
  const { harvestId, decision } = route.params;
  // Held in state, so that a deletion by another manager does not unmount the form.
  const [harvest] = useState(useRecord("harvests", harvestId));

  return (
    <LeaseScreenLayout title="Review harvest">
      {harvest && <ReviewForm harvest={harvest} initialDecision={decision} />}
    </LeaseScreenLayout>
  );
}
