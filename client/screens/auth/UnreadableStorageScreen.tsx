import type { ReactElement } from "react";

import { EmptyState } from "@/components/EmptyState";
import { ScreenLayout } from "@/components/ScreenLayout";
import { ScrollContent } from "@/components/ScrollContent";
import { useServices } from "@/hooks/use-services";

export function UnreadableStorageScreen(): ReactElement {
  const { restoreSession } = useServices();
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
