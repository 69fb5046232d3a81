import type { ReactElement } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { MIN_TOUCH_SIZE, RADII, SPACE, TEXT_STYLES } from "@/constants/theme";
import { usePalette } from "@/hooks/use-palette";

interface SearchInputProps {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchInput({
  label,
  value,
  onChangeText,
}: SearchInputProps): ReactElement {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.container,
        { backgroundColor: palette.tones.neutral.surface },
      ]}
    >
      <Icon name="search" tone="secondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.secondaryText}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, { color: palette.text }]}
      />
      {value !== "" && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          variant="ghost"
          color={palette.secondaryText}
          onPress={() => onChangeText("")}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACE.md,
    borderRadius: RADII.md,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACE.md,
    fontSize: TEXT_STYLES.body.fontSize,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
