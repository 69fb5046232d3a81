import { z } from "zod";

import { createLeaseRequestSchema } from "@shared/api/leases";
import {
  createIntegerSchema,
  localDateSchema,
} from "@shared/lib/field-schemas";
import { isManager } from "@shared/rules/roles";

import {
  acceptMutation,
  rejectMutation,
  rejectNonManager,
  type MutationContext,
  type MutationOutcome,
} from "./outcome";

export const leaseSettingsSchema = createLeaseRequestSchema
  .omit({ id: true })
  .extend({
    bookingWindowDays: createIntegerSchema(
      "The booking window",
      0,
      365,
      "days",
    ),
    weeklyHuntLimit: createIntegerSchema(
      "The weekly limit",
      1,
      14,
      "hunts",
    ).nullable(),
    canGuestsReserve: z.boolean(),
    checkoutReminderMinutesAfterSunset: createIntegerSchema(
      "Dark time",
      0,
      240,
      "minutes after sunset",
    ),
    seasonStart: localDateSchema,
    seasonEnd: localDateSchema,
  });

export const updateLeaseSchema = leaseSettingsSchema.partial();

export const SEASON_DATES_MESSAGE = "The season must end after it starts.";

export function hasValidSeasonDates({
  seasonStart,
  seasonEnd,
}: z.output<typeof leaseSettingsSchema>): boolean {
  return seasonEnd > seasonStart;
}

export function updateLease(
  payload: z.output<typeof updateLeaseSchema>,
  context: MutationContext,
): MutationOutcome {
  if (!isManager(context.actor))
    return rejectNonManager("change the lease's settings");
  const lease = { ...context.lease, ...payload };
  if (!hasValidSeasonDates(lease))
    return rejectMutation("invalid_payload", SEASON_DATES_MESSAGE);
  return acceptMutation({ leases: [lease] });
}
