import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useFormState, type Control, type FieldValues } from "react-hook-form";
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from "react-native-keyboard-controller";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { FieldMessage } from "@/components/form/FieldMessage";
import { SPACE, type ButtonVariant } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useBottomInset } from "@/hooks/use-content-inset";
import { usePalette } from "@/hooks/use-palette";

// Keeps the hint or error below the focused input visible.
const FIELD_MESSAGE_CLEARANCE = 56;

interface FormContentProps<TValues extends FieldValues, TOutput> {
  control: Control<TValues, unknown, TOutput>;
  submitLabel: string;
  /** The function that `handleSubmit` returns. The button is busy until it settles. */
  onSubmit: () => void;
  submitVariant?: ButtonVariant;
  isSubmitDisabled?: boolean;
  children: ReactNode;
}

/** The body of a form screen: scrolling fields, and a submit button that stays above the keyboard. */
export function FormContent<TValues extends FieldValues, TOutput>({
  control,
  submitLabel,
  onSubmit,
  submitVariant,
  isSubmitDisabled,
  children,
}: FormContentProps<TValues, TOutput>): ReactElement {
  const palette = usePalette();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  const { errors, isSubmitting } = useFormState({ control });
  const formError = errors.root?.message;
  const fieldErrorSummary = Object.keys(errors).some((name) => name !== "root")
    ? "Check the marked fields above."
    : undefined;
  useAnnouncement(formError ?? fieldErrorSummary);

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FIELD_MESSAGE_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.fields}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: bottomInset }}
        style={{ paddingBottom: bottomInset, backgroundColor: palette.card }}
      >
        <View
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, { borderTopColor: palette.border }]}
        >
          {formError ? <Banner tone="danger" message={formError} /> : null}
          <FieldMessage error={fieldErrorSummary} />
          <Button
            label={submitLabel}
            size="large"
            variant={submitVariant}
            isBusy={isSubmitting}
            isDisabled={isSubmitDisabled}
            onPress={onSubmit}
          />
        </View>
      </KeyboardStickyView>
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  fields: { gap: SPACE.lg, padding: SPACE.lg, paddingBottom: SPACE.xxl },
  footer: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderTopWidth: 1,
  },
});
