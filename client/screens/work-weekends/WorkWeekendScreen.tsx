import { memo, type ReactElement } from "react";
import { SectionList } from "react-native";

import { Avatar } from "@/components/Avatar";
import { GroupLabel } from "@/components/GroupLabel";
import { RowCard } from "@/components/RowCard";
import { useContentInsetStyle } from "@/hooks/use-content-inset";
import { useRecord, useRecords } from "@/hooks/use-lease";
import { useToday } from "@/hooks/use-now";
import type { ScreenProps } from "@/navigation/stack";
import { LeaseScreenLayout } from "@/screens/common/LeaseScreenLayout";

import { CancelledState } from "./CancelledState";
import { groupParticipants } from "./work-weekend-lists";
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
  const contentInsetStyle = useContentInsetStyle();

  return (
    <LeaseScreenLayout title="Work weekend">
      {workWeekend ? (
        <SectionList
          sections={groupParticipants(workWeekend, memberships, today)}
          renderItem={({ item }) => <ParticipantRow name={item.displayName} />}
          renderSectionHeader={({ section }) => (
            <GroupLabel title={`${section.key} · ${section.data.length}`} />
          )}
          stickySectionHeadersEnabled={false}
          contentContainerStyle={contentInsetStyle}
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
