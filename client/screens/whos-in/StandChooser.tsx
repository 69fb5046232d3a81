import { useDeferredValue, useState, type ReactElement } from "react";
import {
  SectionList,
  StyleSheet,
  View,
  type CellRendererProps,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { StatusLabel } from "@/components/Badge";
import { BottomSheet } from "@/components/BottomSheet";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { GroupLabel } from "@/components/GroupLabel";
import { SearchInput } from "@/components/SearchInput";
import { SpacedCell } from "@/components/SpacedCell";
import { LIST_WINDOW_SIZE } from "@/constants/lists";
import { SLOT_LABELS } from "@/constants/slots";
import { STAND_TYPE_STYLES } from "@/constants/stand-types";
import { SPACE } from "@/constants/theme";
import { useCurrentSlot } from "@/hooks/use-current-slot";
import { useOwnMembership, useRecords } from "@/hooks/use-lease";
import { useLocation } from "@/hooks/use-location";
import { useOwnCheckIn } from "@/hooks/use-own-check-in";
import { useStaleSinceLabel } from "@/hooks/use-time-labels";
import { formatDistanceAndDirection } from "@/lib/geo";
import { findRecord } from "@shared/lib/record-lookup";
import type { Stand } from "@shared/records/stand";

import { listRemainingReservations } from "./remaining-reservations";
import { getStandStatus, listStandClaims } from "./stand-availability";
import {
  buildStandSections,
  listRecentStandIds,
  sortActiveStands,
} from "./stand-sections";
import { StandChooserRow } from "./StandChooserRow";
import { useSortOrigin } from "./use-sort-origin";

const CURRENT_STAND_STATUS: StatusLabel = {
  label: "You're here",
  tone: "info",
};

function CompactCell(props: CellRendererProps<unknown>): ReactElement {
  return <SpacedCell {...props} spacing={SPACE.sm} />;
}

interface StandChooserProps {
  /** Never receives the stand that the user is already checked in at. */
  onSelect: (stand: Stand) => void;
  onClose: () => void;
}

export function StandChooser({
  onSelect,
  onClose,
}: StandChooserProps): ReactElement {
  const { userId } = useOwnMembership();
  const stands = useRecords("stands");
  const reservations = useRecords("reservations");
  const memberships = useRecords("memberships");
  const properties = useRecords("properties");
  // Deferred, so that the user's check-in closes the sheet without rendering its list once more.
  const checkIns = useDeferredValue(useRecords("checkIns"));
  const currentStandId = useDeferredValue(useOwnCheckIn()?.stand.id);
  const currentSlot = useCurrentSlot();
  const staleSinceLabel = useStaleSinceLabel();
  const location = useLocation();
  const { origin, canSortByDistance, sortByDistance } = useSortOrigin(location);
  const safeAreaInsets = useSafeAreaInsets();
  const [query, setQuery] = useState("");
  // Computed once, because a SectionList throws if a deferred change to its sections is interrupted.
  const [recentStandIds] = useState(() => listRecentStandIds(checkIns, userId));

  const claims = listStandClaims(
    { checkIns, reservations, memberships },
    userId,
    currentSlot,
  );
  const ownReservations = listRemainingReservations(
    reservations,
    userId,
    currentSlot,
  );
  const sections = buildStandSections(sortActiveStands(stands, origin), {
    reservedStandIds: ownReservations.map(({ standId }) => standId),
    recentStandIds,
    query,
  });

  function renderStand({ item: stand }: { item: Stand }): ReactElement {
    const reservation = ownReservations.find(
      ({ standId }) => standId === stand.id,
    );
    const isCurrentStand = stand.id === currentStandId;
    const details = [
      reservation
        ? SLOT_LABELS[reservation.slot]
        : STAND_TYPE_STYLES[stand.type].label,
      properties.length > 1 && findRecord(properties, stand.propertyId)?.name,
      location.fix && formatDistanceAndDirection(location.fix, stand),
    ];
    return (
      <StandChooserRow
        {...(isCurrentStand
          ? CURRENT_STAND_STATUS
          : getStandStatus(stand, claims))}
        stand={stand}
        subtitle={details.filter(Boolean).join(" · ")}
        isReservedByUser={reservation !== undefined}
        onSelect={isCurrentStand ? onClose : onSelect}
      />
    );
  }

  return (
    <BottomSheet
      title="Where will you be?"
      subtitle={
        staleSinceLabel
          ? `No signal. Who's where is as of ${staleSinceLabel}.`
          : "Pick your stand while you have signal."
      }
      layout="list"
      onClose={onClose}
      header={
        <View style={styles.toolbar}>
          <View style={styles.search}>
            <SearchInput
              label="Search stands"
              value={query}
              onChangeText={setQuery}
            />
          </View>
          {canSortByDistance && (
            <Button
              label="Nearest"
              aria-label="Nearest first"
              icon="navigate"
              variant="secondary"
              onPress={sortByDistance}
            />
          )}
        </View>
      }
    >
      <SectionList
        sections={sections}
        renderItem={renderStand}
        renderSectionHeader={({ section }) => (
          <GroupLabel title={section.title} />
        )}
        CellRendererComponent={CompactCell}
        stickySectionHeadersEnabled={false}
        windowSize={LIST_WINDOW_SIZE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.list,
          { paddingBottom: safeAreaInsets.bottom + SPACE.lg },
        ]}
        ListEmptyComponent={
          <EmptyState
            illustration="map"
            title="No stand by that name"
            message="Try part of a name, or a type such as tower."
            action={{ label: "Show all stands", onPress: () => setQuery("") }}
          />
        }
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: "row", gap: SPACE.sm, paddingBottom: SPACE.sm },
  search: { flex: 1 },
  list: { paddingHorizontal: SPACE.lg },
});
