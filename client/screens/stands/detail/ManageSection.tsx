import type { ReactElement } from "react";

import { RowGroup } from "@/components/RowGroup";
import { SectionHeader } from "@/components/SectionHeader";
import { useConfirm } from "@/hooks/use-confirm";
import { useSubmitMutation } from "@/hooks/use-mutation";
import { truncateName } from "@/lib/text-wrapping";
import { useStackNavigation } from "@/navigation/stack";
import { MenuRow } from "@/screens/common/MenuRow";
import { useCancellationWarning } from "@/screens/stands/use-cancellation-warning";
import type { Stand } from "@shared/records/stand";

export function ManageSection({ stand }: { stand: Stand }): ReactElement {
  const navigation = useStackNavigation();
  const confirm = useConfirm();
  const submitMutation = useSubmitMutation();
  // Without signal, this phone may not know of every reservation.
  const cancellationWarning =
    useCancellationWarning(stand.id) ??
    "This cancels any upcoming reservations.";

  async function handleArchive(): Promise<void> {
    const effect =
      "It comes off the map. Its history stays, and you can restore it later.";
    const isConfirmed = await confirm({
      title: `Archive ${stand.name}?`,
      message: stand.reservable ? `${cancellationWarning} ${effect}` : effect,
      confirmLabel: "Archive stand",
      isDestructive: true,
    });
    if (isConfirmed)
      await submitMutation(
        "stand.update",
        { id: stand.id, isArchived: true },
        `${truncateName(stand.name)} archived`,
      );
  }

  return (
    <>
      <SectionHeader title="Manage" />
      <RowGroup>
        <MenuRow
          icon="create"
          title="Edit"
          summary="Name, type, details and notes"
          onPress={() =>
            navigation.navigate("StandForm", { standId: stand.id })
          }
        />
        {!stand.isArchived && (
          <MenuRow
            icon="move"
            tone="info"
            title="Move"
            summary="Put its pin somewhere else"
            onPress={() =>
              navigation.navigate("MoveStand", { standId: stand.id })
            }
          />
        )}
        {!stand.isArchived && (
          <MenuRow
            icon="archive"
            tone="danger"
            title="Archive"
            summary="Take it off the map"
            onPress={handleArchive}
          />
        )}
      </RowGroup>
    </>
  );
}
