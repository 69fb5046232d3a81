import type { ReactElement } from "react";

import { Badge } from "@/components/Badge";
import { ScrollContent } from "@/components/ScrollContent";
import { SectionHeader } from "@/components/SectionHeader";
import { useIsLive, useRecords } from "@/hooks/use-lease";
import { LeaseScreenLayout } from "@/screens/common/LeaseScreenLayout";
import { NoticeBanner } from "@/screens/common/NoticeBanner";

export function WhosInScreen(): ReactElement {
  const openCheckIns = useRecords("checkIns").filter(
    (checkIn) => checkIn.outAt === null,
  );
  const isLive = useIsLive();
  return (
    <LeaseScreenLayout title="Who's In">
      <ScrollContent>
        <NoticeBanner />
        <SectionHeader
          title={`In the woods · ${openCheckIns.length}`}
          trailing={<Badge label={isLive ? "Live" : "No signal"} />}
        />
      </ScrollContent>
    </LeaseScreenLayout>
  );
}
