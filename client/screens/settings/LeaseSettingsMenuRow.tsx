import type { ReactElement } from "react";

import { useLease } from "@/hooks/use-lease";
import { useToday } from "@/hooks/use-now";
import { useStackNavigation } from "@/navigation/stack";
import { MenuRow } from "@/screens/common/MenuRow";

export function LeaseSettingsMenuRow(): ReactElement {
  const navigation = useStackNavigation();
  const { seasonEnd } = useLease();
  const today = useToday();

  return (
    <MenuRow
      icon="settings"
      title="Lease Settings"
      summary="Season, rules and dark time"
      alert={today > seasonEnd ? "Season ended" : undefined}
      onPress={() => navigation.navigate("LeaseSettings")}
    />
  );
}
