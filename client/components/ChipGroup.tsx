import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/Chip";
import type { IconName } from "@/components/Icon";
import { SPACE } from "@/constants/theme";

export interface ChipOption<TValue> {
  value: TValue;
  label: string;
  icon?: IconName;
}

interface ChipGroupProps<TValue> {
  /** The accessible name of the group. */
  label: string;
  options: readonly ChipOption<TValue>[];
  /** An array makes the chips checkboxes; anything else makes them radio buttons. */
  value: TValue | TValue[] | null | undefined;
  /** Receives the value of the pressed chip, whether or not it was selected. */
  onSelect: (value: TValue) => void;
}

export function ChipGroup<TValue>({
  label,
  options,
  value,
  onSelect,
}: ChipGroupProps<TValue>): ReactElement {
  const isMultiple = Array.isArray(value);
  return (
    <View
      role={isMultiple ? "group" : "radiogroup"}
      aria-label={label}
      style={styles.group}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role={isMultiple ? "checkbox" : "radio"}
          label={option.label}
          icon={option.icon}
          isSelected={
            isMultiple ? value.includes(option.value) : value === option.value
          }
          onPress={() => onSelect(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
});
