import type { ReactElement } from "react";

import { Banner } from "@/components/Banner";
import { PendingBanner } from "@/components/PendingBanner";
import { useCanManage, useIsLive, useIsPending } from "@/hooks/use-lease";
import { useSubmitMutation } from "@/hooks/use-mutation";
import { truncateName } from "@/lib/text-wrapping";
import type { Stand } from "@shared/records/stand";

export function StandBanners({ stand }: { stand: Stand }): ReactElement {
  const canManage = useCanManage();
  const isPending = useIsPending(stand.id);
  const isLive = useIsLive();
  const submitMutation = useSubmitMutation();

  function handleRestore(): void {
    void submitMutation(
      "stand.update",
      { id: stand.id, isArchived: false },
      `${truncateName(stand.name)} restored`,
    );
  }

  return (
    <>
      {stand.isArchived && (
        <Banner
          icon="archive"
          title="Archived"
          message="It's off the map and can't be reserved."
          action={
            canManage ? { label: "Restore", onPress: handleRestore } : undefined
          }
        />
      )}
      {isPending && !isLive && (
        <PendingBanner message="Camp sees your changes to this stand once this phone has signal." />
      )}
    </>
  );
}
