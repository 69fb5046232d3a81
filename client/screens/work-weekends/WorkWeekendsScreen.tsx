import type { ReactElement } from "react";
import { SectionList } from "react-native";

import { EmptyState } from "@/components/EmptyState";
import { FloatingActionButton } from "@/components/FloatingActionButton";
import { GroupLabel } from "@/components/GroupLabel";
import { useContentInsetStyle } from "@/hooks/use-content-inset";
import { useCanManage, useRecords } from "@/hooks/use-lease";
import { useToday } from "@/hooks/use-now";
import type { ScreenProps } from "@/navigation/stack";
import { LeaseScreenLayout } from "@/screens/common/LeaseScreenLayout";

import { SeasonCard } from "./SeasonCard";
import {
  listPastWorkWeekends,
  listUpcomingWorkWeekends,
} from "./work-weekend-lists";
import { WorkWeekendCard } from "./WorkWeekendCard";

export function WorkWeekendsScreen({
  navigation,
}: ScreenProps<"WorkWeekends">): ReactElement {
  const workWeekends = useRecords("workWeekends");
  const today = useToday();
  const canManage = useCanManage();
  const contentInsetStyle = useContentInsetStyle({
    hasFloatingButton: canManage,
  });
  const sections = [
    { key: "Upcoming", data: listUpcomingWorkWeekends(workWeekends, today) },
    { key: "Past", data: listPastWorkWeekends(workWeekends, today) },
  ].filter(({ data }) => data.length > 0);

  return (
    <LeaseScreenLayout title="Work Weekends">
      <SectionList
        sections={sections}
        renderItem={({ item }) => (
          <WorkWeekendCard workWeekend={item} today={today} />
        )}
        renderSectionHeader={({ section }) => (
          <GroupLabel title={section.key} />
        )}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={contentInsetStyle}
        ListHeaderComponent={<SeasonCard />}
        ListEmptyComponent={
          <EmptyState
            illustration="calendar"
            title="No work weekends yet"
            message={
              canManage
                ? "Post a date for lanes, plots or repairs, and see who's coming."
                : "When a manager posts one, you can say here whether you're coming."
            }
          />
        }
      />
      {canManage && (
        <FloatingActionButton
          icon="add"
          label="Add work weekend"
          onPress={() => navigation.navigate("WorkWeekendForm", {})}
        />
      )}
    </LeaseScreenLayout>
  );
}
