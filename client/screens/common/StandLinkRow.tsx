import type { ReactElement } from "react";

import { ListRow } from "@/components/ListRow";
import { StandTile } from "@/components/StandTile";
import { STAND_TYPE_STYLES } from "@/constants/stand-types";
import { useStackNavigation } from "@/navigation/stack";
import type { Stand } from "@shared/records/stand";

/** A row in a `RowGroup` that opens `stand`. */
export function StandLinkRow({ stand }: { stand: Stand }): ReactElement {
  const navigation = useStackNavigation();

  return (
    <ListRow
      title={stand.name}
      subtitle={STAND_TYPE_STYLES[stand.type].label}
      leading={<StandTile type={stand.type} size="small" />}
      hasChevron
      onPress={() => navigation.navigate("StandDetail", { standId: stand.id })}
    />
  );
}
