import type { ReactElement } from "react";

import { Banner, type BannerProps } from "./Banner";

/** Explains a change that the server has not received. */
export function PendingBanner(
  props: Pick<BannerProps, "message" | "action" | "isOnBrand">,
): ReactElement {
  return (
    <Banner tone="warning" icon="cloud-offline" title="Pending" {...props} />
  );
}
