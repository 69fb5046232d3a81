import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { SPACE } from "@/constants/theme";
import { useRecords } from "@/hooks/use-lease";
import { listGateDocuments, parseGateText } from "@/lib/gate-codes";
import type { Stand } from "@shared/records/stand";

/** The newest code of the gate `stand`, for its map pin's card. */
export function GateCodeRow({ stand }: { stand: Stand }): ReactElement | null {
  const [document] = listGateDocuments(useRecords("documents"), stand.id);
  const code = document && parseGateText(document.body).code;
  if (!code) return null;

  return (
    <View accessible style={styles.row}>
      <Icon name="keypad" size={16} tone="secondary" />
      <AppText variant="small" tone="secondary">
        Gate code
      </AppText>
      <AppText variant="display">{code}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACE.sm,
  },
});
