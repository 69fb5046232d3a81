import { useEffect } from "react";

import { useUserServices } from "@/hooks/use-services";
import { useToast } from "@/hooks/use-toast";
import { findOpenCheckIn } from "@/stores/own-check-in";

/** Explains a purge that the user did not ask for: a manager removed them, or the owner deleted the lease. */
export function useRemovalToast(): void {
  const { leaseViewStore } = useUserServices();
  const showToast = useToast();

  useEffect(
    () =>
      leaseViewStore.subscribe((views, previousViews) => {
        for (const view of Object.values(previousViews)) {
          const { lease, membership } = view;
          const isInvoluntary =
            membership.status === "active" &&
            membership.userId !== lease.ownerId;
          // A hunter who was checked in gets a notice, which the toast would cover.
          if (isInvoluntary && !views[lease.id] && !findOpenCheckIn(view))
            showToast({
              tone: "warning",
              message: `You're no longer on ${lease.name}. Ask its manager if that's a mistake.`,
            });
        }
      }),
    [leaseViewStore, showToast],
  );
}
