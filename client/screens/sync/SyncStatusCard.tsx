import { useState, type ReactElement } from "react";

import { Button } from "@/components/Button";
import { HeroCard } from "@/components/HeroCard";
import { IconTile } from "@/components/IconTile";
import { useIsLive } from "@/hooks/use-lease";
import { useUserServices } from "@/hooks/use-services";
import { useSyncQueue } from "@/hooks/use-sync-queue";
import { useToast } from "@/hooks/use-toast";
import { listUnsentMutations } from "@/stores/queue-store";

function SendNowButton(): ReactElement {
  const { syncNow, queueStore } = useUserServices();
  const showToast = useToast();
  const [isBusy, setIsBusy] = useState(false);

  async function handlePress(): Promise<void> {
    setIsBusy(true);
    await syncNow();
    setIsBusy(false);
    if (listUnsentMutations(queueStore.getState()).length > 0)
      showToast({
        message: "Couldn't get through. This phone will keep trying.",
        tone: "warning",
      });
  }

  return (
    <Button
      label="Send now"
      icon="cloud-upload"
      variant="blaze"
      size="large"
      isBusy={isBusy}
      onPress={handlePress}
    />
  );
}

export function SyncStatusCard(): ReactElement {
  const isLive = useIsLive();
  const { unsentSummary } = useSyncQueue();

  return (
    <HeroCard
      label="Connection"
      title={isLive ? "Live" : "No signal"}
      subtitle={
        unsentSummary ? `${unsentSummary}. This phone keeps trying.` : undefined
      }
      leading={
        <IconTile
          icon={isLive ? "cloud" : "cloud-offline"}
          size="large"
          isInverse
        />
      }
    >
      {unsentSummary !== null && <SendNowButton />}
    </HeroCard>
  );
}
