import type { ReactElement } from "react";

import { Banner } from "@/components/Banner";
import { useIsLive } from "@/hooks/use-lease";
import { useStackNavigation } from "@/navigation/stack";
import { isCheckInMutation } from "@/stores/queue-store";
import { formatCount } from "@shared/lib/number-format";

import { MUTATION_LABELS } from "./mutation-labels";
import { useSyncQueue } from "./use-sync-queue";

// More banners than this would push Check in off a small screen.
const MAX_REJECTION_BANNER_COUNT = 2;

/** Rejected and unsent changes, for Who's In. Unsent check-ins have their own banner there. */
export function SyncBanners(): ReactElement {
  const navigation = useStackNavigation();
  const isLive = useIsLive();
  const { unsentMutations, rejections, refusedPhotoCount, dismissRejection } =
    useSyncQueue();
  const unsentCount = unsentMutations.filter(
    (mutation) => !isCheckInMutation(mutation),
  ).length;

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
            message={`${MUTATION_LABELS[mutation.type]} didn't go through.`}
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
