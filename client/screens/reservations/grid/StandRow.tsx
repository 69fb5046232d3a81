import { memo, type ReactElement } from "react";
import { StyleSheet, View, type Animated } from "react-native";

import { AppText } from "@/components/AppText";
import { PressableScale } from "@/components/PressableScale";
import { StandTile } from "@/components/StandTile";
import { STAND_TYPE_STYLES } from "@/constants/stand-types";
import { RADII, SPACE } from "@/constants/theme";
import { usePalette } from "@/hooks/use-palette";
import { useStackNavigation } from "@/navigation/stack";
import type { Stand } from "@shared/records/stand";

import { useStandReservations } from "../use-reservations";
import type { ReserveSlot } from "../use-reserve-slot";
import { DayCell } from "./DayCell";
import {
  MAX_GRID_FONT_SCALE,
  ROW_GAP,
  STAND_COLUMN_WIDTH,
  type GridDay,
} from "./grid-layout";
import { StickyColumn } from "./StickyColumn";

interface StandRowProps {
  stand: Stand;
  days: GridDay[];
  dayWidth: number;
  rowHeight: number;
  scrollX: Animated.Value;
  canReserve: boolean;
  isHighlighted: boolean;
  onReserve: ReserveSlot;
  onOpenReservation: (reservationId: string) => void;
}

export const StandRow = memo(function StandRow({
  stand,
  days,
  dayWidth,
  rowHeight,
  scrollX,
  canReserve,
  isHighlighted,
  onReserve,
  onOpenReservation,
}: StandRowProps): ReactElement {
  const navigation = useStackNavigation();
  const palette = usePalette();
  const reservations = useStandReservations(stand.id);
  const cardStyle = isHighlighted
    ? {
        backgroundColor: palette.tones.success.surface,
        borderColor: palette.tones.success.accent,
      }
    : { backgroundColor: palette.card, borderColor: palette.border };

  return (
    <View style={[styles.row, { height: rowHeight - ROW_GAP }]}>
      <View style={[styles.card, cardStyle]} />
      <StickyColumn scrollX={scrollX}>
        <View style={[styles.standCell, cardStyle]}>
          <PressableScale
            aria-label={`${stand.name}, ${STAND_TYPE_STYLES[stand.type].label}`}
            onPress={() =>
              navigation.navigate("StandDetail", { standId: stand.id })
            }
            style={styles.standButton}
          >
            <StandTile type={stand.type} />
            <AppText
              variant="smallStrong"
              align="center"
              numberOfLines={3}
              adjustsFontSizeToFit
              minimumFontScale={0.7}
              maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
              style={styles.standName}
            >
              {stand.name}
            </AppText>
          </PressableScale>
        </View>
      </StickyColumn>
      {days.map(({ index, date, label, opensOn }) => (
        <DayCell
          key={date}
          stand={stand}
          reservations={reservations}
          date={date}
          dayLabel={label}
          canReserve={canReserve && opensOn === null}
          left={STAND_COLUMN_WIDTH + index * dayWidth}
          width={dayWidth}
          onReserve={onReserve}
          onOpenReservation={onOpenReservation}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", marginBottom: ROW_GAP },
  card: { position: "absolute", inset: 0, borderWidth: 1 },
  standCell: {
    flex: 1,
    marginLeft: SPACE.lg,
    borderWidth: 1,
    borderRightWidth: 0,
    borderTopLeftRadius: RADII.md,
    borderBottomLeftRadius: RADII.md,
  },
  standButton: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.xs,
    paddingHorizontal: SPACE.xs,
  },
  standName: { maxWidth: "100%", lineHeight: 17 },
});
