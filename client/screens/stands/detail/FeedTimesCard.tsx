import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Columns } from "@/components/Columns";
import { IconTile } from "@/components/IconTile";
import { SPACE } from "@/constants/theme";
import { formatTimeOfDay } from "@/lib/time-format";
import type { StandAttributes } from "@shared/records/stand-attributes";

export function FeedTimesCard({
  feedTimes,
}: StandAttributes): ReactElement | null {
  if (!feedTimes) return null;

  return (
    <Card>
      <AppText variant="smallStrong" tone="secondary">
        Feeds at
      </AppText>
      <Columns minColumnWidth={120}>
        {feedTimes.map((time) => (
          <View key={time} style={styles.time}>
            <IconTile
              icon={{
                material:
                  time < "12:00" ? "weather-sunset-up" : "weather-sunset-down",
              }}
              tone="warning"
              size="small"
            />
            <AppText variant="headerTitle">{formatTimeOfDay(time)}</AppText>
          </View>
        ))}
      </Columns>
    </Card>
  );
}

const styles = StyleSheet.create({
  time: { flexDirection: "row", alignItems: "center", gap: SPACE.sm },
});
