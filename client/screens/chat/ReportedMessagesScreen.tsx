import type { ReactElement } from "react";
import { FlatList } from "react-native";

import { Button } from "@/components/Button";
import { Columns } from "@/components/Columns";
import { EmptyState } from "@/components/EmptyState";
import { MetadataRow } from "@/components/MetadataRow";
import { useCanManage, useLease, useRecords } from "@/hooks/use-lease";
import { useListLayoutProps } from "@/hooks/use-list-layout";
import { useSubmitMutation } from "@/hooks/use-mutation";
import { formatClockTime, formatDay } from "@/lib/time-format";
import type { ScreenProps } from "@/navigation/stack";
import { LeaseScreenLayout } from "@/screens/common/LeaseScreenLayout";
import { getLocalDate } from "@shared/lib/local-time";
import type { Message } from "@shared/records/message";
import { compareMessages, isMessageReported } from "@shared/rules/working-set";

import { MessageCard } from "./MessageCard";
import { useMessageActions } from "./use-message-actions";

function ReportCard({ message }: { message: Message }): ReactElement {
  const { id, sentAt, reporterIds } = message;
  const { timeZone } = useLease();
  const canManage = useCanManage();
  const submitMutation = useSubmitMutation();
  const { deleteMessage } = useMessageActions(message);
  const reporterNames = useRecords("memberships")
    .filter(({ userId }) => reporterIds.includes(userId))
    .map(({ displayName }) => displayName);

  return (
    <MessageCard
      message={message}
      accent="warning"
      timeLabel={`${formatDay(getLocalDate(sentAt, timeZone))} · ${formatClockTime(sentAt, timeZone)}`}
    >
      <MetadataRow icon="flag" tone="warning">
        Reported by {reporterNames.join(", ")}
      </MetadataRow>
      {canManage && (
        <Columns>
          <Button
            label="Dismiss report"
            variant="secondary"
            onPress={() =>
              submitMutation(
                "message.dismissReports",
                { id },
                "Report dismissed",
              )
            }
          />
          <Button
            label="Delete"
            icon="trash-outline"
            variant="dangerTint"
            onPress={deleteMessage}
          />
        </Columns>
      )}
    </MessageCard>
  );
}

export function ReportedMessagesScreen({
  navigation,
}: ScreenProps<"ReportedMessages">): ReactElement {
  const messages = useRecords("messages")
    .filter(isMessageReported)
    .sort(compareMessages);
  const layoutProps = useListLayoutProps();

  return (
    <LeaseScreenLayout title="Reports">
      <FlatList
        {...layoutProps}
        data={messages}
        renderItem={({ item }) => <ReportCard message={item} />}
        ListEmptyComponent={
          <EmptyState
            illustration="chat"
            title="Nothing to review"
            message="Messages that someone reports show up here."
            action={{ label: "Back to chat", onPress: navigation.goBack }}
          />
        }
      />
    </LeaseScreenLayout>
  );
}
