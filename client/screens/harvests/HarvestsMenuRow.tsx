import type { ReactElement } from "react";

import { useLease, useRecords } from "@/hooks/use-lease";
import { useStackNavigation } from "@/navigation/stack";
import { MenuRow } from "@/screens/common/MenuRow";

import { getLogPeriod, listPeriodHarvests } from "./harvest-lists";
import { useUnreviewedCount } from "./use-harvests";

export function HarvestsMenuRow(): ReactElement {
  const navigation = useStackNavigation();
  const period = getLogPeriod(useLease(), 0);
  const harvests = listPeriodHarvests(useRecords("harvests"), period);
  const unreviewedCount = useUnreviewedCount();

  return (
    <MenuRow
      icon="paw"
      title="Harvests"
      summary={`${harvests.length || "None"} this season`}
      alert={unreviewedCount > 0 ? `${unreviewedCount} to review` : undefined}
      onPress={() => navigation.navigate("Harvests")}
    />
  );
}
