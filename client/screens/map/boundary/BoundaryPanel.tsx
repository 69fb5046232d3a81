import type { Dispatch, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Columns } from "@/components/Columns";
import { IconButton } from "@/components/IconButton";
import { SPACE } from "@/constants/theme";
import { formatCount } from "@shared/lib/number-format";

import { EditorPanel } from "../EditorPanel";
import { formatAcreage } from "./acreage";
import type { BoundaryDraft, DraftAction } from "./boundary-draft";

interface BoundaryPanelProps {
  propertyName: string;
  draft: BoundaryDraft;
  isValid: boolean;
  dispatch: Dispatch<DraftAction>;
  onSave: () => void;
  /** Omitted when the property has no saved boundary. */
  onRemove?: () => void;
}

export function BoundaryPanel({
  propertyName,
  draft: { vertices, history, selectedIndex: index },
  isValid,
  dispatch,
  onSave,
  onRemove,
}: BoundaryPanelProps): ReactElement {
  return (
    <EditorPanel>
      <View style={styles.summary}>
        <View style={styles.texts}>
          <AppText variant="heading">
            {isValid ? formatAcreage(vertices) : "No acreage yet"}
          </AppText>
          <AppText variant="small" tone="secondary" numberOfLines={1}>
            {formatCount(vertices.length, "corner")} · {propertyName}
          </AppText>
        </View>
        {index !== null && (
          <IconButton
            icon="close"
            label="Leave the corner as it is"
            onPress={() => dispatch({ type: "pressVertex", index })}
          />
        )}
        {index === null && onRemove && (
          <IconButton
            icon="trash-outline"
            label="Remove boundary"
            variant="dangerTint"
            onPress={onRemove}
          />
        )}
      </View>
      {index === null ? (
        <Columns>
          <Button
            variant="secondary"
            icon="arrow-undo"
            label="Undo"
            isDisabled={history.length === 0}
            onPress={() => dispatch({ type: "undo" })}
          />
          <Button label="Save boundary" onPress={onSave} />
        </Columns>
      ) : (
        <Columns>
          <Button
            variant="dangerTint"
            label="Delete corner"
            onPress={() => dispatch({ type: "removeVertex", index })}
          />
          <Button
            variant="secondary"
            label="Add one after"
            onPress={() => dispatch({ type: "insertVertexAfter", index })}
          />
        </Columns>
      )}
    </EditorPanel>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
  texts: { flex: 1 },
});
