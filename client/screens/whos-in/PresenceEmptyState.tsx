import type { ReactElement } from "react";

import { EmptyState } from "@/components/EmptyState";
import { useIsManager, useLeaseView } from "@/hooks/use-lease";
import { useStaleSinceLabel } from "@/hooks/use-time-labels";
import { useStackNavigation } from "@/navigation/stack";

export function PresenceEmptyState(): ReactElement {
  const navigation = useStackNavigation();
  const isManager = useIsManager();
  const staleSinceLabel = useStaleSinceLabel();
  const hasStands = useLeaseView(({ records }) =>
    records.stands.some((stand) => !stand.isArchived),
  );

  if (hasStands)
    return (
      <EmptyState
        illustration="woods"
        title="Nobody's in the woods"
        message={
          staleSinceLabel
            ? `As of ${staleSinceLabel}. Someone may have checked in since.`
            : "Hunters show up here as they check in."
        }
      />
    );
  if (!isManager)
    return (
      <EmptyState
        illustration="map"
        title="No stands yet"
        message="You can check in once a manager puts a stand on the map."
      />
    );
  return (
    <EmptyState
      illustration="map"
      title="No stands yet — add your first on the map"
      message="Then everyone can check in, and camp knows who's where."
      action={{
        label: "Open the map",
        onPress: () => navigation.navigate("Tabs", { screen: "MapTab" }),
      }}
    />
  );
}
