import type { ReactElement } from "react";

import { LoadingState } from "@/components/LoadingState";
import { ScreenLayout } from "@/components/ScreenLayout";
import { ScrollContent } from "@/components/ScrollContent";
import { useAndroidBackButton } from "@/hooks/use-android-back-button";
import { useServices } from "@/hooks/use-services";

/** Shown until the first snapshot of the active lease arrives. The sync engine retries by itself. */
export function LeaseDownloadScreen(): ReactElement {
  const { updateAccount } = useServices();

  function handleBack(): void {
    void updateAccount({ activeLeaseId: null });
  }

  // This screen is outside any navigator, so the default action would leave the app.
  useAndroidBackButton(handleBack);

  return (
    <ScreenLayout title="Opening the lease" onBack={handleBack}>
      <ScrollContent>
        <LoadingState label="Saving the lease to this phone. This first time needs signal." />
      </ScrollContent>
    </ScreenLayout>
  );
}
