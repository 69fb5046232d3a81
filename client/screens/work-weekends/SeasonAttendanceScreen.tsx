import type { ReactElement } from "react";
import { FlatList } from "react-native";

import { Avatar } from "@/components/Avatar";
import { Badge } from "@/components/Badge";
import { RowCard } from "@/components/RowCard";
import { SectionHeader } from "@/components/SectionHeader";
import { useLease, useRecords } from "@/hooks/use-lease";
import { useListLayoutProps } from "@/hooks/use-list-layout";
import { formatDay } from "@/lib/time-format";
import { LeaseScreenLayout } from "@/screens/common/LeaseScreenLayout";
import { formatCount } from "@shared/lib/number-format";

import { countAttendance } from "./participants";
import { listHeldWorkWeekends } from "./work-weekend-lists";

export function SeasonAttendanceScreen(): ReactElement {
  const lease = useLease();
  const heldWorkWeekends = listHeldWorkWeekends(
    useRecords("workWeekends"),
    lease,
  );
  const attendanceCounts = countAttendance(
    heldWorkWeekends,
    useRecords("memberships"),
  );
  const layoutProps = useListLayoutProps();

  return (
    <LeaseScreenLayout title="Season attendance">
      <FlatList
        {...layoutProps}
        data={attendanceCounts}
        keyExtractor={({ userId }) => userId}
        renderItem={({
          item: { displayName, attendedCount, lastAttendedOn },
        }) => (
          <RowCard
            title={displayName}
            subtitle={
              lastAttendedOn
                ? `Last on ${formatDay(lastAttendedOn)}`
                : "None yet"
            }
            leading={<Avatar name={displayName} />}
            trailing={
              <Badge
                label={`${attendedCount} of ${heldWorkWeekends.length}`}
                tone={attendedCount === 0 ? "warning" : "success"}
              />
            }
          />
        )}
        initialNumToRender={9}
        ListHeaderComponent={
          <SectionHeader
            isFirst
            title={`${lease.season} season`}
            subtitle={`${formatCount(heldWorkWeekends.length, "work weekend")} so far`}
          />
        }
      />
    </LeaseScreenLayout>
  );
}
