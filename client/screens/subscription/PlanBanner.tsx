import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useRoute } from "@react-navigation/native";

import { AppText } from "@/components/AppText";
import { Icon, type IconName } from "@/components/Icon";
import { PressableScale } from "@/components/PressableScale";
import { MIN_TOUCH_SIZE, SPACE } from "@/constants/theme";
import { useIsManager, useIsReadOnly, useLease } from "@/hooks/use-lease";
import { useNow } from "@/hooks/use-now";
import { usePalette } from "@/hooks/use-palette";
import { useStackNavigation, type Routes } from "@/navigation/stack";
import { isLeaseExpiring } from "@shared/rules/plans";

import { formatExpiryWarning } from "./plan-labels";

const WARNING_ROUTE_NAMES: string[] = [
  "WhosIn",
  "LeaseHome",
] satisfies (keyof Routes)[];

/** The banner does not scroll, so very large text must not let it fill the screen. */
const MAX_FONT_SCALE = 1.4;

interface CompactBannerProps {
  icon: IconName;
  title: string;
  message: string;
}

function CompactBanner({
  icon,
  title,
  message,
}: CompactBannerProps): ReactElement {
  const navigation = useStackNavigation();
  const { surface, text } = usePalette().tones.warning;
  return (
    <View style={{ backgroundColor: surface }}>
      <PressableScale
        onPress={() => navigation.navigate("Subscription")}
        style={styles.row}
      >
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

function ExpiryWarning(): ReactElement | null {
  const lease = useLease();
  const now = useNow();
  if (!isLeaseExpiring(lease, now.toISOString())) return null;
  return (
    <CompactBanner
      icon="time"
      title={formatExpiryWarning(lease, now)}
      message="After that the lease is read-only."
    />
  );
}

/** Tells everyone that the lease is read-only, and warns managers beforehand. */
export function PlanBanner(): ReactElement | null {
  const routeName = useRoute().name;
  const isReadOnly = useIsReadOnly();
  const isManager = useIsManager();

  if (isReadOnly && routeName !== "Subscription")
    return (
      <CompactBanner
        icon="lock-closed"
        title="Plan ended · read-only"
        message="Check-in and check-out still work."
      />
    );
  return isManager && WARNING_ROUTE_NAMES.includes(routeName) ? (
    <ExpiryWarning />
  ) : null;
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
