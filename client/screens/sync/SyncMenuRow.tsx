import type { ReactElement } from "react";

import { useSyncQueue } from "@/hooks/use-sync-queue";
import { useStackNavigation } from "@/navigation/stack";
import { MenuRow } from "@/screens/common/MenuRow";

export function SyncMenuRow(): ReactElement {
  const navigation = useStackNavigation();
  const { rejections, refusedPhotoCount, unsentSummary } = useSyncQueue();
  const refusedCount = rejections.length + refusedPhotoCount;

  return (
    <MenuRow
      icon="cloud-upload"
      tone={unsentSummary ? "warning" : "neutral"}
      title="Sync"
      summary={unsentSummary ?? "Nothing to send"}
      alert={refusedCount > 0 ? `${refusedCount} refused` : undefined}
      onPress={() => navigation.navigate("Sync")}
    />
  );
}
