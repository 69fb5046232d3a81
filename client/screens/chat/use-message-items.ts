import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { useLeaseView } from "@/hooks/use-lease";
import { useUserServices } from "@/hooks/use-services";
import { listUnsentMutations } from "@/stores/queue-store";
import type { Channel } from "@shared/records/message";

import {
  buildMessageItems,
  listChannelMessages,
  type MessageItem,
} from "./channel-messages";

export function useMessageItems(channel: Channel): MessageItem[] {
  const messages = useLeaseView(
    useShallow(({ records, membership }) =>
      listChannelMessages(records.messages, channel, membership),
    ),
  );
  // The view's `pendingIds` also holds delivered messages whose report is queued.
  const pendingIds = useStore(
    useUserServices().queueStore,
    useShallow((queue) =>
      listUnsentMutations(queue).flatMap(({ type, payload }) =>
        type === "message.create" ? [payload.id] : [],
      ),
    ),
  );
  return buildMessageItems(messages, pendingIds);
}
