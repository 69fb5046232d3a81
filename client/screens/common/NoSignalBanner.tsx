import type { ReactElement } from "react";

import { Banner } from "@/components/Banner";
import { useIsLive } from "@/hooks/use-lease";

/** Renders only while the lease's socket is down. `message` says what needs a connection. */
export function NoSignalBanner({
  message,
}: {
  message: string;
}): ReactElement | null {
  const isLive = useIsLive();
  if (isLive) return null;

  return (
    <Banner
      tone="warning"
      icon="cloud-offline"
      title="No signal"
      message={message}
    />
  );
}
