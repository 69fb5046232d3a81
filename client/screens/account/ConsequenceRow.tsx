import type { ReactElement } from "react";

import type { IconName } from "@/components/Icon";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import type { Tone } from "@/constants/theme";

interface ConsequenceRowProps {
  icon: IconName;
  tone: Tone;
  title: string;
  description: string;
}

/** One effect of a deletion, in a `RowGroup`. */
export function ConsequenceRow({
  icon,
  tone,
  title,
  description,
}: ConsequenceRowProps): ReactElement {
  return (
    <ListRow
      title={title}
      subtitle={description}
      leading={<IconTile icon={icon} tone={tone} size="small" />}
    />
  );
}
