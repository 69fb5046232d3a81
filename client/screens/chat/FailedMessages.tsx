import { useTransition, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Columns } from "@/components/Columns";
import { MetadataRow } from "@/components/MetadataRow";
import { SPACE } from "@/constants/theme";
import { useConfirm } from "@/hooks/use-confirm";
import { useSubmitMutation } from "@/hooks/use-mutation";
import { useLeaseId } from "@/hooks/use-services";
import { useSyncQueue } from "@/hooks/use-sync-queue";
import { RecordPhoto } from "@/screens/photos/RecordPhoto";
import type { MutationPayload } from "@shared/mutations/mutation";
import type { Channel } from "@shared/records/message";

interface FailedMessageCardProps {
  payload: MutationPayload<"message.create">;
  reason: string;
  onDismiss: () => Promise<void>;
}

function FailedMessageCard({
  payload,
  reason,
  onDismiss,
}: FailedMessageCardProps): ReactElement {
  const confirm = useConfirm();
  const submitMutation = useSubmitMutation();
  const [isRetrying, startRetry] = useTransition();

  async function retryMessage(): Promise<void> {
    // Dismissing first would delete the photo, which no mutation would then carry.
    if (await submitMutation("message.create", payload)) await onDismiss();
  }

  async function handleDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      title: "Discard this message?",
      message: "It was never sent, and it can't be brought back.",
      confirmLabel: "Discard message",
      isDestructive: true,
    });
    if (isConfirmed) await onDismiss();
  }

  return (
    <Card accent="danger" style={styles.card}>
      <MetadataRow icon="alert-circle" tone="danger">
        Not sent. {reason}
      </MetadataRow>
      {payload.text !== "" && <AppText selectable>{payload.text}</AppText>}
      <RecordPhoto mediaId={payload.mediaId ?? null} photoUrl={null} />
      <Columns minColumnWidth={100}>
        <Button
          label="Retry"
          icon="refresh"
          variant="secondary"
          isBusy={isRetrying}
          onPress={() => startRetry(retryMessage)}
        />
        <Button
          label="Discard"
          icon="trash-outline"
          variant="dangerTint"
          onPress={handleDiscard}
        />
      </Columns>
    </Card>
  );
}

/** The user's messages to `channel` that the server rejected. */
export function FailedMessages({
  channel,
}: {
  channel: Channel;
}): ReactElement {
  const leaseId = useLeaseId();
  const { rejections, dismissRejection } = useSyncQueue();

  return (
    <View>
      {rejections.map(({ mutation, reason }) =>
        mutation.leaseId === leaseId &&
        mutation.type === "message.create" &&
        mutation.payload.channel === channel ? (
          <FailedMessageCard
            key={mutation.clientId}
            payload={mutation.payload}
            reason={reason}
            onDismiss={() => dismissRejection(mutation.clientId)}
          />
        ) : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACE.md },
});
