import type { ReactElement } from "react";

import type { IconName } from "@/components/Icon";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { useCanManage } from "@/hooks/use-lease";

interface SettingRowProps {
  icon: IconName;
  title: string;
  value: string;
  onEdit: () => void;
}

/** Shows a setting's value, and opens its form unless the lease is read-only. */
export function SettingRow({
  icon,
  title,
  value,
  onEdit,
}: SettingRowProps): ReactElement {
  const canManage = useCanManage();

  return (
    <ListRow
      title={title}
      subtitle={value}
      leading={<IconTile icon={icon} tone="success" size="small" />}
      hasChevron={canManage}
      onPress={canManage ? onEdit : undefined}
    />
  );
}
