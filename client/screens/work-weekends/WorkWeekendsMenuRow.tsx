import type { ReactElement } from "react";

import { useIsReadOnly, useOwnMembership, useRecords } from "@/hooks/use-lease";
import { useToday } from "@/hooks/use-now";
import { formatRelativeDay } from "@/lib/time-format";
import { useStackNavigation } from "@/navigation/stack";
import { MenuRow } from "@/screens/common/MenuRow";

import { listUpcomingWorkWeekends } from "./work-weekend-lists";

export function WorkWeekendsMenuRow(): ReactElement {
  const navigation = useStackNavigation();
  const { userId } = useOwnMembership();
  const isReadOnly = useIsReadOnly();
  const today = useToday();
  const upcomingWorkWeekends = listUpcomingWorkWeekends(
    useRecords("workWeekends"),
    today,
  );
  const nextDate = upcomingWorkWeekends[0]?.date;
  const unansweredCount = upcomingWorkWeekends.filter(
    ({ rsvps }) => !rsvps[userId],
  ).length;

  return (
    <MenuRow
      icon={{ material: "shovel" }}
      title="Work Weekends"
      summary={
        nextDate
          ? `Next: ${formatRelativeDay(nextDate, today)}`
          : "None coming up"
      }
      alert={
        unansweredCount > 0 && !isReadOnly
          ? `${unansweredCount} to answer`
          : undefined
      }
      onPress={() => navigation.navigate("WorkWeekends")}
    />
  );
}
