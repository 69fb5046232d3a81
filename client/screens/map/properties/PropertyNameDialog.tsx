import type { ReactElement } from "react";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useFormState } from "react-hook-form";

import { Button } from "@/components/Button";
import { Dialog } from "@/components/Dialog";
import { TextField } from "@/components/form/TextField";
import { useGuardedClose } from "@/hooks/use-discard-guard";
import { useEnqueueMutation } from "@/hooks/use-mutation";
import { useAdapters } from "@/hooks/use-services";
import { useSingleFlight } from "@/hooks/use-single-flight";
import { createPropertySchema } from "@shared/mutations/property";
import type { Property } from "@shared/records/lease";

const formSchema = createPropertySchema.pick({ name: true });

interface PropertyNameDialogProps {
  /** The property to rename. Without it the dialog adds one. */
  property?: Property;
  onClose: () => void;
}

export function PropertyNameDialog({
  property,
  onClose,
}: PropertyNameDialogProps): ReactElement {
  const { createId } = useAdapters();
  const enqueueMutation = useEnqueueMutation();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: property?.name ?? "" },
  });
  const { isDirty, isSubmitting } = useFormState({ control });
  const handleClose = useGuardedClose(isDirty, onClose);

  const saveProperty = handleSubmit(async ({ name }) => {
    if (property && !isDirty) return onClose();
    const result = property
      ? await enqueueMutation("property.update", { id: property.id, name })
      : await enqueueMutation("property.create", { id: createId(), name });
    if (result.status === "rejected")
      setError("name", { message: result.reason });
    else onClose();
  });
  const handleSave = useSingleFlight(saveProperty);

  return (
    <Dialog
      title={property ? "Rename property" : "Add a property"}
      onClose={handleClose}
    >
      <TextField
        control={control}
        name="name"
        label="Property name"
        autoCapitalize="words"
        autoFocus
        onSubmitEditing={() => handleSave()}
      />
      <Button label="Save" isBusy={isSubmitting} onPress={handleSave} />
      <Button label="Cancel" variant="secondary" onPress={handleClose} />
    </Dialog>
  );
}
