import type { ReactElement } from "react";

import { EmptyState } from "@/components/EmptyState";
import { useStackNavigation } from "@/navigation/stack";

export function CheckInEndedState(): ReactElement {
  const navigation = useStackNavigation();
  return (
    <EmptyState
      illustration="woods"
      title="This check-in has ended"
      message="Who's In shows who is out now."
      action={{ label: "Go back", onPress: navigation.goBack }}
    />
  );
}
