import type { ReactElement } from "react";

import { EmptyState } from "@/components/EmptyState";
import { ScrollContent } from "@/components/ScrollContent";
import { useOwnMembership } from "@/hooks/use-lease";
import type { ScreenProps } from "@/navigation/stack";
import { LeaseScreenLayout } from "@/screens/common/LeaseScreenLayout";
import { isSelfOrManager } from "@shared/rules/roles";

import { MemberDues } from "./MemberDues";

export function MemberDuesScreen({
  route,
}: ScreenProps<"MemberDues">): ReactElement {
  const { userId, season } = route.params;
  const viewer = useOwnMembership();

  return (
    <LeaseScreenLayout title="Dues">
      {isSelfOrManager(viewer, userId) ? (
        <MemberDues userId={userId} season={season} />
      ) : (
        <ScrollContent>
          <EmptyState
            illustration="dues"
            title="Only managers see this balance"
            message="Go back to see your own."
          />
        </ScrollContent>
      )}
    </LeaseScreenLayout>
  );
}
