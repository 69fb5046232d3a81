import type { FieldValues, UseFormReturn } from "react-hook-form";

import { getErrorMessage } from "@/services/api-client";

/** Returns the submit handler of a form that needs a connection. A failure becomes the form's root error. */
export function createRequestSubmitHandler<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  sendRequest: (values: Output) => Promise<void>,
): () => Promise<void> {
  return form.handleSubmit((values) =>
    sendRequest(values).catch((error: unknown) =>
      form.setError("root", { message: getErrorMessage(error) }),
    ),
  );
}
