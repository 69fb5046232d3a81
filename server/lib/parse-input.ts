import type { z } from "zod";

import { ApiError } from "./api-error";

/** Applies only where the schema has no message of its own. */
function formatDefaultMessage({ path }: z.core.$ZodRawIssue): string {
  return path?.length
    ? `"${path.join(".")}" is missing or not valid.`
    : "The request must be a JSON object.";
}

/** Validates a request's body, query or path parameters. Throws a 400 that states the first issue. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input, { error: formatDefaultMessage });
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new ApiError(
    400,
    "invalid_request",
    issue?.message ?? result.error.message,
  );
}
