import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { SPACE } from "@/constants/theme";
import { useCanManage } from "@/hooks/use-lease";
import { useStackNavigation } from "@/navigation/stack";

export interface MapToolbarProps {
  onOpenList: () => void;
  onOpenOptions: () => void;
}

export function MapToolbar({
  onOpenList,
  onOpenOptions,
}: MapToolbarProps): ReactElement {
  const navigation = useStackNavigation();
  const canManage = useCanManage();
  return (
    <View style={styles.row}>
      {canManage && (
        <>
          <Button
            variant="floating"
            size="small"
            icon="add"
            label="Add stand"
            onPress={() => navigation.navigate("StandForm", {})}
            style={styles.addButton}
          />
          <IconButton
            variant="floating"
            icon={{ material: "vector-polygon" }}
            label="Draw boundary"
            onPress={() => navigation.navigate("BoundaryEditor")}
          />
        </>
      )}
      <View style={[styles.row, styles.trailing]}>
        <IconButton
          variant="floating"
          icon="list"
          label="List stands"
          onPress={onOpenList}
        />
        <IconButton
          variant="floating"
          icon="options"
          label="Map options"
          onPress={onOpenOptions}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: SPACE.sm,
    pointerEvents: "box-none",
  },
  addButton: { gap: SPACE.xs, paddingLeft: SPACE.md },
  trailing: { marginLeft: "auto" },
});
