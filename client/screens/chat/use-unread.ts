import { useEffect, useSyncExternalStore } from "react";
import { useIsFocused } from "@react-navigation/native";
import { useShallow } from "zustand/react/shallow";

import { useLeaseView } from "@/hooks/use-lease";
import { useLeasePreference } from "@/hooks/use-lease-preference";
import { useAdapters } from "@/hooks/use-services";
import type { Channel, Message } from "@shared/records/message";
import { isManager } from "@shared/rules/roles";
import { compareMessages, isMessageReported } from "@shared/rules/working-set";

import { listUnreadMessages } from "./channel-messages";

function useUnreadMessages(channel: Channel): Message[] {
  const [lastReadAt] = useLeasePreference("lastReadAt");
  return useLeaseView(
    useShallow(({ records, membership }) =>
      listUnreadMessages(
        records.messages,
        channel,
        membership,
        lastReadAt?.[channel],
      ),
    ),
  );
}

export function useUnreadCount(channel: Channel): number {
  return useUnreadMessages(channel).length;
}

/** Counts the messages that await the user's review, which is 0 for anyone but a manager. */
export function useReportCount(): number {
  return useLeaseView(({ records, membership }) =>
    isManager(membership)
      ? records.messages.filter(isMessageReported).length
      : 0,
  );
}

export function useChatBadgeCount(): number {
  return useUnreadCount("camp") + useUnreadCount("announce") + useReportCount();
}

/** Marks `channel` read while the calling screen is focused and the app is in the foreground. */
export function useMarkChannelRead(channel: Channel): void {
  const { lifecycle } = useAdapters();
  const isFocused = useIsFocused();
  const isForeground = useSyncExternalStore(
    lifecycle.subscribeToForeground,
    lifecycle.isForeground,
  );
  const [lastReadAt, setLastReadAt] = useLeasePreference("lastReadAt");
  const newestUnreadAt = [...useUnreadMessages(channel)]
    .sort(compareMessages)
    .at(-1)?.receivedAt;

  useEffect(() => {
    if (!isFocused || !isForeground || !newestUnreadAt) return;
    // After a failed write the unread count is unchanged.
    setLastReadAt({ ...lastReadAt, [channel]: newestUnreadAt }).catch(() => {});
  }, [
    channel,
    isFocused,
    isForeground,
    lastReadAt,
    newestUnreadAt,
    setLastReadAt,
  ]);
}
