import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { FloatingActionButton } from "@/components/FloatingActionButton";
import { SegmentedControl } from "@/components/SegmentedControl";
import { SPACE } from "@/constants/theme";
import { useHistoryPages } from "@/hooks/use-history-pages";
import {
  useCanManage,
  useLease,
  useOwnMembership,
  useRecords,
} from "@/hooks/use-lease";
import { useToday } from "@/hooks/use-now";
import { useStackNavigation } from "@/navigation/stack";
import { HistoryFooter } from "@/screens/common/HistoryFooter";
import { LeaseScreenLayout } from "@/screens/common/LeaseScreenLayout";
import { getInstant } from "@shared/lib/local-time";
import { mergeRecords } from "@shared/lib/record-merge";
import type { Instant } from "@shared/records/base";
import type { Task } from "@shared/records/task";

import { CornTotalCard } from "./CornTotalCard";
import {
  groupTasksByDueDate,
  listDoneTasks,
  listOpenTasks,
  type TaskSection,
} from "./task-lists";
import { TaskList } from "./TaskList";

type TaskFilter = "open" | "mine" | "done";

const EMPTY_MESSAGES: Record<TaskFilter, string> = {
  open: "Feeder fills, card pulls and repairs that need doing show up here.",
  mine: "Tasks that you claim or are assigned show up here.",
  done: "This season's finished work shows up here, with photos.",
};

function FilteredTasks({
  seasonStartAt,
}: {
  seasonStartAt: Instant;
}): ReactElement {
  const navigation = useStackNavigation();
  const tasks = useRecords("tasks");
  const { userId } = useOwnMembership();
  const today = useToday();
  const canManage = useCanManage();
  const history = useHistoryPages<Task>("tasks", {
    completedBefore: seasonStartAt,
  });
  const [filter, setFilter] = useState<TaskFilter>("open");
  const openTasks = listOpenTasks(tasks);
  const ownTasks = openTasks.filter(({ assigneeId }) => assigneeId === userId);

  function buildTaskSections(): TaskSection[] {
    if (filter === "open") return groupTasksByDueDate(openTasks, today);
    if (filter === "mine") return groupTasksByDueDate(ownTasks, today);
    const doneTasks = listDoneTasks(
      mergeRecords({ tasks: history.items }, { tasks }).tasks,
    );
    return [
      {
        key: "This season",
        data: doneTasks.filter(
          ({ completedAt }) => completedAt >= seasonStartAt,
        ),
      },
      {
        key: "Earlier seasons",
        data: doneTasks.filter(
          ({ completedAt }) => completedAt < seasonStartAt,
        ),
      },
    ];
  }

  return (
    <>
      <TaskList
        sections={buildTaskSections()}
        today={today}
        emptyMessage={EMPTY_MESSAGES[filter]}
        hasFloatingButton={canManage}
        header={
          <View style={styles.header}>
            <CornTotalCard />
            <SegmentedControl
              options={[
                { value: "open", label: "Open" },
                { value: "mine", label: "Mine", badgeCount: ownTasks.length },
                { value: "done", label: "Done" },
              ]}
              value={filter}
              onChange={setFilter}
            />
          </View>
        }
        footer={
          filter === "done" ? (
            <HistoryFooter
              history={history}
              loadLabel={
                history.items.length === 0
                  ? "Show earlier seasons"
                  : "Show more"
              }
              errorTitle="Earlier seasons didn't load"
              endMessage="No older tasks."
            />
          ) : null
        }
      />
      {canManage && (
        <FloatingActionButton
          icon="add"
          label="Add task"
          onPress={() => navigation.navigate("TaskForm", {})}
        />
      )}
    </>
  );
}

export function TasksScreen(): ReactElement {
  const { seasonStart, timeZone } = useLease();
  const seasonStartAt = getInstant(seasonStart, "00:00", timeZone);

  return (
    <LeaseScreenLayout title="Tasks">
      {/* The key discards the loaded history pages when the season moves. */}
      <FilteredTasks key={seasonStartAt} seasonStartAt={seasonStartAt} />
    </LeaseScreenLayout>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.md },
});
