import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { SPACE } from "@/constants/theme";
import { useCanManage } from "@/hooks/use-lease";
import { useStackNavigation } from "@/navigation/stack";

const MIN_WIDTH_WITH_BOUNDARY_LABEL = 384;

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
  const { width, fontScale } = useWindowDimensions();
  const boundaryProps = {
    variant: "floating",
    onPress: () => navigation.navigate("BoundaryEditor"),
  } as const;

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
            style={styles.button}
          />
          {width / fontScale >= MIN_WIDTH_WITH_BOUNDARY_LABEL ? (
            <Button
              {...boundaryProps}
              size="small"
              label="Draw boundary"
              style={styles.button}
            />
          ) : (
            <IconButton
              {...boundaryProps}
              icon={{ material: "vector-polygon" }}
              label="Draw boundary"
            />
          )}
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
  button: { gap: SPACE.xs, paddingHorizontal: SPACE.md },
  trailing: { marginLeft: "auto" },
});
