import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { useLease, useRecords } from "@/hooks/use-lease";
import { useSharing } from "@/hooks/use-sharing";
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
  const { shareCsvFile } = useSharing();

  async function handleShare(): Promise<void> {
    const fileName = formatCsvFileName(lease.name, seasonName);
    const content = formatHarvestCsv({ harvests, memberships, stands });
    await shareCsvFile(fileName, content);
  }

  return (
    <Button
      label="Share CSV"
      size="small"
      variant="translucent"
      onPress={handleShare}
    />
  );
}
