import type { EnqueueResult } from "@/services/mutation-queue";
import type { MutationPayload, MutationType } from "@shared/mutations/mutation";

import { useLeaseId, useUserServices } from "./use-services";
import { useToast } from "./use-toast";

/** For forms, which show a refusal beside their submit button. */
export function useEnqueueMutation(): <Type extends MutationType>(
  type: Type,
  payload: MutationPayload<Type>,
) => Promise<EnqueueResult> {
  const leaseId = useLeaseId();
  const { enqueueMutation } = useUserServices();
  return (type, payload) => enqueueMutation(leaseId, type, payload);
}

/** For one-tap actions: shows the refusal or `successMessage` as a toast, and resolves to whether it was queued. */
export function useSubmitMutation(): <Type extends MutationType>(
  type: Type,
  payload: MutationPayload<Type>,
  successMessage?: string,
) => Promise<boolean> {
  const enqueueMutation = useEnqueueMutation();
  const showToast = useToast();

  return async (type, payload, successMessage) => {
    const result = await enqueueMutation(type, payload);
    if (result.status === "rejected")
      showToast({ message: result.reason, tone: "danger" });
    else if (successMessage) showToast({ message: successMessage });
    return result.status === "queued";
  };
}
