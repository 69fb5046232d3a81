import type { ReactElement } from "react";

import { ScrollContent } from "@/components/ScrollContent";
import { SectionHeader } from "@/components/SectionHeader";
import { TextLink } from "@/components/TextLink";
import { useCanManage, useRecord } from "@/hooks/use-lease";
import { usePresences } from "@/hooks/use-presences";
import { useStackNavigation, type ScreenProps } from "@/navigation/stack";
import { CoordinatesCard } from "@/screens/common/CoordinatesCard";
import { FreshnessBadge } from "@/screens/common/FreshnessBadge";
import { LeaseScreenLayout } from "@/screens/common/LeaseScreenLayout";
import { MissingRecordState } from "@/screens/common/MissingRecordState";
import { GateCodeSection } from "@/screens/documents/GateCodeSection";
import { StandHarvestsSection } from "@/screens/harvests/StandHarvestsSection";
import { StandReservationsSection } from "@/screens/reservations/StandReservationsSection";
import { CameraSection } from "@/screens/tasks/CameraSection";
import { FeederSection } from "@/screens/tasks/FeederSection";
import { StandTasksSection } from "@/screens/tasks/StandTasksSection";
import { PresenceRow } from "@/screens/whos-in/PresenceRow";
import type { Stand } from "@shared/records/stand";
import { isStandReservable } from "@shared/rules/reservations";
import { isHuntingStandType } from "@shared/rules/stand-types";

import { LastHuntedSection } from "./detail/LastHuntedSection";
import { ManageSection } from "./detail/ManageSection";
import { StandBanners } from "./detail/StandBanners";
import { StandHero } from "./detail/StandHero";
import { TypeSection } from "./detail/TypeSection";

function StandSections({ stand }: { stand: Stand }): ReactElement {
  const navigation = useStackNavigation();
  const canManage = useCanManage();
  const presences = usePresences().filter(
    (presence) => presence.stand.id === stand.id,
  );

  function handleShowOnMap(): void {
    navigation.navigate("Map", { standId: stand.id }, { pop: true });
  }

  return (
    <ScrollContent>
      <StandBanners stand={stand} />
      <StandHero
        stand={stand}
        occupantNames={presences.map(
          ({ membership }) => membership.displayName,
        )}
      />
      {presences.length > 0 && (
        <SectionHeader
          title={stand.type === "camp" ? "At camp" : "Here now"}
          trailing={<FreshnessBadge />}
          isFirst
        />
      )}
      {presences.map((presence) => (
        <PresenceRow key={presence.checkIn.id} {...presence} />
      ))}
      {stand.type === "gate" && <GateCodeSection stand={stand} />}
      {stand.type === "feeder" && <FeederSection stand={stand} />}
      {stand.type === "camera" && <CameraSection stand={stand} />}
      {isStandReservable(stand) && (
        <StandReservationsSection standId={stand.id} />
      )}
      <TypeSection stand={stand} />
      {isHuntingStandType(stand.type) && (
        <>
          <LastHuntedSection standId={stand.id} />
          <StandHarvestsSection standId={stand.id} />
        </>
      )}
      <StandTasksSection stand={stand} />
      <SectionHeader
        title="Location"
        trailing={
          <TextLink label="Show on map" hasChevron onPress={handleShowOnMap} />
        }
      />
      <CoordinatesCard name={stand.name} coordinate={stand} />
      {canManage && <ManageSection stand={stand} />}
    </ScrollContent>
  );
}

export function StandDetailScreen({
  route,
}: ScreenProps<"StandDetail">): ReactElement {
  const stand = useRecord("stands", route.params.standId);

  return (
    <LeaseScreenLayout title={stand?.name ?? "Stand"}>
      {stand ? (
        <StandSections key={stand.id} stand={stand} />
      ) : (
        <MissingRecordState
          illustration="map"
          title="This stand isn't on the lease"
          message="It couldn't be saved."
        />
      )}
    </LeaseScreenLayout>
  );
}
