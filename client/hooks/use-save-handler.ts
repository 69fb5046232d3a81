import {
  useFormState,
  type FieldValues,
  type UseFormReturn,
} from "react-hook-form";

import type { EnqueueResult } from "@/services/mutation-queue";

import { useDiscardGuard } from "./use-discard-guard";
import { useSingleFlight } from "./use-single-flight";
import { useToast } from "./use-toast";

/**
 * Guards the unsaved changes of `form` and returns its submit handler, which runs `enqueue` and
 * then either shows the refusal in the form or leaves the screen with `successMessage`.
 * A null result, for a declined confirmation, keeps the form open.
 */
export function useSaveHandler<TValues extends FieldValues, TOutput>(
  { control, handleSubmit, setError }: UseFormReturn<TValues, unknown, TOutput>,
  successMessage: string,
  enqueue: (values: TOutput) => Promise<EnqueueResult | null>,
): () => Promise<void> {
  const showToast = useToast();
  const { isDirty } = useFormState({ control });
  const leaveScreen = useDiscardGuard(isDirty);

  async function saveValues(values: TOutput): Promise<void> {
    const result = await enqueue(values);
    if (!result) return;
    if (result.status === "rejected") {
      setError("root", { message: result.reason });
      return;
    }
    showToast({ message: successMessage });
    leaveScreen();
  }

  return useSingleFlight(handleSubmit(saveValues));
}
