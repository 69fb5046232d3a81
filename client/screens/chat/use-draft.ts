import { useEffect, useState } from "react";

import { useLeasePreference } from "@/hooks/use-lease-preference";
import type { Channel } from "@shared/records/message";

const SAVE_DELAY_MS = 500;

export interface Draft {
  text: string;
  mediaId: string | null;
  setText(text: string): void;
  setMediaId(mediaId: string | null): void;
}

/** Keeps one draft for each channel. Its text also survives a relaunch. */
export function useDraft(channel: Channel): Draft {
  const [storedTexts, storeTexts] = useLeasePreference("draftTexts");
  const [texts, setTexts] = useState(storedTexts);
  const [mediaIds, setMediaIds] = useState<Record<Channel, string | null>>({
    camp: null,
    announce: null,
  });

  useEffect(() => {
    if (texts === storedTexts) return;
    // After a failed write the draft is still in memory.
    const timer = setTimeout(
      () => storeTexts(texts).catch(() => {}),
      SAVE_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [texts, storedTexts, storeTexts]);

  return {
    text: texts?.[channel] ?? "",
    mediaId: mediaIds[channel],
    setText: (text) => setTexts((current) => ({ ...current, [channel]: text })),
    setMediaId: (mediaId) =>
      setMediaIds((current) => ({ ...current, [channel]: mediaId })),
  };
}
