import { memo, type ReactElement } from "react";

import { ListRow } from "@/components/ListRow";
import { MetadataRow } from "@/components/MetadataRow";
import { PendingBadge } from "@/components/PendingBadge";
import { RowGroup } from "@/components/RowGroup";
import { useIsPending, useOwnMembership, useRecords } from "@/hooks/use-lease";
import { formatRelativeDay } from "@/lib/time-format";
import { useStackNavigation } from "@/navigation/stack";
import type { LocalDate } from "@shared/records/base";
import type { WorkWeekend } from "@shared/records/work-weekend";

import { DateTile } from "./DateTile";
import { formatHeadcount } from "./participants";
import { RsvpControl } from "./RsvpControl";
import { isUpcoming } from "./work-weekend-lists";

interface WorkWeekendCardProps {
  workWeekend: WorkWeekend;
  today: LocalDate;
}

export const WorkWeekendCard = memo(function WorkWeekendCard({
  workWeekend,
  today,
}: WorkWeekendCardProps): ReactElement {
  const { id, title, date, attended } = workWeekend;
  const navigation = useStackNavigation();
  const memberships = useRecords("memberships");
  const { userId } = useOwnMembership();
  const isPending = useIsPending(id);
  const isRsvpOpen = isUpcoming(workWeekend, today);

  return (
    <RowGroup>
      <ListRow
        title={title}
        subtitle={formatRelativeDay(date, today)}
        leading={
          <DateTile date={date} tone={isRsvpOpen ? "success" : "neutral"} />
        }
        trailing={isPending ? <PendingBadge /> : undefined}
        hasChevron
        onPress={() =>
          navigation.navigate("WorkWeekend", { workWeekendId: id })
        }
      >
        <MetadataRow icon="people-outline">
          {formatHeadcount(workWeekend, memberships, today)}
        </MetadataRow>
        {attended.includes(userId) && (
          <MetadataRow icon="checkmark-circle" tone="success">
            You were there
          </MetadataRow>
        )}
      </ListRow>
      {isRsvpOpen && <RsvpControl workWeekend={workWeekend} />}
    </RowGroup>
  );
});
