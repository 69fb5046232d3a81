import type { ReactElement } from "react";

import { useStackNavigation } from "@/navigation/stack";
import { SettingRow } from "@/screens/common/SettingRow";

import { formatHarvestRule } from "./harvest-labels";
import { useHarvestRule } from "./use-harvests";

export function HarvestRulesMenuRow(): ReactElement {
  const navigation = useStackNavigation();
  const rule = useHarvestRule();

  return (
    <SettingRow
      icon="flag"
      title="Harvest rules"
      value={formatHarvestRule(rule) || "No point minimum or doe quota"}
      onEdit={() => navigation.navigate("HarvestRules")}
    />
  );
}
