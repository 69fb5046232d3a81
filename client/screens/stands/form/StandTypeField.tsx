import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useController } from "react-hook-form";

import { AppText } from "@/components/AppText";
import { FieldLayout } from "@/components/form/FieldLayout";
import { Icon } from "@/components/Icon";
import { PressableScale } from "@/components/PressableScale";
import { StandTile } from "@/components/StandTile";
import { STAND_TYPE_STYLES } from "@/constants/stand-types";
import { RADII, SPACE } from "@/constants/theme";
import { usePalette } from "@/hooks/use-palette";
import { STAND_TYPES, type StandType } from "@shared/records/stand";

import type { StandFormControl } from "./stand-form-values";

const MAX_FONT_SCALE_FOR_FOUR_COLUMNS = 1.25;

interface StandTypeFieldProps {
  control: StandFormControl;
  onChange: (type: StandType) => void;
}

export function StandTypeField({
  control,
  onChange,
}: StandTypeFieldProps): ReactElement {
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const {
    field: { value },
    fieldState: { error },
  } = useController({ control, name: "type" });
  const flexBasis = fontScale > MAX_FONT_SCALE_FOR_FOUR_COLUMNS ? "40%" : "21%";

  return (
    <FieldLayout label="Type" error={error?.message}>
      <View role="radiogroup" aria-label="Type" style={styles.grid}>
        {STAND_TYPES.map((type) => (
          <PressableScale
            key={type}
            role="radio"
            aria-label={STAND_TYPE_STYLES[type].label}
            aria-checked={type === value}
            onPress={() => onChange(type)}
            style={[
              styles.tile,
              { flexBasis },
              type === value
                ? {
                    backgroundColor: palette.tones.success.surface,
                    borderColor: palette.primary,
                  }
                : {
                    backgroundColor: palette.card,
                    borderColor: palette.border,
                  },
            ]}
          >
            <StandTile type={type} />
            <View style={styles.label}>
              <AppText variant="captionStrong" align="center">
                {STAND_TYPE_STYLES[type].label}
              </AppText>
            </View>
            {type === value && (
              <View
                style={[styles.checkmark, { backgroundColor: palette.primary }]}
              >
                <Icon
                  name={{ material: "check-bold" }}
                  size={14}
                  color={palette.onPrimary}
                />
              </View>
            )}
          </PressableScale>
        ))}
      </View>
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
  tile: {
    flexGrow: 1,
    alignItems: "center",
    gap: SPACE.xs,
    padding: SPACE.xs,
    paddingTop: SPACE.md,
    borderWidth: 2,
    borderRadius: RADII.lg,
  },
  label: { justifyContent: "center", minHeight: SPACE.xxxl },
  checkmark: {
    position: "absolute",
    top: -6,
    right: -6,
    padding: SPACE.xs,
    borderRadius: RADII.pill,
  },
});
