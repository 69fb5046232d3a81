import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Columns } from "@/components/Columns";
import { FloatingActionButton } from "@/components/FloatingActionButton";
import { ScrollContent } from "@/components/ScrollContent";
import { SPACE } from "@/constants/theme";
import {
  useCanManage,
  useIsPending,
  useLease,
  useRecords,
} from "@/hooks/use-lease";
import { useLeasePreference } from "@/hooks/use-lease-preference";
import { useNow } from "@/hooks/use-now";
import { useSortedProperties } from "@/hooks/use-properties";
import { useStackNavigation } from "@/navigation/stack";
import { LeaseScreenLayout } from "@/screens/common/LeaseScreenLayout";
import {
  canAddProperty,
  PROPERTY_LIMIT_MESSAGE,
} from "@shared/mutations/property";
import type { Property } from "@shared/records/lease";

import { BoundaryThumbnail } from "./BoundaryThumbnail";
import { formatPropertySummary } from "./property-summary";
import { PropertyNameDialog } from "./PropertyNameDialog";

function PropertyCard({ property }: { property: Property }): ReactElement {
  const navigation = useStackNavigation();
  const stands = useRecords("stands");
  const canManage = useCanManage();
  const isPending = useIsPending(property.id);
  const [, setSelectedPropertyId] = useLeasePreference("selectedPropertyId");
  const [isRenaming, setIsRenaming] = useState(false);

  async function handleOpenMap(): Promise<void> {
    await setSelectedPropertyId(property.id);
    navigation.navigate("Map");
  }

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <BoundaryThumbnail boundary={property.boundary} />
        <View style={styles.texts}>
          <AppText role="heading" variant="heading">
            {property.name}
          </AppText>
          <AppText variant="small" tone="secondary">
            {formatPropertySummary(property, stands)}
          </AppText>
          {isPending && (
            <Badge tone="warning" icon="time-outline" label="Pending" />
          )}
        </View>
      </View>
      <Columns minColumnWidth={112}>
        <Button
          variant="secondary"
          label="Open map"
          aria-label={`Open map of ${property.name}`}
          onPress={handleOpenMap}
        />
        {canManage && (
          <Button
            variant="secondary"
            label="Rename"
            aria-label={`Rename ${property.name}`}
            onPress={() => setIsRenaming(true)}
          />
        )}
      </Columns>
      {isRenaming && (
        <PropertyNameDialog
          property={property}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </Card>
  );
}

export function PropertiesScreen(): ReactElement {
  const navigation = useStackNavigation();
  const properties = useSortedProperties();
  const canManage = useCanManage();
  const isWithinPlan = canAddProperty(useLease(), useNow().toISOString());
  const [isAdding, setIsAdding] = useState(false);

  return (
    <LeaseScreenLayout title="Properties">
      <ScrollContent hasFloatingButton>
        {properties.map((property) => (
          <PropertyCard key={property.id} property={property} />
        ))}
        {canManage && !isWithinPlan && (
          <Banner
            tone="info"
            title="Hunting another place too?"
            message={PROPERTY_LIMIT_MESSAGE}
            action={{
              label: "See plans",
              onPress: () => navigation.navigate("Subscription"),
            }}
          />
        )}
      </ScrollContent>
      {canManage && isWithinPlan && (
        <FloatingActionButton
          icon="add"
          label="Add property"
          onPress={() => setIsAdding(true)}
        />
      )}
      {isAdding && <PropertyNameDialog onClose={() => setIsAdding(false)} />}
    </LeaseScreenLayout>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md },
  summary: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
  texts: { flex: 1, gap: 2 },
});
