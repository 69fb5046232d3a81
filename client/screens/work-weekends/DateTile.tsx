import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

import { AppText } from "@/components/AppText";
import { RADII, type Tone } from "@/constants/theme";
import { usePalette } from "@/hooks/use-palette";
import type { LocalDate } from "@shared/records/base";

interface DateTileProps {
  date: LocalDate;
  tone: Tone;
}

export function DateTile({ date, tone }: DateTileProps): ReactElement {
  const { surface } = usePalette().tones[tone];
  const day = parseISO(date);
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: surface }]}>
      <AppText variant="captionStrong" tone={tone} allowFontScaling={false}>
        {format(day, "MMM").toUpperCase()}
      </AppText>
      <AppText
        variant="statistic"
        tone={tone}
        allowFontScaling={false}
        style={styles.day}
      >
        {format(day, "d")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 56,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.md,
  },
  day: { lineHeight: 26 },
});
