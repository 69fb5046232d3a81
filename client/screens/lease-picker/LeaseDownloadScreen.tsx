import type { ReactElement } from "react";

import { LoadingState } from "@/components/LoadingState";
import { ScreenLayout } from "@/components/ScreenLayout";
import { ScrollContent } from "@/components/ScrollContent";
import { useServices } from "@/hooks/use-services";

/** Shown until the first snapshot of the active lease arrives. The sync engine retries by itself. */
export function LeaseDownloadScreen(): ReactElement {
  const { updateAccount } = useServices();
  return (
    <ScreenLayout
      title="Opening the lease"
      onBack={() => updateAccount({ activeLeaseId: null })}
    >
      <ScrollContent>
        <LoadingState label="Saving the lease to this phone. This first time needs signal." />
      </ScrollContent>
    </ScreenLayout>
  );
}
