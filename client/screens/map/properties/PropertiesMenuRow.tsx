import type { ReactElement } from "react";

import { useSortedProperties } from "@/hooks/use-properties";
import { useStackNavigation } from "@/navigation/stack";
import { MenuRow } from "@/screens/common/MenuRow";

/** For managers. */
export function PropertiesMenuRow(): ReactElement {
  const navigation = useStackNavigation();
  const properties = useSortedProperties();
  return (
    <MenuRow
      icon="map"
      title="Properties"
      summary={
        properties.length > 1
          ? `${properties.length} properties`
          : properties[0]?.name
      }
      onPress={() => navigation.navigate("Properties")}
    />
  );
}
