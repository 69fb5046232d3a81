import type { ReactElement, ReactNode } from "react";
import { Keyboard, StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { FieldLayout } from "@/components/form/FieldLayout";
import type { FieldMessageProps } from "@/components/form/FieldMessage";
import { InputFrame } from "@/components/form/InputFrame";
import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { PressableScale } from "@/components/PressableScale";
import { MIN_TOUCH_SIZE, SPACE } from "@/constants/theme";
import { usePalette } from "@/hooks/use-palette";

interface PickerButtonProps extends FieldMessageProps {
  label: string;
  valueText?: string;
  placeholder: string;
  leading?: ReactNode;
  onPress: () => void;
  onClear?: () => void;
}

/** Looks like an input and opens a picker. */
export function PickerButton({
  label,
  hint,
  error,
  valueText,
  placeholder,
  leading,
  onPress,
  onClear,
}: PickerButtonProps): ReactElement {
  const palette = usePalette();
  const canClear = onClear !== undefined && valueText !== undefined;

  function handlePress(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldLayout label={label} hint={hint} error={error}>
      <InputFrame hasError={Boolean(error)}>
        <PressableScale
          aria-label={label}
          aria-valuetext={valueText ?? placeholder}
          onPress={handlePress}
          style={styles.button}
        >
          {leading}
          <AppText
            color={valueText ? palette.text : palette.placeholder}
            style={styles.value}
          >
            {valueText ?? placeholder}
          </AppText>
          {!canClear && <Icon name="chevron-down" size={18} tone="secondary" />}
        </PressableScale>
        {canClear && (
          <IconButton
            icon="close-circle"
            label={`Clear ${label}`}
            variant="ghost"
            color={palette.secondaryText}
            onPress={onClear}
          />
        )}
      </InputFrame>
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  value: { flex: 1 },
});
