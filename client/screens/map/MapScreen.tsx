import type { ReactElement } from "react";

import { LeaseScreenLayout } from "@/screens/common/LeaseScreenLayout";

export function MapScreen(): ReactElement {
  return <LeaseScreenLayout title="Map">{null}</LeaseScreenLayout>;
}
