import type { ReactElement } from "react";

import { IconButton } from "@/components/IconButton";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { useSharing } from "@/hooks/use-sharing";
import type { StandAttributes } from "@shared/records/stand-attributes";

export function CampRows({
  streetAddress,
  firstAidLocation,
}: StandAttributes): ReactElement | null {
  const { copyText } = useSharing();
  if (!streetAddress && !firstAidLocation) return null;

  return (
    <RowGroup>
      {firstAidLocation ? (
        <ListRow
          title={firstAidLocation}
          subtitle="First-aid kit"
          leading={<IconTile icon="medkit" tone="danger" />}
        />
      ) : null}
      {streetAddress ? (
        <ListRow
          title={streetAddress}
          subtitle="Street address"
          leading={<IconTile icon="location" tone="info" />}
          trailing={
            <IconButton
              icon="copy-outline"
              label="Copy address"
              onPress={() => copyText(streetAddress, "Address copied")}
            />
          }
        />
      ) : null}
    </RowGroup>
  );
}
