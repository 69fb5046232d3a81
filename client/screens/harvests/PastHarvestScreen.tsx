import type { ReactElement } from "react";

import { Banner } from "@/components/Banner";
import type { ScreenProps } from "@/navigation/stack";
import { LeaseScreenLayout } from "@/screens/common/LeaseScreenLayout";

import { HarvestDetail } from "./HarvestDetail";

/** Shows a harvest of an earlier season. It is not in the cache, so it is read-only. */
export function PastHarvestScreen({
  route,
}: ScreenProps<"PastHarvest">): ReactElement {
  return (
    <LeaseScreenLayout title="Harvest">
      <HarvestDetail harvest={route.params.harvest}>
        <Banner
          icon="lock-closed"
          message="A harvest from an earlier season can't be changed."
        />
      </HarvestDetail>
    </LeaseScreenLayout>
  );
}
