import { z } from "zod";

function createIntegerVariableSchema(
  name: string,
  max: number,
): z.ZodType<number> {
  const message = `${name} must be an integer from 0 to ${max}`;
  return z
    .string(message)
    .regex(/^\d+$/, message)
    .transform(Number)
    .pipe(z.number().max(max, message));
}

const MEDIA_DIRECTORY_MESSAGE =
  "MEDIA_DIRECTORY must be the path of the directory for photos";

const environmentSchema = z
  .object({
    DATABASE_URL: z.url({
      protocol: /^postgres(ql)?$/,
      error:
        "DATABASE_URL must be a URL such as postgres://user:password@host:5432/database",
    }),
    PORT: createIntegerVariableSchema("PORT", 65_535),
    MEDIA_DIRECTORY: z
      .string(MEDIA_DIRECTORY_MESSAGE)
      .min(1, MEDIA_DIRECTORY_MESSAGE),
    TRUST_PROXY_HOP_COUNT: createIntegerVariableSchema(
      "TRUST_PROXY_HOP_COUNT",
      10,
    ).default(0),
    SMTP_URL: z
      .url({
        protocol: /^smtps?$/,
        error: "SMTP_URL must be a URL such as smtps://user:password@host:465",
      })
      .optional(),
    MAIL_FROM: z
      .email("MAIL_FROM must be the sender's e-mail address")
      .optional(),
  })
  .refine(
    ({ SMTP_URL, MAIL_FROM }) => !SMTP_URL || MAIL_FROM,
    "MAIL_FROM must be set when SMTP_URL is",
  );

export type Variables = Record<string, string | undefined>;

/** Throws an error with one line for each missing or invalid variable. */
export function parseVariables<Schema extends z.ZodType>(
  schema: Schema,
  variables: Variables,
): z.output<Schema> {
  const result = schema.safeParse(variables);
  if (result.success) return result.data;
  throw new Error(result.error.issues.map((issue) => issue.message).join("\n"));
}

export function parseEnvironment(
  variables: Variables,
): z.output<typeof environmentSchema> {
  return parseVariables(environmentSchema, variables);
}
