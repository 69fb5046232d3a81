import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon, type IconName } from "@/components/Icon";
import { PressableScale } from "@/components/PressableScale";
import { MIN_TOUCH_SIZE, SPACE } from "@/constants/theme";
import { usePalette } from "@/hooks/use-palette";

/** The banner does not scroll, so very large text must not let it fill the screen. */
const MAX_FONT_SCALE = 1.4;

interface HeaderBannerProps {
  tone: "warning" | "danger";
  icon: IconName;
  title: string;
  message: string;
  onPress: () => void;
}

/** A full-width button that stays directly below a screen's header. */
export function HeaderBanner({
  tone,
  icon,
  title,
  message,
  onPress,
}: HeaderBannerProps): ReactElement {
  const { surface, text } = usePalette().tones[tone];
  return (
    <View style={{ backgroundColor: surface }}>
      <PressableScale onPress={onPress} style={styles.row}>
        <Icon name={icon} size={20} color={text} />
        <View style={styles.texts}>
          <AppText
            variant="smallStrong"
            color={text}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {title}
          </AppText>
          <AppText
            variant="caption"
            color={text}
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {message}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={18} color={text} />
      </PressableScale>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
  },
  texts: { flex: 1 },
});
