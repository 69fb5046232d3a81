import type { ReactElement } from "react";

import { useStackNavigation } from "@/navigation/stack";
import { MenuRow } from "@/screens/common/MenuRow";

import { useSyncQueue, useWaitingSummary } from "./use-sync-queue";

export function SyncMenuRow(): ReactElement {
  const navigation = useStackNavigation();
  const { rejections } = useSyncQueue();
  const waitingSummary = useWaitingSummary();

  return (
    <MenuRow
      icon="cloud-upload"
      tone={waitingSummary ? "warning" : "neutral"}
      title="Sync"
      summary={waitingSummary ?? "Nothing to send"}
      alert={rejections.length > 0 ? `${rejections.length} refused` : undefined}
      onPress={() => navigation.navigate("Sync")}
    />
  );
}
