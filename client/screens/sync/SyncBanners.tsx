import type { ReactElement } from "react";

import { Banner } from "@/components/Banner";
import { useIsLive, useRecords } from "@/hooks/use-lease";
import { useToday } from "@/hooks/use-now";
import { useSyncQueue } from "@/hooks/use-sync-queue";
import { useStackNavigation } from "@/navigation/stack";
import { formatReservation } from "@/screens/reservations/reservation-labels";
import { isCheckInMutation } from "@/stores/queue-store";
import { formatCount } from "@shared/lib/number-format";
import type { LeaseMutation } from "@shared/mutations/apply-mutation";

import { MUTATION_LABELS } from "./mutation-labels";

// More banners than this would push Check in off a small screen.
const MAX_REJECTION_BANNER_COUNT = 2;

/** Rejected and unsent changes, for Who's In. Unsent check-ins have their own banner there. */
export function SyncBanners(): ReactElement {
  const navigation = useStackNavigation();
  const isLive = useIsLive();
  const stands = useRecords("stands");
  const today = useToday();
  const { unsentMutations, rejections, refusedPhotoCount, dismissRejection } =
    useSyncQueue();
  const unsentCount = unsentMutations.filter(
    (mutation) => !isCheckInMutation(mutation),
  ).length;

  function describeRejection({ type, payload }: LeaseMutation): string {
    const summary = `${MUTATION_LABELS[type]} didn't go through.`;
    return type === "reservation.create"
      ? `${formatReservation(payload, stands, today)}. ${summary}`
      : summary;
  }

  function openSyncScreen(): void {
    navigation.navigate("Sync");
  }

  return (
    <>
      {rejections.length > MAX_REJECTION_BANNER_COUNT ? (
        <Banner
          tone="danger"
          title={`${formatCount(rejections.length, "change")} didn't go through`}
          action={{ label: "See why", onPress: openSyncScreen }}
        />
      ) : (
        rejections.map(({ mutation, reason }) => (
          <Banner
            key={mutation.clientId}
            tone="danger"
            title={reason}
            message={describeRejection(mutation)}
            action={{ label: "Details", onPress: openSyncScreen }}
            onDismiss={() => dismissRejection(mutation.clientId)}
          />
        ))
      )}
      {refusedPhotoCount > 0 && (
        <Banner
          tone="danger"
          title={`${formatCount(refusedPhotoCount, "photo")} didn't go through`}
          action={{ label: "See why", onPress: openSyncScreen }}
        />
      )}
      {!isLive && unsentCount > 0 && (
        <Banner
          tone="warning"
          icon="cloud-offline"
          title={`${formatCount(unsentCount, "change")} waiting for signal`}
          action={{ label: "View", onPress: openSyncScreen }}
        />
      )}
    </>
  );
}
