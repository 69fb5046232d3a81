import type { ReactElement } from "react";

import { EmptyState } from "@/components/EmptyState";
import { FloatingActionButton } from "@/components/FloatingActionButton";
import { GroupedList } from "@/components/GroupedList";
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
  const sections = [
    { key: "Upcoming", data: listUpcomingWorkWeekends(workWeekends, today) },
    { key: "Past", data: listPastWorkWeekends(workWeekends, today) },
  ];

  return (
    <LeaseScreenLayout title="Work Weekends">
      <GroupedList
        sections={sections}
        renderItem={({ item }) => (
          <WorkWeekendCard workWeekend={item} today={today} />
        )}
        getSectionTitle={(section) => section.key}
        hasFloatingButton={canManage}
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
