import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import type { Action } from "@/components/Button";
import { Icon, type IconName } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { SplitRow } from "@/components/SplitRow";
import { TextLink } from "@/components/TextLink";
import { PALETTES, RADII, SPACE, type Tone } from "@/constants/theme";
import { usePalette } from "@/hooks/use-palette";

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: "information-circle",
  info: "information-circle",
  success: "checkmark-circle",
  warning: "warning",
  danger: "alert-circle",
  blaze: "alert-circle",
};

/** A longer message needs a wider column, so its action moves below it sooner. */
const MAX_SHORT_MESSAGE_LENGTH = 48;

export interface BannerProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: Action;
  onDismiss?: () => void;
  /** Keeps the light tint in dark mode, for contrast against the brand gradient. */
  isOnBrand?: boolean;
}

export function Banner({
  tone = "neutral",
  icon,
  title,
  message,
  action,
  onDismiss,
  isOnBrand = false,
}: BannerProps): ReactElement {
  const palette = usePalette();
  const { surface, text } = (isOnBrand ? PALETTES.light : palette).tones[tone];
  const hasLongMessage = (message?.length ?? 0) > MAX_SHORT_MESSAGE_LENGTH;
  return (
    <View style={[styles.banner, { backgroundColor: surface }]}>
      <Icon name={icon ?? TONE_ICONS[tone]} size={22} color={text} />
      <SplitRow
        minContentWidth={hasLongMessage ? 200 : 140}
        trailing={
          action && <TextLink {...action} color={text} style={styles.link} />
        }
        style={styles.body}
      >
        <View accessible role="alert" aria-live="polite">
          {title ? (
            <AppText variant="smallStrong" color={text}>
              {title}
            </AppText>
          ) : null}
          {message ? (
            <AppText variant="small" color={text}>
              {message}
            </AppText>
          ) : null}
        </View>
      </SplitRow>
      {onDismiss && (
        <IconButton
          icon="close"
          label="Dismiss"
          variant="ghost"
          color={text}
          onPress={onDismiss}
          style={styles.dismissButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    borderRadius: RADII.md,
  },
  body: { flex: 1, rowGap: 0, paddingVertical: SPACE.md },
  // The touch target extends into the body's padding instead of adding to its height.
  link: { marginVertical: -SPACE.md, paddingVertical: SPACE.md },
  dismissButton: { marginHorizontal: -SPACE.md },
});
