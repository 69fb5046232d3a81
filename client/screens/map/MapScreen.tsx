import { useEffect, useEffectEvent, type ReactElement } from "react";

import { useRecord } from "@/hooks/use-lease";
import { useLeasePreference } from "@/hooks/use-lease-preference";
import { useSelectedProperty } from "@/hooks/use-properties";
import type { ScreenProps } from "@/navigation/stack";
import { LeaseScreenLayout } from "@/screens/common/LeaseScreenLayout";

import { PropertyMap } from "./PropertyMap";

export function MapScreen({
  route: { params },
}: ScreenProps<"Map">): ReactElement {
  const property = useSelectedProperty();
  const requestedStand = useRecord("stands", params?.standId);
  const [, setSelectedPropertyId] = useLeasePreference("selectedPropertyId");

  const selectRequestedProperty = useEffectEvent(() => {
    if (requestedStand && requestedStand.propertyId !== property.id)
      void setSelectedPropertyId(requestedStand.propertyId);
  });
  useEffect(() => selectRequestedProperty(), [params]);

  return (
    <LeaseScreenLayout title="Map">
      <PropertyMap
        key={property.id}
        property={property}
        focusRequest={params}
      />
    </LeaseScreenLayout>
  );
}
