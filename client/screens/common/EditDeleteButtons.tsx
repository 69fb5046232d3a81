import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { Columns } from "@/components/Columns";

interface EditDeleteButtonsProps {
  editLabel?: string;
  onEdit: () => void;
  onDelete: () => void;
}

export function EditDeleteButtons({
  editLabel = "Edit",
  onEdit,
  onDelete,
}: EditDeleteButtonsProps): ReactElement {
  return (
    <Columns>
      <Button
        label={editLabel}
        icon="create-outline"
        variant="secondary"
        onPress={onEdit}
      />
      <Button
        label="Delete"
        icon="trash-outline"
        variant="dangerTint"
        onPress={onDelete}
      />
    </Columns>
  );
}
