import type { ReactElement } from "react";

import { useSyncQueue } from "@/hooks/use-sync-queue";
import { useStackNavigation } from "@/navigation/stack";
import { MenuRow } from "@/screens/common/MenuRow";

export function SyncMenuRow(): ReactElement {
  const navigation = useStackNavigation();
  const { rejections, refusedPhotoCount, waitingSummary } = useSyncQueue();
  const refusedCount = rejections.length + refusedPhotoCount;

  return (
    <MenuRow
      icon="cloud-upload"
      tone={waitingSummary ? "warning" : "neutral"}
      title="Sync"
      summary={waitingSummary ?? "Nothing to send"}
      alert={refusedCount > 0 ? `${refusedCount} refused` : undefined}
      onPress={() => navigation.navigate("Sync")}
    />
  );
}
