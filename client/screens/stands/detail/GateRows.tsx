import type { ReactElement } from "react";

import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import type { StandAttributes } from "@shared/records/stand-attributes";

export function GateRows({
  isClosureRequired,
  hasCellSignal,
  isEmergencyEntrance,
}: StandAttributes): ReactElement {
  return (
    <RowGroup>
      {isClosureRequired ? (
        <ListRow
          title="Keep closed"
          subtitle="Shut it behind you, every time."
          leading={<IconTile icon="lock-closed" tone="warning" />}
        />
      ) : (
        <ListRow
          title="Leave it as you found it"
          leading={<IconTile icon={{ material: "gate-open" }} tone="neutral" />}
        />
      )}
      {isEmergencyEntrance && (
        <ListRow
          title="Emergency entrance"
          subtitle="Send an ambulance to this gate."
          leading={<IconTile icon={{ material: "ambulance" }} tone="danger" />}
        />
      )}
      {hasCellSignal ? (
        <ListRow
          title="Cell signal"
          subtitle="Check in here so camp sees it."
          leading={<IconTile icon="cellular" />}
        />
      ) : (
        <ListRow
          title="Don't count on signal"
          subtitle="Check in before you get here."
          leading={
            <IconTile icon={{ material: "signal-off" }} tone="neutral" />
          }
        />
      )}
    </RowGroup>
  );
}
