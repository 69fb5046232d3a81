import { useEffect, type ReactElement } from "react";

import { EmptyState } from "@/components/EmptyState";
import { ScreenLayout } from "@/components/ScreenLayout";
import { ScrollContent } from "@/components/ScrollContent";
import { useServices } from "@/hooks/use-services";

export function UnreadableStorageScreen(): ReactElement {
  const { adapters, restoreSession } = useServices();

  // A background launch can find the keychain locked, and it is unlocked by the time the user opens the app.
  useEffect(
    () => adapters.lifecycle.subscribeToForeground(() => void restoreSession()),
    [adapters, restoreSession],
  );

  return (
    <ScreenLayout title="Standboard">
      <ScrollContent>
        <EmptyState
          illustration="documents"
          title="Couldn't open your saved data"
          message="Nothing was erased. If this keeps happening, restart the phone."
          action={{ label: "Try again", onPress: restoreSession }}
        />
      </ScrollContent>
    </ScreenLayout>
  );
}
