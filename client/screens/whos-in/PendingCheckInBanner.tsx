import type { ReactElement } from "react";

import { PendingBanner } from "@/components/PendingBanner";
import { useLeaseView } from "@/hooks/use-lease";
import { useAdapters } from "@/hooks/use-services";
import { useSharing } from "@/hooks/use-sharing";
import { useSyncQueue } from "@/hooks/use-sync-queue";
import { useToast } from "@/hooks/use-toast";

import {
  buildCheckInTextMessage,
  describePendingCheckIn,
  findPendingCheckIn,
  listOtherManagerPhoneNumbers,
  type PendingCheckIn,
} from "./pending-check-in";

/** Says what camp sees while the user's check-in or check-out is unsent. */
export function PendingCheckInBanner(): ReactElement | null {
  const { clock, sharing } = useAdapters();
  const { copyText } = useSharing();
  const showToast = useToast();
  const view = useLeaseView((leaseView) => leaseView);
  const { unsentMutations } = useSyncQueue();
  const pendingCheckIn = findPendingCheckIn(view, unsentMutations);

  function composeTextMessage(subject: PendingCheckIn): void {
    const body = buildCheckInTextMessage(view, subject, clock.getNow());
    sharing
      .composeTextMessage(listOtherManagerPhoneNumbers(view), body)
      .catch(() =>
        showToast({
          message: "Couldn't open your messages.",
          tone: "danger",
          action: {
            label: "Copy text",
            onPress: () => copyText(body, "Text copied"),
          },
        }),
      );
  }

  if (!pendingCheckIn) return null;
  return (
    <PendingBanner
      isOnBrand
      message={describePendingCheckIn(pendingCheckIn)}
      action={{
        label: "Text it instead",
        onPress: () => composeTextMessage(pendingCheckIn),
      }}
    />
  );
}
