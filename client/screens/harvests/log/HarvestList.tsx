import { useState, type ReactElement, type ReactNode } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Chip } from "@/components/Chip";
import { SearchInput } from "@/components/SearchInput";
import { SplitRow } from "@/components/SplitRow";
import { SPACE } from "@/constants/theme";
import { useOwnMembership, useRecords } from "@/hooks/use-lease";
import { useListLayoutProps } from "@/hooks/use-list-layout";
import { useToday } from "@/hooks/use-now";
import { matchesSearchQuery } from "@/lib/text-search";
import {
  formatHarvestTitle,
  SPECIES_LABELS,
} from "@/screens/harvests/harvest-labels";
import { HarvestRow } from "@/screens/harvests/HarvestRow";
import { findMembership, findRecord } from "@shared/lib/record-lookup";
import type { Harvest } from "@shared/records/harvest";

interface HarvestListProps {
  harvests: Harvest[];
  /** Content above the filters. */
  header: ReactNode;
  /** Shown when `harvests` is empty. */
  emptyState: ReactElement | null;
}

export function HarvestList({
  harvests,
  header,
  emptyState,
}: HarvestListProps): ReactElement {
  const { userId } = useOwnMembership();
  const memberships = useRecords("memberships");
  const stands = useRecords("stands");
  const today = useToday();
  const layoutProps = useListLayoutProps({ hasFloatingButton: true });
  const [query, setQuery] = useState("");
  const [isOwnOnly, setIsOwnOnly] = useState(false);

  function getSearchText(harvest: Harvest): string {
    return [
      formatHarvestTitle(harvest),
      SPECIES_LABELS[harvest.species],
      findMembership(memberships, harvest.userId)?.displayName,
      findRecord(stands, harvest.standId)?.name,
      harvest.tagNumber,
    ].join(" ");
  }

  const matchingHarvests = harvests.filter(
    (harvest) =>
      (!isOwnOnly || harvest.userId === userId) &&
      (query === "" || matchesSearchQuery(getSearchText(harvest), query)),
  );

  return (
    <FlatList
      {...layoutProps}
      data={matchingHarvests}
      renderItem={({ item }) => <HarvestRow harvest={item} today={today} />}
      initialNumToRender={5}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {harvests.length > 0 && (
            <SplitRow
              minContentWidth={160}
              trailing={
                <Chip
                  role="checkbox"
                  label="Mine"
                  isSelected={isOwnOnly}
                  onPress={() => setIsOwnOnly(!isOwnOnly)}
                />
              }
            >
              <SearchInput
                label="Search the log"
                value={query}
                onChangeText={setQuery}
              />
            </SplitRow>
          )}
        </View>
      }
      ListEmptyComponent={
        harvests.length === 0 ? (
          emptyState
        ) : (
          <AppText tone="secondary" align="center" style={styles.emptyText}>
            {query === ""
              ? "None of these harvests is yours."
              : "Nothing matches. Try a hunter, an animal, a stand or a tag."}
          </AppText>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.md },
  emptyText: { padding: SPACE.xxl },
});
