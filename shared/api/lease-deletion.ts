import { z } from "zod";

/** The iOS keyboard types curly quotes where Android's types straight ones. */
function normalizeName(name: string): string {
  return name
    .trim()
    .toLowerCase()
    .replace(/\s+/g, " ")
    .replace(/['"‘’“”]/g, "");
}

export function createDeleteLeaseRequestSchema(
  leaseName: string,
): z.ZodObject<{ name: z.ZodString }> {
  const message = `Type "${leaseName}" to delete it.`;
  return z.object({
    name: z
      .string(message)
      .refine(
        (name) => normalizeName(name) === normalizeName(leaseName),
        message,
      ),
  });
}
