import type { ReactElement } from "react";

import { RowCard } from "@/components/RowCard";
import { ScrollContent } from "@/components/ScrollContent";
import { StandTile } from "@/components/StandTile";
import { STAND_TYPE_STYLES } from "@/constants/stand-types";
import {
  useIsManager,
  useLeaseView,
  useMembership,
  useOwnMembership,
  useRecord,
} from "@/hooks/use-lease";
import type { ScreenProps } from "@/navigation/stack";
import { ContactCard } from "@/screens/common/ContactCard";
import { CoordinatesCard } from "@/screens/common/CoordinatesCard";
import { LeaseScreenLayout } from "@/screens/common/LeaseScreenLayout";

import { CheckInEndedState } from "./CheckInEndedState";
import { HunterSummary } from "./HunterSummary";
import { findLatestCheckIn } from "./latest-check-in";
import { ManagerCheckOutButton } from "./ManagerCheckOutButton";
import { WatchCard } from "./WatchCard";

export function HunterScreen({
  navigation,
  route,
}: ScreenProps<"Hunter">): ReactElement {
  const checkIn = useLeaseView(({ records }) =>
    findLatestCheckIn(records.checkIns, route.params.checkInId),
  );
  const stand = useRecord("stands", checkIn?.standId);
  const membership = useMembership(checkIn?.userId);
  const ownUserId = useOwnMembership().userId;
  const isManager = useIsManager();

  if (!checkIn || !stand || !membership)
    return (
      <LeaseScreenLayout title="Hunter">
        <CheckInEndedState />
      </LeaseScreenLayout>
    );

  const hunter = { checkIn, stand, membership };
  const isOtherHunterIn =
    checkIn.outAt === null && checkIn.userId !== ownUserId;
  return (
    <LeaseScreenLayout title="Hunter">
      <ScrollContent>
        <HunterSummary {...hunter} />
        <ContactCard membership={membership} />
        <CoordinatesCard
          name={`${membership.displayName} at ${stand.name}`}
          coordinate={stand}
        />
        <RowCard
          title="Show on the map"
          subtitle={`${stand.name} · ${STAND_TYPE_STYLES[stand.type].label}`}
          leading={<StandTile type={stand.type} />}
          hasChevron
          onPress={() => navigation.navigate("Map", { standId: stand.id })}
        />
        {isOtherHunterIn && <WatchCard {...hunter} />}
        {isOtherHunterIn && isManager && <ManagerCheckOutButton {...hunter} />}
      </ScrollContent>
    </LeaseScreenLayout>
  );
}
