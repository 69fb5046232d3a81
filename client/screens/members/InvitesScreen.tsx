import { useState, type ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { HeroCard } from "@/components/HeroCard";
import { IconTile } from "@/components/IconTile";
import { ScrollContent } from "@/components/ScrollContent";
import { SectionHeader } from "@/components/SectionHeader";
import { SegmentedControl } from "@/components/SegmentedControl";
import { ROLE_BADGES } from "@/constants/roles";
import { useIsManager, useLease, useRecords } from "@/hooks/use-lease";
import { useNow } from "@/hooks/use-now";
import { LeaseScreenLayout } from "@/screens/common/LeaseScreenLayout";
import { NoSignalBanner } from "@/screens/common/NoSignalBanner";
import { listActiveMemberships } from "@shared/lib/record-lookup";
import type { Role } from "@shared/records/membership";
import { getEffectivePlan } from "@shared/rules/plans";

import { InviteCard } from "./InviteCard";
import { describeSeats, listActiveInvites } from "./invites";
import { ROLE_DESCRIPTIONS } from "./roster";
import { useInviteRequests } from "./use-invite-requests";

const ROLES_BY_FREQUENCY: Role[] = ["member", "guest", "manager"];
const ROLE_OPTIONS = ROLES_BY_FREQUENCY.map((role) => ({
  value: role,
  label: ROLE_BADGES[role].label,
}));

function CreateInviteForm(): ReactElement {
  const { isBusy, createInvite } = useInviteRequests();
  const [role, setRole] = useState<Role>("member");

  return (
    <>
      <SegmentedControl
        options={ROLE_OPTIONS}
        value={role}
        onChange={setRole}
      />
      <AppText variant="small" tone="onBrandSecondary">
        {ROLE_DESCRIPTIONS[role]}
      </AppText>
      <Button
        label={`Create ${ROLE_BADGES[role].label.toLowerCase()} code`}
        icon="add"
        variant="blaze"
        size="large"
        isBusy={isBusy}
        onPress={() => createInvite(role)}
      />
    </>
  );
}

function InviteList(): ReactElement {
  const now = useNow();
  const plan = getEffectivePlan(useLease(), now.toISOString());
  const invites = listActiveInvites(useRecords("invites"), now);
  const memberCount = listActiveMemberships(useRecords("memberships")).length;

  return (
    <>
      <NoSignalBanner message="Creating or revoking a code needs a connection. You can still share the ones you have." />
      <HeroCard
        label="Invite someone"
        {...describeSeats(plan, memberCount)}
        leading={<IconTile icon="key" size="large" isInverse />}
      >
        {plan !== "expired" && <CreateInviteForm />}
      </HeroCard>
      {invites.length === 0 ? (
        <EmptyState
          illustration="documents"
          title="No active codes"
          message="A code shows here until it expires or is used up."
        />
      ) : (
        <SectionHeader title={`Active codes · ${invites.length}`} />
      )}
      {invites.map((invite) => (
        <InviteCard key={invite.id} invite={invite} />
      ))}
    </>
  );
}

export function InvitesScreen(): ReactElement {
  const isManager = useIsManager();

  return (
    <LeaseScreenLayout title="Invite codes">
      <ScrollContent>
        {isManager ? (
          <InviteList />
        ) : (
          <EmptyState
            illustration="documents"
            title="Only managers can invite"
            message="Ask a manager for a code to pass on."
          />
        )}
      </ScrollContent>
    </LeaseScreenLayout>
  );
}
