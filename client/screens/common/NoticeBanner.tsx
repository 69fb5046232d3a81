import type { ReactElement } from "react";
import { useStore } from "zustand";

import { Banner } from "@/components/Banner";
import { useUserServices } from "@/hooks/use-services";

/** Shows that camp no longer sees the user, until they dismiss it or check in again. */
export function NoticeBanner(): ReactElement | null {
  const { noticeStore } = useUserServices();
  const notice = useStore(noticeStore);
  if (!notice) return null;
  return (
    <Banner
      tone="danger"
      title={notice.title}
      message={notice.message}
      onDismiss={() => noticeStore.updateState(() => null)}
    />
  );
}
