import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Badge } from "@/components/Badge";
import { BadgeRow } from "@/components/BadgeRow";
import { Card } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { PendingBadge } from "@/components/PendingBadge";
import { SPACE } from "@/constants/theme";
import { useIsPending, useLeaseView, useRecord } from "@/hooks/use-lease";
import { useMemberName } from "@/hooks/use-member-name";
import { useUserServices } from "@/hooks/use-services";
import { truncateName } from "@/lib/text-wrapping";
import { formatRelativeDay } from "@/lib/time-format";
import { useStackNavigation } from "@/navigation/stack";
import { RecordPhoto } from "@/screens/photos/RecordPhoto";
import { getLocalDate } from "@shared/lib/local-time";
import { formatPounds } from "@shared/lib/number-format";
import type { LocalDate } from "@shared/records/base";

import type { DoneTask } from "./task-lists";
import { TaskTile } from "./TaskTile";

interface DoneTaskRowProps {
  task: DoneTask;
  today: LocalDate;
}

export const DoneTaskRow = memo(function DoneTaskRow({
  task,
  today,
}: DoneTaskRowProps): ReactElement {
  const navigation = useStackNavigation();
  const { leaseViewStore } = useUserServices();
  const timeZone = useLeaseView((view) => view.lease.timeZone);
  const stand = useRecord("stands", task.standId);
  const memberName = useMemberName(task.completedBy);
  const isPending = useIsPending(task.id);
  const completedOn = getLocalDate(task.completedAt, timeZone);

  function handlePress(): void {
    // Read on press, so that each row does not search a season's tasks on every change to the lease.
    const view = leaseViewStore.getState()[task.leaseId];
    const isCached = view?.records.tasks.some(({ id }) => id === task.id);
    if (isCached) navigation.navigate("Task", { taskId: task.id });
    else navigation.navigate("PastTask", { task });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <ListRow
          title={task.title}
          subtitle={`${memberName} · ${formatRelativeDay(completedOn, today)}`}
          leading={<TaskTile type={task.type} size="small" />}
          onPress={handlePress}
        >
          <BadgeRow>
            {task.cornLbs !== null && (
              <Badge label={formatPounds(task.cornLbs)} tone="success" />
            )}
            {stand && !task.title.includes(stand.name) && (
              <Badge label={truncateName(stand.name)} />
            )}
            {isPending && <PendingBadge />}
          </BadgeRow>
        </ListRow>
      </View>
      <RecordPhoto
        mediaId={task.mediaId}
        photoUrl={task.photoUrl}
        label={`Photo of ${task.title}`}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: 0,
    padding: 0,
    paddingRight: SPACE.md,
  },
  summary: { flex: 1 },
});
