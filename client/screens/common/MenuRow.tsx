import type { ReactElement } from "react";

import { Badge } from "@/components/Badge";
import type { IconName } from "@/components/Icon";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import type { Tone } from "@/constants/theme";

interface MenuRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  summary?: string;
  /** Something that needs the user's attention, such as "2 to review". */
  alert?: string;
  onPress: () => void;
}

/** A row in a `RowGroup` that opens another screen. */
export function MenuRow({
  icon,
  tone = "success",
  title,
  summary,
  alert,
  onPress,
}: MenuRowProps): ReactElement {
  return (
    <ListRow
      title={title}
      subtitle={summary}
      leading={<IconTile icon={icon} tone={tone} size="small" />}
      trailing={alert ? <Badge label={alert} tone="warning" /> : undefined}
      hasChevron
      onPress={onPress}
    />
  );
}
