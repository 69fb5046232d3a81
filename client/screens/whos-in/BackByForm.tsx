import type { ReactElement } from "react";
import { zodResolver } from "@hookform/resolvers/zod";
import { useController, useForm, useFormState } from "react-hook-form";

import { FormContent } from "@/components/form/FormContent";
import { TextField } from "@/components/form/TextField";
import { useConfirm } from "@/hooks/use-confirm";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { useLease } from "@/hooks/use-lease";
import { useEnqueueMutation } from "@/hooks/use-mutation";
import { useAdapters } from "@/hooks/use-services";
import { pickChangedFields } from "@/lib/changed-fields";
import { formatClockTime } from "@/lib/time-format";
import { updateCheckInSchema } from "@shared/mutations/check-in";
import type { Instant } from "@shared/records/base";
import type { CheckIn } from "@shared/records/check-in";
import type { Stand } from "@shared/records/stand";

import { isOvernightReturn } from "./back-by-choices";
import { BackByPicker } from "./BackByPicker";
import { PendingCheckInBanner } from "./PendingCheckInBanner";

const backByFormSchema = updateCheckInSchema.omit({ id: true });

interface BackByFormProps {
  checkIn: CheckIn;
  stand: Stand;
}

export function BackByForm({ checkIn, stand }: BackByFormProps): ReactElement {
  const { timeZone } = useLease();
  const { clock } = useAdapters();
  const enqueueMutation = useEnqueueMutation();
  const confirm = useConfirm();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(backByFormSchema),
    defaultValues: { expectedOutAt: checkIn.expectedOutAt, note: checkIn.note },
  });
  const { isDirty } = useFormState({ control });
  const {
    field: { value: expectedOutAt, onChange: setExpectedOutAt },
  } = useController({ control, name: "expectedOutAt" });
  const leaveScreen = useDiscardGuard(isDirty);

  async function confirmReturnTime(instant: Instant): Promise<boolean> {
    if (!isOvernightReturn(instant, clock.getNow(), timeZone)) return true;
    return confirm({
      title: `Out until ${formatClockTime(instant, timeZone)} tomorrow?`,
      message:
        "You won't show as overdue tonight, so nobody will come looking.",
      confirmLabel: "Yes, tomorrow",
      cancelLabel: "Change time",
    });
  }

  const handleSave = handleSubmit(async (values) => {
    const changes = pickChangedFields(values, checkIn);
    if (Object.keys(changes).length === 0) return leaveScreen();
    if (
      changes.expectedOutAt &&
      !(await confirmReturnTime(changes.expectedOutAt))
    )
      return;

    const result = await enqueueMutation("checkIn.update", {
      id: checkIn.id,
      ...changes,
    });
    if (result.status === "rejected")
      setError("root", { message: result.reason });
    else leaveScreen();
  });

  return (
    <FormContent control={control} submitLabel="Save" onSubmit={handleSave}>
      <PendingCheckInBanner />
      {stand.type !== "camp" && (
        <BackByPicker
          checkIn={checkIn}
          stand={stand}
          value={expectedOutAt ?? null}
          onChange={setExpectedOutAt}
        />
      )}
      <TextField
        control={control}
        name="note"
        label="Note"
        hint="Optional. Who's with you, or where you're headed."
        placeholder="With Eli, north of the creek"
        multiline
      />
    </FormContent>
  );
}
