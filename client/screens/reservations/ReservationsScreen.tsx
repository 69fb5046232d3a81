import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Columns } from "@/components/Columns";
import { EmptyState } from "@/components/EmptyState";
import { SearchInput } from "@/components/SearchInput";
import { SPACE } from "@/constants/theme";
import { useCanManage, useRecord, useRecords } from "@/hooks/use-lease";
import { useLeasePreference } from "@/hooks/use-lease-preference";
import { useSelectedProperty } from "@/hooks/use-properties";
import { searchStands } from "@/lib/stand-search";
import { useStackNavigation, type ScreenProps } from "@/navigation/stack";
import { LeaseScreenLayout } from "@/screens/common/LeaseScreenLayout";
import { PropertySwitcher } from "@/screens/map/properties/PropertySwitcher";

import { listGridStands } from "./grid/grid-stands";
import { ReservationGrid } from "./grid/ReservationGrid";

const MAX_STAND_COUNT_WITHOUT_SEARCH = 10;

function NoStandsState(): ReactElement {
  const navigation = useStackNavigation();
  const canManage = useCanManage();
  const mapAction = {
    label: "Open the map",
    onPress: () => navigation.navigate("Tabs", { screen: "MapTab" }),
  };
  return (
    <EmptyState
      illustration="calendar"
      title="No stands to reserve"
      message={
        canManage
          ? "Add a stand or a blind on the map, and members can book it here."
          : "They'll show here once a manager adds them."
      }
      action={canManage ? mapAction : undefined}
    />
  );
}

export function ReservationsScreen({
  route,
}: ScreenProps<"Reservations">): ReactElement {
  const property = useSelectedProperty();
  const hasSeveralProperties = useRecords("properties").length > 1;
  const [, setSelectedPropertyId] = useLeasePreference("selectedPropertyId");
  const [query, setQuery] = useState("");
  const targetStandId = route.params?.standId;
  const targetPropertyId = useRecord("stands", targetStandId)?.propertyId;
  const leaseStands = useRecords("stands");
  const stands = listGridStands(leaseStands, property.id, targetStandId);
  const hasSearch = stands.length > MAX_STAND_COUNT_WITHOUT_SEARCH;

  const selectProperty = useEffectEvent(setSelectedPropertyId);
  useEffect(() => {
    if (targetPropertyId) void selectProperty(targetPropertyId);
  }, [targetPropertyId]);

  return (
    <LeaseScreenLayout title="Reservations">
      {(hasSeveralProperties || hasSearch) && (
        <View style={styles.filters}>
          <Columns>
            {hasSeveralProperties && <PropertySwitcher />}
            {hasSearch && (
              <SearchInput
                label="Find a stand"
                value={query}
                onChangeText={setQuery}
              />
            )}
          </Columns>
        </View>
      )}
      {stands.length > 0 ? (
        <ReservationGrid
          key={property.id}
          stands={hasSearch ? searchStands(stands, query) : stands}
          targetStandId={targetStandId}
        />
      ) : (
        <NoStandsState />
      )}
    </LeaseScreenLayout>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.md },
});
