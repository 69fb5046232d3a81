import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACE } from "@/constants/theme";
import { useIsCompactWindow } from "@/hooks/use-compact-window";
import { LeaseScreenLayout } from "@/screens/common/LeaseScreenLayout";
import { NoticeBanner } from "@/screens/common/NoticeBanner";
import { SetupSteps } from "@/screens/lease-home/SetupSteps";
import { CancellationBanners } from "@/screens/reservations/CancellationBanners";
import { SyncBanners } from "@/screens/sync/SyncBanners";
import type { Stand } from "@shared/records/stand";

import { CheckInPanel } from "./CheckInPanel";
import { OtherPendingBanners } from "./OtherPendingBanners";
import { OverdueBanner } from "./OverdueBanner";
import { PresenceList } from "./PresenceList";
import { ReminderBanner } from "./ReminderBanner";
import { StandChooser } from "./StandChooser";
import { useCheckIn } from "./use-check-in";

export function WhosInScreen(): ReactElement {
  const checkIn = useCheckIn();
  const isCompactWindow = useIsCompactWindow();
  const [isChooserOpen, setIsChooserOpen] = useState(false);

  async function handleSelect(stand: Stand): Promise<void> {
    if (await checkIn(stand)) setIsChooserOpen(false);
  }

  return (
    <LeaseScreenLayout title="Who's In">
      {isCompactWindow && <OverdueBanner isOnWhosIn />}
      <PresenceList
        header={
          <View style={styles.header}>
            <NoticeBanner />
            <CheckInPanel onChooseStand={() => setIsChooserOpen(true)} />
            <ReminderBanner />
            <OtherPendingBanners />
            <CancellationBanners />
            <SyncBanners />
            <SetupSteps />
          </View>
        }
      />
      {isChooserOpen && (
        <StandChooser
          onSelect={handleSelect}
          onClose={() => setIsChooserOpen(false)}
        />
      )}
    </LeaseScreenLayout>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.md },
});
