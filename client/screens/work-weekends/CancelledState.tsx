import type { ReactElement } from "react";

import { EmptyState } from "@/components/EmptyState";
import { ScrollContent } from "@/components/ScrollContent";
import { useStackNavigation } from "@/navigation/stack";

export function CancelledState(): ReactElement {
  const navigation = useStackNavigation();
  return (
    <ScrollContent>
      <EmptyState
        illustration="calendar"
        title="This work weekend is off"
        message="A manager cancelled it."
        action={{ label: "Go back", onPress: navigation.goBack }}
      />
    </ScrollContent>
  );
}
