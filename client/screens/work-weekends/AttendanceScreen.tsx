import { memo, type ReactElement } from "react";
import { FlatList } from "react-native";

import { Avatar } from "@/components/Avatar";
import { HeroCard } from "@/components/HeroCard";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { MetadataRow } from "@/components/MetadataRow";
import { RowGroup } from "@/components/RowGroup";
import {
  useCanManage,
  useIsPending,
  useRecord,
  useRecords,
} from "@/hooks/use-lease";
import { useListLayoutProps } from "@/hooks/use-list-layout";
import { useSubmitMutation } from "@/hooks/use-mutation";
import { formatDay } from "@/lib/time-format";
import type { ScreenProps } from "@/navigation/stack";
import { LeaseScreenLayout } from "@/screens/common/LeaseScreenLayout";
import type { Membership } from "@shared/records/membership";
import type { RsvpAnswer, WorkWeekend } from "@shared/records/work-weekend";

import { CancelledState } from "./CancelledState";
import { listMembersByName } from "./participants";

interface AttendanceRowProps {
  workWeekendId: string;
  membership: Membership;
  answer: RsvpAnswer | undefined;
  hasAttended: boolean;
}

const AttendanceRow = memo(function AttendanceRow({
  workWeekendId,
  membership: { userId, displayName },
  answer,
  hasAttended,
}: AttendanceRowProps): ReactElement {
  const canManage = useCanManage();
  const submitMutation = useSubmitMutation();

  return (
    <RowGroup>
      <ListRow
        role="checkbox"
        title={displayName}
        subtitle={answer ? `Said ${answer}` : "No answer"}
        leading={<Avatar name={displayName} />}
        isChecked={hasAttended}
        isDisabled={!canManage}
        onPress={() =>
          submitMutation("workWeekend.setAttendance", {
            id: workWeekendId,
            userId,
            hasAttended: !hasAttended,
          })
        }
      />
    </RowGroup>
  );
});

function AttendanceChecklist({
  workWeekend: { id, title, date, rsvps, attended },
}: {
  workWeekend: WorkWeekend;
}): ReactElement {
  const members = listMembersByName(useRecords("memberships"), attended);
  const isPending = useIsPending(id);
  const layoutProps = useListLayoutProps();

  return (
    <FlatList
      {...layoutProps}
      data={members}
      renderItem={({ item }) => (
        <AttendanceRow
          workWeekendId={id}
          membership={item}
          answer={rsvps[item.userId]}
          hasAttended={attended.includes(item.userId)}
        />
      )}
      initialNumToRender={7}
      ListHeaderComponent={
        <HeroCard
          label={formatDay(date)}
          title={`${attended.length} of ${members.length} came`}
          subtitle={title}
          leading={<IconTile icon="checkbox" size="large" isInverse />}
        >
          <MetadataRow
            icon={isPending ? "time-outline" : "checkmark-done"}
            tone="onBrandSecondary"
          >
            {isPending ? "Pending. Saved on this phone." : "Each tap is saved."}
          </MetadataRow>
        </HeroCard>
      }
    />
  );
}

export function AttendanceScreen({
  route,
}: ScreenProps<"Attendance">): ReactElement {
  const workWeekend = useRecord("workWeekends", route.params.workWeekendId);
  return (
    <LeaseScreenLayout title="Attendance">
      {workWeekend ? (
        <AttendanceChecklist workWeekend={workWeekend} />
      ) : (
        <CancelledState />
      )}
    </LeaseScreenLayout>
  );
}
