import { useRef, useState } from "react";

import { useRecords } from "@/hooks/use-lease";
import { useLeaseId, useUserServices } from "@/hooks/use-services";
import type { Channel } from "@shared/records/message";

import {
  getHistoryCursor,
  loadOlderMessages,
  type HistoryPosition,
} from "./message-history";

export interface MessageHistory {
  status: "idle" | "loading" | "failed";
  loadNextPage(): Promise<void>;
}

/** To change `channel`, remount the caller with a `key`. */
export function useMessageHistory(channel: Channel): MessageHistory {
  const leaseId = useLeaseId();
  const userServices = useUserServices();
  const cursor = getHistoryCursor(useRecords("messages"), channel);
  const [status, setStatus] = useState<MessageHistory["status"]>("idle");
  const [position, setPosition] = useState<HistoryPosition>({
    cursor,
    hasNextPage: true,
  });
  // A list can report its end twice before the next render.
  const isRequestInFlight = useRef(false);
  // A snapshot drops the loaded pages, which moves the cursor.
  const hasNextPage = position.hasNextPage || position.cursor !== cursor;

  async function loadNextPage(): Promise<void> {
    if (isRequestInFlight.current || !hasNextPage) return;
    isRequestInFlight.current = true;
    setStatus("loading");
    try {
      setPosition(await loadOlderMessages(userServices, leaseId, channel));
      setStatus("idle");
    } catch {
      setStatus("failed");
    }
    isRequestInFlight.current = false;
  }

  // A channel too short for a cursor has older messages only after mass deletion, so its request is not shown.
  return { status: cursor ? status : "idle", loadNextPage };
}
