import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { PressableScale } from "@/components/PressableScale";
import { MIN_TOUCH_SIZE, RADII, SPACE } from "@/constants/theme";
import { useLease, useOwnMembership } from "@/hooks/use-lease";
import { usePalette } from "@/hooks/use-palette";
import { useStackNavigation } from "@/navigation/stack";
import type { LocalDate } from "@shared/records/base";
import { canMemberReserve, countWeeklyHunts } from "@shared/rules/reservations";

import { formatHuntCount, formatWeek } from "../reservation-labels";
import { useOwnReservations } from "../use-reservations";
import { MAX_GRID_FONT_SCALE } from "./grid-layout";

interface WeeklyHuntsButtonProps {
  date: LocalDate;
  today: LocalDate;
}

/** Shows the user's hunt count in the week of `date`, and opens their reservations. */
export function WeeklyHuntsButton({
  date,
  today,
}: WeeklyHuntsButtonProps): ReactElement | null {
  const navigation = useStackNavigation();
  const palette = usePalette();
  const lease = useLease();
  const membership = useOwnMembership();
  const reservations = useOwnReservations();
  if (!canMemberReserve(membership, lease) && reservations.length === 0)
    return null;

  const huntCount = countWeeklyHunts(reservations, membership.userId, date);
  const isAtLimit = huntCount >= (lease.weeklyHuntLimit ?? Infinity);
  const { surface, text } = palette.tones[isAtLimit ? "warning" : "success"];
  const textProps = { color: text, maxFontSizeMultiplier: MAX_GRID_FONT_SCALE };

  return (
    <PressableScale
      onPress={() => navigation.navigate("OwnReservations")}
      style={[styles.button, { backgroundColor: surface }]}
    >
      <View style={styles.texts}>
        <AppText {...textProps} variant="smallStrong">
          My reservations
        </AppText>
        <AppText {...textProps} variant="caption">
          {`${formatHuntCount(huntCount, lease.weeklyHuntLimit)} ${formatWeek(date, today)}`}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={16} color={text} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.xs,
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: "100%",
    paddingLeft: SPACE.md,
    paddingRight: SPACE.sm,
    borderRadius: RADII.md,
  },
  texts: { flexShrink: 1 },
});
