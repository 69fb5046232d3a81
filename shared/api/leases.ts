import { z } from "zod";

import { createNameSchema, idSchema } from "@shared/lib/field-schemas";
import { isValidTimeZone } from "@shared/lib/local-time";
import type { Lease } from "@shared/records/lease";
import { ROLES, type Role } from "@shared/records/membership";

export const INVALID_CODE_MESSAGE = "Code not valid.";

export const createLeaseRequestSchema = z.object({
  id: idSchema,
  name: createNameSchema("The lease name"),
  state: z
    .string("Choose a state.")
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{2}$/, "Choose a state, such as TX."),
  timeZone: z
    .string("Choose a time zone.")
    .refine(isValidTimeZone, "Choose a time zone, such as America/Chicago."),
});

/** Messaging apps copy a whole message, so `text` can be the invitation that `buildInviteMessage` wrote. */
function extractInviteCode(text: string): string {
  const code = /enter (\w{4}-\w{4})\./i.exec(text)?.[1] ?? text;
  return code.replace(/[\s.\u2010-\u2015-]/g, "").toUpperCase();
}

export const joinLeaseRequestSchema = z.object({
  code: z
    .string(INVALID_CODE_MESSAGE)
    .transform(extractInviteCode)
    .pipe(z.string().regex(/^[A-Z0-9]{8}$/, INVALID_CODE_MESSAGE)),
});

export const createInviteRequestSchema = z.object({
  role: z.enum(ROLES, "Choose manager, member or guest."),
});

export type CreateLeaseRequest = z.output<typeof createLeaseRequestSchema>;

/** An item of `GET /leases`. */
export interface LeaseListItem extends Lease {
  role: Role;
}
