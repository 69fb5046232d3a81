import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useIsFocused } from "@react-navigation/native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { MetadataRow } from "@/components/MetadataRow";
import { PressableScale } from "@/components/PressableScale";
import { SplitRow } from "@/components/SplitRow";
import { StandTile } from "@/components/StandTile";
import { RADII, SPACE } from "@/constants/theme";
import { useAndroidBackButton } from "@/hooks/use-android-back-button";
import { useIsCompactWindow } from "@/hooks/use-compact-window";
import { useToday } from "@/hooks/use-now";
import { usePresences } from "@/hooks/use-presences";
import { useStaleSinceLabel } from "@/hooks/use-time-labels";
import { preventBreaksInDetails } from "@/lib/text-wrapping";
import { useStackNavigation } from "@/navigation/stack";
import { DistanceRow } from "@/screens/common/DistanceRow";
import { useCanReserve } from "@/screens/reservations/use-reservations";
import {
  formatInspectionWarning,
  formatStandSummary,
} from "@/screens/stands/stand-summary";
import { StandWorkSummary } from "@/screens/tasks/StandWorkSummary";
import { CheckInButton } from "@/screens/whos-in/CheckInButton";
import { PendingCheckInBanner } from "@/screens/whos-in/PendingCheckInBanner";
import type { Stand } from "@shared/records/stand";
import { isStandReservable } from "@shared/rules/reservations";

import { MapCard } from "./MapCard";
import { OccupantRow } from "./OccupantRow";
import { TodayReservationsRow } from "./TodayReservationsRow";

const MAX_HEADER_FONT_SCALE = 1.4;

interface PinCardProps {
  stand: Stand;
  onCoveredHeightChange: (height: number) => void;
  onClose: () => void;
}

export function PinCard({
  stand,
  onCoveredHeightChange,
  onClose,
}: PinCardProps): ReactElement {
  const navigation = useStackNavigation();
  const occupants = usePresences().filter(
    (presence) => presence.stand.id === stand.id,
  );
  const inspectionWarning = formatInspectionWarning(stand, useToday());
  const staleSinceLabel = useStaleSinceLabel();
  const canReserve = useCanReserve();
  // A shorter header leaves room for the occupants.
  const isCompactWindow = useIsCompactWindow();
  useAndroidBackButton(onClose, { isEnabled: useIsFocused() });

  return (
    <MapCard
      onCoveredHeightChange={onCoveredHeightChange}
      footer={
        <SplitRow
          minContentWidth={156}
          trailing={
            canReserve &&
            isStandReservable(stand) && (
              <Button
                label="Reserve"
                variant="secondary"
                style={styles.reserveButton}
                onPress={() =>
                  navigation.navigate("Reservations", { standId: stand.id })
                }
              />
            )
          }
        >
          <CheckInButton stand={stand} />
        </SplitRow>
      }
    >
      <View style={styles.header}>
        <PressableScale
          aria-label={`Open ${stand.name}: ${formatStandSummary(stand)}`}
          onPress={() =>
            navigation.navigate("StandDetail", { standId: stand.id })
          }
          style={styles.link}
        >
          <StandTile
            type={stand.type}
            size={isCompactWindow ? "small" : "large"}
          />
          <View style={styles.texts}>
            <View style={styles.title}>
              <AppText
                variant="heading"
                numberOfLines={2}
                maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
                style={styles.name}
              >
                {stand.name}
              </AppText>
              <Icon name="chevron-forward" tone="primary" />
            </View>
            <AppText
              variant="small"
              tone="secondary"
              numberOfLines={isCompactWindow ? 1 : undefined}
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            >
              {preventBreaksInDetails(formatStandSummary(stand))}
            </AppText>
          </View>
        </PressableScale>
        <IconButton icon="close" label="Close" onPress={onClose} />
      </View>
      <PendingCheckInBanner />
      {stand.isArchived && (
        <MetadataRow icon="archive-outline">Archived</MetadataRow>
      )}
      {occupants.map((presence) => (
        <OccupantRow key={presence.checkIn.id} {...presence} />
      ))}
      <TodayReservationsRow stand={stand} />
      {inspectionWarning && (
        <MetadataRow icon="warning-outline" tone="warning">
          {inspectionWarning}
        </MetadataRow>
      )}
      <StandWorkSummary stand={stand} />
      <DistanceRow coordinate={stand} />
      {staleSinceLabel && (
        <MetadataRow icon="cloud-offline-outline" tone="warning">
          No signal · as of {staleSinceLabel}
        </MetadataRow>
      )}
    </MapCard>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", gap: SPACE.sm, marginBottom: SPACE.xs },
  link: { flex: 1, flexDirection: "row", alignItems: "center", gap: SPACE.md },
  texts: { flex: 1 },
  title: { flexDirection: "row", alignItems: "center", gap: 2 },
  name: { flexShrink: 1, minWidth: 0 },
  reserveButton: {
    flexGrow: 1,
    alignSelf: "stretch",
    paddingHorizontal: SPACE.lg,
    borderRadius: RADII.lg,
  },
});
