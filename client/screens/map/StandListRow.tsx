import { memo, type ReactElement } from "react";

import { Badge } from "@/components/Badge";
import { ListRow } from "@/components/ListRow";
import { StandTile } from "@/components/StandTile";
import { formatStandSummary } from "@/screens/stands/stand-summary";
import type { Stand } from "@shared/records/stand";

import type { PinState } from "./pins/pin-status";

interface StandListRowProps {
  stand: Stand;
  state: PinState;
  /** The first names of the hunters in the stand. */
  occupantText: string;
  onPress: (stand: Stand) => void;
}

function StateBadge({
  stand,
  state,
  occupantText,
}: Omit<StandListRowProps, "onPress">): ReactElement | null {
  switch (state) {
    case "overdue":
      return (
        <Badge
          tone="danger"
          icon="alert-circle"
          label={`Overdue · ${occupantText}`}
        />
      );
    case "occupied":
      return <Badge tone="blaze" icon="person" label={occupantText} />;
    case "reserved":
      return <Badge tone="info" icon="calendar" label="Reserved" />;
    case "free":
      return stand.isArchived ? (
        <Badge icon="archive" label="Archived" />
      ) : null;
  }
}

export const StandListRow = memo(function StandListRow({
  onPress,
  ...status
}: StandListRowProps): ReactElement {
  const { stand } = status;
  return (
    <ListRow
      title={stand.name}
      subtitle={formatStandSummary(stand)}
      leading={<StandTile type={stand.type} />}
      trailing={<StateBadge {...status} />}
      onPress={() => onPress(stand)}
    />
  );
});
