import type { ReactElement } from "react";

import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { useRecord } from "@/hooks/use-lease";
import { useMemberName } from "@/hooks/use-member-name";
import { formatDayWithYear } from "@/lib/time-format";
import { StandLinkRow } from "@/screens/common/StandLinkRow";
import { formatPounds } from "@shared/lib/number-format";
import type { Task } from "@shared/records/task";

import { formatRepeat } from "./task-labels";

const MEMBER_LABELS: Record<Task["status"], string> = {
  open: "Assigned to",
  claimed: "Claimed by",
  done: "Done by",
};

export function TaskFacts({ task }: { task: Task }): ReactElement {
  const stand = useRecord("stands", task.standId);
  const memberName = useMemberName(task.completedBy ?? task.assigneeId);

  return (
    <RowGroup>
      {task.cornLbs !== null && (
        <ListRow
          title="Corn"
          trailing={formatPounds(task.cornLbs)}
          leading={
            <IconTile icon={{ material: "sack" }} tone="warning" size="small" />
          }
        />
      )}
      <ListRow
        title={MEMBER_LABELS[task.status]}
        trailing={memberName ?? "Nobody yet"}
        leading={<IconTile icon="person" tone="info" size="small" />}
      />
      <ListRow
        title="Due"
        trailing={formatDayWithYear(task.dueDate)}
        leading={<IconTile icon="calendar" size="small" />}
      />
      <ListRow
        title="Repeat"
        trailing={formatRepeat(task.repeatDays)}
        leading={<IconTile icon="repeat" tone="neutral" size="small" />}
      />
      {stand && <StandLinkRow stand={stand} />}
    </RowGroup>
  );
}
