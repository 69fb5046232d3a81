import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { SectionHeader } from "@/components/SectionHeader";
import { useLease } from "@/hooks/use-lease";
import { useNow } from "@/hooks/use-now";
import { useStackNavigation } from "@/navigation/stack";
import { formatPounds } from "@shared/lib/number-format";
import type { Stand } from "@shared/records/stand";

import { estimateCorn, listSeasonFills, sumCornLbs } from "./corn";
import { CornLevel } from "./CornLevel";
import { ServiceRows } from "./ServiceRows";
import { useCanCompleteTasks } from "./use-can-complete-tasks";
import { useServiceTasks } from "./use-service-tasks";

export function FeederSection({ stand }: { stand: Stand }): ReactElement {
  const navigation = useStackNavigation();
  const fills = useServiceTasks(stand);
  const canCompleteTasks = useCanCompleteTasks();
  const estimate = estimateCorn(fills, stand.attributes, useNow());
  const seasonLbs = sumCornLbs(listSeasonFills(fills, useLease()));

  return (
    <>
      <SectionHeader title="Corn" />
      <Card>
        {estimate ? (
          <CornLevel estimate={estimate} />
        ) : (
          <AppText tone="secondary">
            {stand.attributes.dailyFeedLbs
              ? "Days of corn left show here after this season's first fill."
              : "Days of corn left show here once a manager sets this feeder's daily feed."}
          </AppText>
        )}
        {canCompleteTasks && !stand.isArchived && (
          <Button
            label="Log a fill"
            icon={{ material: "corn" }}
            onPress={() =>
              navigation.navigate("LogService", {
                standId: stand.id,
                type: "feeder",
              })
            }
          />
        )}
      </Card>
      <ServiceRows tasks={fills} noun="fill">
        <ListRow
          title="This season"
          subtitle={`${formatPounds(seasonLbs)} of corn`}
          leading={
            <IconTile icon={{ material: "sack" }} tone="warning" size="small" />
          }
        />
      </ServiceRows>
    </>
  );
}
