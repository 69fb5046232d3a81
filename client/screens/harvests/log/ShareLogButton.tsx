import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { useLease, useRecords } from "@/hooks/use-lease";
import { useAdapters } from "@/hooks/use-services";
import { useToast } from "@/hooks/use-toast";
import type { Harvest } from "@shared/records/harvest";

import { formatCsvFileName, formatHarvestCsv } from "./harvest-csv";

interface ShareLogButtonProps {
  seasonName: string;
  harvests: Harvest[];
}

export function ShareLogButton({
  seasonName,
  harvests,
}: ShareLogButtonProps): ReactElement {
  const lease = useLease();
  const memberships = useRecords("memberships");
  const stands = useRecords("stands");
  const { sharing } = useAdapters();
  const showToast = useToast();

  async function handleShare(): Promise<void> {
    const fileName = formatCsvFileName(lease.name, seasonName);
    const content = formatHarvestCsv({ harvests, memberships, stands });
    try {
      await sharing.shareCsvFile(fileName, content);
    } catch {
      showToast({
        message: "Couldn't share the log. Try again.",
        tone: "danger",
      });
    }
  }

  return (
    <Button
      label="Share CSV"
      icon="share-outline"
      size="small"
      variant="translucent"
      onPress={handleShare}
    />
  );
}
