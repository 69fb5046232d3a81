import { useState, type ReactElement } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { BottomSheet } from "@/components/BottomSheet";
import { EmptyState } from "@/components/EmptyState";
import { SearchInput } from "@/components/SearchInput";
import { LIST_WINDOW_SIZE } from "@/constants/lists";
import { STAND_TYPE_STYLES } from "@/constants/stand-types";
import { SPACE } from "@/constants/theme";
import { compareNames } from "@/lib/name-order";
import { matchesSearchQuery } from "@/lib/text-search";
import { getFirstName } from "@/screens/whos-in/hunter-names";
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
  const safeAreaInsets = useSafeAreaInsets();
  const [query, setQuery] = useState("");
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
    <BottomSheet
      {...sheetProps}
      layout="list"
      header={
        <SearchInput
          label="Search stands"
          value={query}
          onChangeText={setQuery}
        />
      }
    >
      <FlatList
        data={sortedStatuses.filter((status) =>
          matchesSearchQuery(getSearchText(status), query),
        )}
        keyExtractor={({ stand }) => stand.id}
        renderItem={({ item }) => renderRow(item)}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        windowSize={LIST_WINDOW_SIZE}
        contentContainerStyle={{
          paddingTop: SPACE.sm,
          paddingBottom: safeAreaInsets.bottom + SPACE.lg,
        }}
        ListEmptyComponent={
          <EmptyState
            illustration="map"
            title="No stand by that name"
            message="Try part of a name, a type such as feeder, or a hunter."
          />
        }
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  shortList: { marginHorizontal: -SPACE.lg },
});
