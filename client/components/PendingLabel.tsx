import type { ReactElement } from "react";

import { AppText } from "./AppText";

/** The text form of `PendingBadge`, for a row whose trailing edge is in use. */
export function PendingLabel(): ReactElement {
  return (
    <AppText variant="smallStrong" tone="warning">
      Pending
    </AppText>
  );
}
