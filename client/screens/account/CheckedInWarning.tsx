import type { ReactElement } from "react";

import { Banner } from "@/components/Banner";
import { usePresences } from "@/hooks/use-presences";
import { NoSignalBanner } from "@/screens/common/NoSignalBanner";
import { formatCount } from "@shared/lib/number-format";

/** Names the hunters whose check-ins a lease's deletion would end. */
export function CheckedInWarning(): ReactElement {
  const hunterLines = usePresences().map(
    ({ membership, stand }) => `${membership.displayName} at ${stand.name}`,
  );

  return (
    <>
      <NoSignalBanner message="Deleting needs a connection, and this phone can't tell who is in the woods right now." />
      {hunterLines.length > 0 && (
        <Banner
          tone="danger"
          title={`${formatCount(hunterLines.length, "hunter")} still checked in`}
          message={`${hunterLines.join("\n")}\n\nNobody will see where they are, and their reminders will stop. Make sure they're back safe first.`}
        />
      )}
    </>
  );
}
