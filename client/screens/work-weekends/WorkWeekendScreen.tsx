import { memo, type ReactElement } from "react";

import { Avatar } from "@/components/Avatar";
import { GroupedList } from "@/components/GroupedList";
import { RowCard } from "@/components/RowCard";
import { useRecord, useRecords } from "@/hooks/use-lease";
import { useToday } from "@/hooks/use-now";
import type { ScreenProps } from "@/navigation/stack";
import { LeaseScreenLayout } from "@/screens/common/LeaseScreenLayout";

import { CancelledState } from "./CancelledState";
import { groupParticipants } from "./participants";
import { WorkWeekendSummary } from "./WorkWeekendSummary";

const ParticipantRow = memo(function ParticipantRow({
  name,
}: {
  name: string;
}): ReactElement {
  return <RowCard title={name} leading={<Avatar name={name} size="small" />} />;
});

export function WorkWeekendScreen({
  route,
}: ScreenProps<"WorkWeekend">): ReactElement {
  const workWeekend = useRecord("workWeekends", route.params.workWeekendId);
  const memberships = useRecords("memberships");
  const today = useToday();

  return (
    <LeaseScreenLayout title="Work weekend">
      {workWeekend ? (
        <GroupedList
          sections={groupParticipants(workWeekend, memberships, today)}
          renderItem={({ item }) => <ParticipantRow name={item.displayName} />}
          getSectionTitle={(section) =>
            `${section.key} · ${section.data.length}`
          }
          ListHeaderComponent={
            <WorkWeekendSummary workWeekend={workWeekend} today={today} />
          }
        />
      ) : (
        <CancelledState />
      )}
    </LeaseScreenLayout>
  );
}
