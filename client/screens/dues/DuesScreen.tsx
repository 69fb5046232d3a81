import type { ReactElement } from "react";

import { useIsManager, useLease, useOwnMembership } from "@/hooks/use-lease";
import { LeaseScreenLayout } from "@/screens/common/LeaseScreenLayout";

import { LeaseDues } from "./LeaseDues";
import { MemberDues } from "./MemberDues";

export function DuesScreen(): ReactElement {
  const { season } = useLease();
  const { userId } = useOwnMembership();
  const isManager = useIsManager();

  return (
    <LeaseScreenLayout title="Dues">
      {isManager ? (
        <LeaseDues />
      ) : (
        <MemberDues userId={userId} season={season} />
      )}
    </LeaseScreenLayout>
  );
}
