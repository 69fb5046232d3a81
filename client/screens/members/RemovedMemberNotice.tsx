import type { ReactElement } from "react";

import { Banner } from "@/components/Banner";
import { EmptyState } from "@/components/EmptyState";
import { PendingBanner } from "@/components/PendingBanner";
import { useIsManager, useIsPending } from "@/hooks/use-lease";
import { useStackNavigation } from "@/navigation/stack";
import type { Membership } from "@shared/records/membership";

interface RemovedMemberNoticeProps {
  membership: Membership;
}

export function RemovedMemberNotice({
  membership,
}: RemovedMemberNoticeProps): ReactElement {
  const navigation = useStackNavigation();
  const isManager = useIsManager();
  const isPending = useIsPending(membership.id);

  return (
    <>
      {isManager && (
        <Banner
          tone="blaze"
          icon={{ material: "gate" }}
          title="Change the gate codes"
          message={`${membership.displayName} may still know them. Revoke any invite code they have, too.`}
          action={{
            label: "Documents",
            onPress: () => navigation.navigate("Documents"),
          }}
        />
      )}
      {isPending && (
        <PendingBanner message="They keep their access until this phone has signal." />
      )}
      <EmptyState
        illustration="woods"
        title={`${membership.displayName} is off the lease`}
        message="They need a new invite code to come back."
        action={{ label: "Done", onPress: navigation.goBack }}
      />
    </>
  );
}
