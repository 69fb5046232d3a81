import type { ReactElement } from "react";

import { Badge } from "@/components/Badge";
import { useIsLive } from "@/hooks/use-lease";
import type { Message } from "@shared/records/message";
import { isMessageReported } from "@shared/rules/working-set";

interface MessageStatusProps {
  message: Message;
  isPending: boolean;
}

export function MessageStatus({
  message,
  isPending,
}: MessageStatusProps): ReactElement | null {
  const isLive = useIsLive();
  if (isPending && isLive) return <Badge label="Sending" icon="time-outline" />;
  if (isPending)
    return (
      <Badge
        label="Pending · sends with signal"
        tone="warning"
        icon="cloud-offline"
      />
    );
  if (isMessageReported(message))
    return <Badge label="Reported" tone="warning" icon="flag" />;
  return null;
}
