import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { ScreenLayout } from "@/components/ScreenLayout";
import { ScrollContent } from "@/components/ScrollContent";
import { SplitRow } from "@/components/SplitRow";
import { useLease, useOwnMembership, useRecords } from "@/hooks/use-lease";
import { useLocation } from "@/hooks/use-location";
import { useOwnCheckIn } from "@/hooks/use-own-check-in";
import { useSharing } from "@/hooks/use-sharing";
import type { ScreenProps } from "@/navigation/stack";
import { EmergencyDocumentsSection } from "@/screens/documents/EmergencyDocumentsSection";

import {
  buildEmergencyMessage,
  listEmergencyStands,
  resolveEmergencyPosition,
} from "./emergency";
import { EmergencyContactsSection } from "./EmergencyContactsSection";
import { EmergencyStandsSection } from "./EmergencyStandsSection";
import { OwnPositionCard } from "./OwnPositionCard";

const EMERGENCY_NUMBER = "911";

export function EmergencyScreen({
  navigation,
}: ScreenProps<"Emergency">): ReactElement {
  const lease = useLease();
  const { displayName } = useOwnMembership();
  const { callNumber, textNumber } = useSharing();
  const location = useLocation();
  const checkedInStand = useOwnCheckIn()?.stand;
  const position = resolveEmergencyPosition(location, checkedInStand);
  const stands = listEmergencyStands(
    useRecords("stands"),
    position?.coordinate,
  );
  const message = buildEmergencyMessage(displayName, position, stands);

  return (
    <ScreenLayout
      title="Emergency"
      subtitle={lease.name}
      onBack={navigation.goBack}
    >
      <ScrollContent>
        <Button
          label={`Call ${EMERGENCY_NUMBER}`}
          icon="call"
          variant="danger"
          size="hero"
          onPress={() => callNumber(EMERGENCY_NUMBER)}
        />
        <SplitRow
          minContentWidth={140}
          trailing={
            <Button
              label={`Text ${EMERGENCY_NUMBER}`}
              icon="chatbubble"
              variant="dangerTint"
              size="small"
              onPress={() => textNumber(EMERGENCY_NUMBER, message)}
            />
          }
        >
          <AppText variant="small" tone="secondary">
            If the call fails, try a text. Not every county takes them.
          </AppText>
        </SplitRow>
        <OwnPositionCard
          position={position}
          location={location}
          message={message}
        />
        <EmergencyStandsSection stands={stands} origin={position?.coordinate} />
        <EmergencyContactsSection message={message} />
        <EmergencyDocumentsSection />
      </ScrollContent>
    </ScreenLayout>
  );
}
