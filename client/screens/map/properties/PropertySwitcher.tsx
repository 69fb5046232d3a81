import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { PressableScale } from "@/components/PressableScale";
import { SelectSheet } from "@/components/SelectSheet";
import { BOX_SHADOWS, MIN_TOUCH_SIZE, RADII, SPACE } from "@/constants/theme";
import { useRecords } from "@/hooks/use-lease";
import { useLeasePreference } from "@/hooks/use-lease-preference";
import { usePalette } from "@/hooks/use-palette";
import {
  useSelectedProperty,
  useSortedProperties,
} from "@/hooks/use-properties";

import { formatPropertySummary } from "./property-summary";

/** Changes the result of `useSelectedProperty`. Renders nothing on a lease with one property. */
export function PropertySwitcher(): ReactElement | null {
  const palette = usePalette();
  const properties = useSortedProperties();
  const selectedProperty = useSelectedProperty();
  const stands = useRecords("stands");
  const [, setSelectedPropertyId] = useLeasePreference("selectedPropertyId");
  const [isOpen, setIsOpen] = useState(false);
  if (properties.length === 1) return null;

  async function handleSelect(propertyId: string): Promise<void> {
    setIsOpen(false);
    await setSelectedPropertyId(propertyId);
  }

  return (
    <>
      <PressableScale
        aria-label={`${selectedProperty.name}, switch property`}
        onPress={() => setIsOpen(true)}
        style={[styles.button, { backgroundColor: palette.card }]}
      >
        <Icon name="map" tone="primary" />
        <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
          {selectedProperty.name}
        </AppText>
        <Icon name="chevron-down" tone="secondary" />
      </PressableScale>
      {isOpen && (
        <SelectSheet
          title="Switch property"
          options={properties.map((property) => ({
            value: property.id,
            label: property.name,
            description: formatPropertySummary(property, stands),
          }))}
          value={selectedProperty.id}
          onSelect={handleSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADII.xl,
    boxShadow: BOX_SHADOWS.card,
  },
  name: { flex: 1 },
});
