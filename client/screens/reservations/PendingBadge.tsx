import type { ReactElement } from "react";

import { Badge } from "@/components/Badge";
import { useIsPending } from "@/hooks/use-lease";

export function PendingBadge({
  reservationId,
}: {
  reservationId: string;
}): ReactElement | null {
  const isPending = useIsPending(reservationId);
  return isPending ? <Badge label="Pending" tone="warning" /> : null;
}
