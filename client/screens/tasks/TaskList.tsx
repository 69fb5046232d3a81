import type { ReactElement } from "react";
import { SectionList } from "react-native";

import { EmptyState } from "@/components/EmptyState";
import { GroupLabel } from "@/components/GroupLabel";
import { LIST_WINDOW_SIZE } from "@/constants/lists";
import { useContentInsetStyle } from "@/hooks/use-content-inset";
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
  const contentInsetStyle = useContentInsetStyle({ hasFloatingButton });

  return (
    <SectionList
      sections={sections.filter(({ data }) => data.length > 0)}
      renderItem={({ item }) =>
        isTaskDone(item) ? (
          <DoneTaskRow task={item} today={today} />
        ) : (
          <TaskRow task={item} today={today} />
        )
      }
      renderSectionHeader={({ section }) => (
        <GroupLabel title={`${section.key} · ${section.data.length}`} />
      )}
      stickySectionHeadersEnabled={false}
      initialNumToRender={6}
      windowSize={LIST_WINDOW_SIZE}
      contentContainerStyle={contentInsetStyle}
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
