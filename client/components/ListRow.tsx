import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { PressableScale } from "@/components/PressableScale";
import { SplitRow } from "@/components/SplitRow";
import { DISABLED_OPACITY, SPACE, type TextTone } from "@/constants/theme";
import { preventBreaksInDetails } from "@/lib/text-wrapping";

/** A longer title and subtitle need a wider column, so `trailing` moves below them sooner. */
const MAX_SHORT_TEXT_LENGTH = 44;
const MIN_LONG_TEXT_WIDTH = 160;

export interface ListRowProps {
  title: string;
  titleTone?: TextTone;
  subtitle?: string;
  leading?: ReactNode;
  /** A string renders as secondary text. A row with `onPress` must not contain another control. */
  trailing?: ReactNode;
  /** Extra lines below the subtitle. */
  children?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
  isDisabled?: boolean;
  /** The `radio` and `checkbox` roles draw the state of `isChecked`. */
  role?: "button" | "radio" | "checkbox";
  isChecked?: boolean;
  "aria-label"?: string;
}

const CHECKED_ICONS = {
  radio: "checkmark-circle",
  checkbox: "checkbox",
} as const;
const UNCHECKED_ICONS = {
  radio: "ellipse-outline",
  checkbox: "square-outline",
} as const;

export function ListRow({
  title,
  titleTone,
  subtitle,
  leading,
  trailing,
  children,
  hasChevron = false,
  onPress,
  isDisabled = false,
  role = "button",
  isChecked,
  "aria-label": ariaLabel,
}: ListRowProps): ReactElement {
  const hasLongText =
    title.length + (subtitle?.length ?? 0) > MAX_SHORT_TEXT_LENGTH;
  const content = (
    <>
      {leading}
      <SplitRow
        style={styles.body}
        minContentWidth={hasLongText ? MIN_LONG_TEXT_WIDTH : undefined}
        trailing={
          typeof trailing === "string" ? (
            <AppText variant="small" tone="secondary">
              {trailing}
            </AppText>
          ) : (
            trailing
          )
        }
      >
        <AppText variant="bodyStrong" tone={titleTone}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="small" tone="secondary">
            {preventBreaksInDetails(subtitle)}
          </AppText>
        ) : null}
        {children}
      </SplitRow>
      {role !== "button" && (
        <Icon
          name={isChecked ? CHECKED_ICONS[role] : UNCHECKED_ICONS[role]}
          size={26}
          tone={isChecked ? "primary" : "secondary"}
        />
      )}
      {hasChevron && <Icon name="chevron-forward" size={18} tone="secondary" />}
    </>
  );

  if (!onPress)
    return (
      <View aria-label={ariaLabel} style={styles.row}>
        {content}
      </View>
    );
  return (
    <PressableScale
      role={role}
      aria-label={ariaLabel}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.row, isDisabled && styles.disabled]}
    >
      {content}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    minHeight: 56,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  body: { flex: 1 },
  disabled: { opacity: DISABLED_OPACITY },
});
