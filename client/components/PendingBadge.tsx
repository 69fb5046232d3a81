import type { ReactElement } from "react";

import { Badge } from "./Badge";

/** Marks a change that the server has not received. */
export function PendingBadge(): ReactElement {
  return <Badge label="Pending" tone="warning" />;
}
