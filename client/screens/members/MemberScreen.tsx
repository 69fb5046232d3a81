import type { ReactElement } from "react";

import { Avatar } from "@/components/Avatar";
import { GroupLabel } from "@/components/GroupLabel";
import { HeroCard } from "@/components/HeroCard";
import { IconButton } from "@/components/IconButton";
import { IconTile } from "@/components/IconTile";
import { PendingBanner } from "@/components/PendingBanner";
import { RowCard } from "@/components/RowCard";
import { ScrollContent } from "@/components/ScrollContent";
import { StandTile } from "@/components/StandTile";
import { useIsPending, useLease, useMembership } from "@/hooks/use-lease";
import { usePresences } from "@/hooks/use-presences";
import { useSharing } from "@/hooks/use-sharing";
import { formatDateWithYear } from "@/lib/time-format";
import { useStackNavigation, type ScreenProps } from "@/navigation/stack";
import { ContactCard } from "@/screens/common/ContactCard";
import { LeaseScreenLayout } from "@/screens/common/LeaseScreenLayout";
import { getLocalDate } from "@shared/lib/local-time";
import type { Membership } from "@shared/records/membership";

import { MemberAccessSection } from "./MemberAccessSection";
import { RemovedMemberNotice } from "./RemovedMemberNotice";
import { getPresenceLabel, getRoleBadge } from "./roster";

function MemberProfile({
  membership,
}: {
  membership: Membership;
}): ReactElement {
  const navigation = useStackNavigation();
  const { ownerId, timeZone } = useLease();
  const isPending = useIsPending(membership.id);
  const { copyText } = useSharing();
  const { userId, displayName, email, joinedAt } = membership;
  const presence = usePresences().find(
    ({ checkIn }) => checkIn.userId === userId,
  );

  return (
    <ScrollContent>
      <HeroCard
        label={getRoleBadge(membership, ownerId).label}
        title={displayName}
        subtitle={`Joined ${formatDateWithYear(getLocalDate(joinedAt, timeZone))}`}
        leading={<Avatar name={displayName} size="large" />}
      >
        {isPending && (
          <PendingBanner
            isOnBrand
            message="The change takes effect once this phone has signal."
          />
        )}
      </HeroCard>
      {presence && (
        <RowCard
          title={presence.stand.name}
          subtitle={getPresenceLabel(presence.stand, presence.isOverdue)}
          accent={presence.isOverdue ? "danger" : undefined}
          leading={<StandTile type={presence.stand.type} />}
          hasChevron
          onPress={() =>
            navigation.navigate("Hunter", { checkInId: presence.checkIn.id })
          }
        />
      )}
      <GroupLabel title="Contact" />
      <ContactCard membership={membership} />
      {email ? (
        <RowCard
          title="E-mail"
          subtitle={email}
          leading={<IconTile icon="mail" tone="info" size="small" />}
          trailing={
            <IconButton
              icon="copy-outline"
              label="Copy e-mail address"
              variant="secondary"
              onPress={() => copyText(email, "E-mail address copied")}
            />
          }
        />
      ) : null}
      <MemberAccessSection membership={membership} />
    </ScrollContent>
  );
}

export function MemberScreen({ route }: ScreenProps<"Member">): ReactElement {
  const membership = useMembership(route.params.userId);

  return (
    <LeaseScreenLayout title="Profile">
      {membership?.status === "active" && (
        <MemberProfile membership={membership} />
      )}
      {membership?.status === "removed" && (
        <ScrollContent>
          <RemovedMemberNotice membership={membership} />
        </ScrollContent>
      )}
    </LeaseScreenLayout>
  );
}
