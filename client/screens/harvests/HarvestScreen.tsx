import type { ReactElement } from "react";

import { Banner } from "@/components/Banner";
import { useConfirm } from "@/hooks/use-confirm";
import {
  useCanManage,
  useIsReadOnly,
  useOwnMembership,
  useRecord,
} from "@/hooks/use-lease";
import { useSubmitMutation } from "@/hooks/use-mutation";
import { useStackNavigation, type ScreenProps } from "@/navigation/stack";
import { EditDeleteButtons } from "@/screens/common/EditDeleteButtons";
import { LeaseScreenLayout } from "@/screens/common/LeaseScreenLayout";
import { MissingRecordState } from "@/screens/common/MissingRecordState";
import { validateHarvestEditor } from "@shared/mutations/harvest";
import type { Harvest } from "@shared/records/harvest";

import { formatHarvestTitle } from "./harvest-labels";
import { HarvestDetail } from "./HarvestDetail";
import { ReviewButtons } from "./review/ReviewButtons";

function EditControls({ harvest }: { harvest: Harvest }): ReactElement | null {
  const { id } = harvest;
  const navigation = useStackNavigation();
  const membership = useOwnMembership();
  const confirm = useConfirm();
  const submitMutation = useSubmitMutation();
  const canEdit = validateHarvestEditor(harvest, membership) === null;

  async function handleDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete “${formatHarvestTitle(harvest)}”?`,
      message: "It comes off the log and the season's tallies for everyone.",
      confirmLabel: "Delete harvest",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (await submitMutation("harvest.delete", { id }, "Harvest deleted"))
      navigation.goBack();
  }

  if (canEdit)
    return (
      <EditDeleteButtons
        onEdit={() => navigation.navigate("HarvestForm", { harvestId: id })}
        onDelete={handleDelete}
      />
    );
  if (harvest.userId !== membership.userId) return null;
  return (
    <Banner
      icon="lock-closed"
      message="Only a manager can change a flagged harvest. Ask one if something here is wrong."
    />
  );
}

export function HarvestScreen({ route }: ScreenProps<"Harvest">): ReactElement {
  const harvest = useRecord("harvests", route.params.harvestId);
  const canManage = useCanManage();
  const isReadOnly = useIsReadOnly();

  return (
    <LeaseScreenLayout title="Harvest">
      {harvest ? (
        <HarvestDetail
          harvest={harvest}
          reviewControls={canManage && <ReviewButtons harvest={harvest} />}
        >
          {!isReadOnly && <EditControls harvest={harvest} />}
        </HarvestDetail>
      ) : (
        <MissingRecordState
          illustration="harvest"
          title="Not in this season's log"
          message="This harvest was deleted, or belongs to an earlier season."
        />
      )}
    </LeaseScreenLayout>
  );
}
