import type { ReactElement } from "react";

import { useStackNavigation } from "@/navigation/stack";
import { MenuRow } from "@/screens/common/MenuRow";

import { formatHarvestRule } from "./harvest-labels";
import { useHarvestRule } from "./use-harvests";

export function HarvestRulesMenuRow(): ReactElement {
  const navigation = useStackNavigation();
  const rule = useHarvestRule();

  return (
    <MenuRow
      icon="flag"
      tone="warning"
      title="Harvest rules"
      summary={formatHarvestRule(rule) || "No point minimum or doe quota"}
      onPress={() => navigation.navigate("HarvestRules")}
    />
  );
}
