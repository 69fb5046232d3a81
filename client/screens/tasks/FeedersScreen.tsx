import { memo, type ReactElement } from "react";
import { FlatList } from "react-native";

import { EmptyState } from "@/components/EmptyState";
import { RowCard } from "@/components/RowCard";
import { StandTile } from "@/components/StandTile";
import { useLease, useRecords } from "@/hooks/use-lease";
import { useListLayoutProps } from "@/hooks/use-list-layout";
import { useNow } from "@/hooks/use-now";
import { useStackNavigation } from "@/navigation/stack";
import { LeaseScreenLayout } from "@/screens/common/LeaseScreenLayout";
import { formatPounds } from "@shared/lib/number-format";
import type { Stand } from "@shared/records/stand";

import {
  estimateCorn,
  listFeedersByUrgency,
  listSeasonFills,
  sumCornLbs,
} from "./corn";
import { CornLevel } from "./CornLevel";
import { listServiceTasks } from "./task-lists";
import { useServiceTasks } from "./use-service-tasks";

interface FeederRowProps {
  feeder: Stand;
  seasonLbs: number;
}

const FeederRow = memo(function FeederRow({
  feeder,
  seasonLbs,
}: FeederRowProps): ReactElement {
  const navigation = useStackNavigation();
  const estimate = estimateCorn(
    useServiceTasks(feeder),
    feeder.attributes,
    useNow(),
  );

  return (
    <RowCard
      title={feeder.name}
      subtitle={`${formatPounds(seasonLbs)} this season`}
      leading={<StandTile type="feeder" />}
      hasChevron
      onPress={() => navigation.navigate("StandDetail", { standId: feeder.id })}
    >
      {estimate && <CornLevel estimate={estimate} isCompact />}
    </RowCard>
  );
});

export function FeedersScreen(): ReactElement {
  const tasks = useRecords("tasks");
  const feeders = listFeedersByUrgency(useRecords("stands"), tasks, useNow());
  const seasonFills = listSeasonFills(tasks, useLease());
  const layoutProps = useListLayoutProps();

  return (
    <LeaseScreenLayout title="Feeders">
      <FlatList
        {...layoutProps}
        data={feeders}
        renderItem={({ item }) => (
          <FeederRow
            feeder={item}
            seasonLbs={sumCornLbs(listServiceTasks(seasonFills, item))}
          />
        )}
        initialNumToRender={7}
        ListEmptyComponent={
          <EmptyState
            illustration="map"
            title="No feeders yet"
            message="Feeders on the map show up here with the corn they have left."
          />
        }
      />
    </LeaseScreenLayout>
  );
}
