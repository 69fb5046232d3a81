import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { BottomSheet } from "@/components/BottomSheet";
import { EmptyState } from "@/components/EmptyState";
import { SearchSheet } from "@/components/SearchSheet";
import { STAND_TYPE_STYLES } from "@/constants/stand-types";
import { SPACE } from "@/constants/theme";
import { getFirstName } from "@/lib/hunter-names";
import { compareNames } from "@/lib/name-order";
import type { Stand } from "@shared/records/stand";

import type { PinStatus } from "./pins/pin-status";
import { StandListRow } from "./StandListRow";

const MAX_ROW_COUNT_WITHOUT_SEARCH = 6;

interface StandListSheetProps {
  title: string;
  subtitle?: string;
  statuses: PinStatus[];
  onSelect: (stand: Stand) => void;
  onClose: () => void;
}

function compareStatuses(
  { stand: first }: PinStatus,
  { stand: second }: PinStatus,
): number {
  return (
    Number(first.isArchived) - Number(second.isArchived) ||
    compareNames(first.name, second.name)
  );
}

function getSearchText({ stand, occupantNames }: PinStatus): string {
  return [
    stand.name,
    STAND_TYPE_STYLES[stand.type].label,
    stand.isArchived ? "archived" : "",
    ...occupantNames,
  ].join(" ");
}

/** Lists stands by name, with archived ones last. */
export function StandListSheet({
  statuses,
  onSelect,
  ...sheetProps
}: StandListSheetProps): ReactElement {
  const sortedStatuses = [...statuses].sort(compareStatuses);

  function renderRow({ stand, state, occupantNames }: PinStatus): ReactElement {
    return (
      <StandListRow
        key={stand.id}
        stand={stand}
        state={state}
        occupantText={occupantNames.map(getFirstName).join(", ")}
        onPress={onSelect}
      />
    );
  }

  if (statuses.length <= MAX_ROW_COUNT_WITHOUT_SEARCH) {
    return (
      <BottomSheet {...sheetProps}>
        {statuses.length === 0 ? (
          <EmptyState
            illustration="map"
            title="No stands to show"
            message="Stands on the map are listed here."
          />
        ) : (
          <View style={styles.shortList}>{sortedStatuses.map(renderRow)}</View>
        )}
      </BottomSheet>
    );
  }

  return (
    <SearchSheet
      {...sheetProps}
      searchLabel="Search stands"
      items={sortedStatuses}
      getKey={({ stand }) => stand.id}
      getSearchText={getSearchText}
      renderItem={renderRow}
      renderEmptyState={() => (
        <EmptyState
          illustration="map"
          title="No stand by that name"
          message="Try part of a name, a type such as feeder, or a hunter."
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  shortList: { marginHorizontal: -SPACE.lg },
});
