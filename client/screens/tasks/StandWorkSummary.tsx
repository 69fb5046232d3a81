import type { ReactElement } from "react";

import { MetadataRow } from "@/components/MetadataRow";
import { useLease, useRecords } from "@/hooks/use-lease";
import { useNow, useToday } from "@/hooks/use-now";
import { formatDaysAgo } from "@/lib/time-format";
import { GateCodeRow } from "@/screens/documents/GateCodeRow";
import { getLocalDate } from "@shared/lib/local-time";
import { formatCount } from "@shared/lib/number-format";
import type { Stand } from "@shared/records/stand";
import { isServiceType } from "@shared/rules/tasks";

import { estimateCorn } from "./corn";
import { CornLevel } from "./CornLevel";
import { isTaskDone, listDoneTasks } from "./task-lists";
import { useServiceTasks } from "./use-service-tasks";

interface SummaryProps {
  stand: Stand;
}

function ServiceSummary({ stand }: SummaryProps): ReactElement {
  const { timeZone } = useLease();
  const today = useToday();
  const tasks = useServiceTasks(stand);
  const estimate = estimateCorn(tasks, stand.attributes, useNow());
  if (estimate) return <CornLevel estimate={estimate} isCompact />;

  const [lastTask] = listDoneTasks(tasks);
  const noun = stand.type === "feeder" ? "fill" : "card pull";
  return (
    <MetadataRow icon="time-outline">
      {lastTask
        ? `Last ${noun} ${formatDaysAgo(getLocalDate(lastTask.completedAt, timeZone), today)}`
        : `No ${noun} this season`}
    </MetadataRow>
  );
}

/** The lines of a map pin's card for corn left, the last card pull, the gate code and open tasks. */
export function StandWorkSummary({ stand }: SummaryProps): ReactElement {
  const today = useToday();
  const openTasks = useRecords("tasks").filter(
    (task) => task.standId === stand.id && !isTaskDone(task),
  );
  const overdueCount = openTasks.filter(
    ({ dueDate }) => dueDate < today,
  ).length;

  return (
    <>
      {isServiceType(stand.type) && <ServiceSummary stand={stand} />}
      {stand.type === "gate" && <GateCodeRow stand={stand} />}
      {openTasks.length > 0 && (
        <MetadataRow
          icon="hammer-outline"
          tone={overdueCount > 0 ? "danger" : "secondary"}
        >
          {formatCount(openTasks.length, "open task")}
          {overdueCount > 0 && ` · ${overdueCount} overdue`}
        </MetadataRow>
      )}
    </>
  );
}
