import type { ReactElement } from "react";

import { EmptyState } from "@/components/EmptyState";
import { GroupedList } from "@/components/GroupedList";
import { formatNumber } from "@shared/lib/number-format";
import type { LocalDate } from "@shared/records/base";

import { DoneTaskRow } from "./DoneTaskRow";
import { isTaskDone, type TaskSection } from "./task-lists";
import { TaskRow } from "./TaskRow";

interface TaskListProps {
  sections: TaskSection[];
  today: LocalDate;
  header: ReactElement;
  footer: ReactElement | null;
  emptyMessage: string;
  hasFloatingButton: boolean;
}

export function TaskList({
  sections,
  today,
  header,
  footer,
  emptyMessage,
  hasFloatingButton,
}: TaskListProps): ReactElement {
  return (
    <GroupedList
      sections={sections}
      renderItem={({ item }) =>
        isTaskDone(item) ? (
          <DoneTaskRow task={item} today={today} />
        ) : (
          <TaskRow task={item} today={today} />
        )
      }
      getSectionTitle={(section) =>
        `${section.key} · ${formatNumber(section.data.length)}`
      }
      initialNumToRender={6}
      hasFloatingButton={hasFloatingButton}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={
        <EmptyState
          illustration="tasks"
          title="No tasks"
          message={emptyMessage}
        />
      }
    />
  );
}
