import { useState, type ReactElement, type Ref } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";

import { AppText } from "@/components/AppText";
import { FieldLayout } from "@/components/form/FieldLayout";
import type { FieldMessageProps } from "@/components/form/FieldMessage";
import { InputFrame } from "@/components/form/InputFrame";
import { IconButton } from "@/components/IconButton";
import { MIN_TOUCH_SIZE, SPACE, TEXT_STYLES } from "@/constants/theme";
import { usePalette } from "@/hooks/use-palette";

export interface InputOptions extends Omit<
  TextInputProps,
  "value" | "defaultValue" | "onChangeText" | "onFocus" | "onBlur"
> {
  /** Hides the text and adds a button that reveals it. */
  isPassword?: boolean;
  prefix?: string;
  suffix?: string;
}

interface LabeledInputProps extends InputOptions, FieldMessageProps {
  ref?: Ref<TextInput>;
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onBlur?: () => void;
  isDisabled?: boolean;
}

/** The text input of `TextField`, for state that is not in a form. */
export function LabeledInput({
  label,
  hint,
  error,
  isPassword = false,
  isDisabled = false,
  prefix,
  suffix,
  onBlur,
  style,
  ...inputProps
}: LabeledInputProps): ReactElement {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  function handleBlur(): void {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <FieldLayout label={label} hint={hint} error={error}>
      <InputFrame
        hasError={Boolean(error)}
        isFocused={isFocused}
        isDisabled={isDisabled}
      >
        {prefix ? (
          <AppText tone="secondary" style={styles.prefix}>
            {prefix}
          </AppText>
        ) : null}
        <TextInput
          aria-label={label}
          editable={!isDisabled}
          placeholderTextColor={palette.placeholder}
          cursorColor={palette.primary}
          // The default blurs the input, which closes the keyboard just before the next field opens it.
          submitBehavior={
            inputProps.returnKeyType === "next" ? "submit" : undefined
          }
          {...(isPassword && {
            secureTextEntry: !isRevealed,
            autoCapitalize: "none",
            autoCorrect: false,
          })}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: palette.text },
            style,
          ]}
        />
        {suffix ? (
          <AppText tone="secondary" style={styles.suffix}>
            {suffix}
          </AppText>
        ) : null}
        {isPassword && (
          <IconButton
            icon={isRevealed ? "eye-off-outline" : "eye-outline"}
            label={isRevealed ? "Hide password" : "Show password"}
            variant="ghost"
            color={palette.secondaryText}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </InputFrame>
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  // InputFrame draws the focus outline.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: SPACE.md,
    fontSize: TEXT_STYLES.body.fontSize,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, maxHeight: 220, textAlignVertical: "top" },
  prefix: { marginLeft: SPACE.md, marginRight: -SPACE.sm },
  suffix: { marginRight: SPACE.md },
});
