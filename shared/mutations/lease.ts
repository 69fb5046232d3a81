import { z } from "zod";

import { createLeaseRequestSchema } from "@shared/api/leases";
import {
  createIntegerSchema,
  createNameSchema,
  localDateSchema,
} from "@shared/lib/field-schemas";
import { isManager } from "@shared/rules/roles";
import { shiftSeason } from "@shared/rules/seasons";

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

export const seasonNameSchema = createNameSchema("The season");

/** Naming `currentSeason` keeps two managers' requests from advancing two seasons. */
export const startNextSeasonSchema = z.object({
  currentSeason: seasonNameSchema,
});

export function updateLease(
  payload: z.output<typeof updateLeaseSchema>,
  context: MutationContext,
): MutationOutcome {
  if (!isManager(context.actor))
    return rejectNonManager("change the lease's settings");
  const lease = { ...context.lease, ...payload };
  if (lease.seasonEnd <= lease.seasonStart)
    return rejectMutation(
      "invalid_payload",
      "The season must end after it starts.",
    );
  return acceptMutation({ leases: [lease] });
}

export function startNextSeason(
  payload: z.output<typeof startNextSeasonSchema>,
  { lease, actor }: MutationContext,
): MutationOutcome {
  if (!isManager(actor)) return rejectNonManager("start the next season");
  if (payload.currentSeason !== lease.season) return acceptMutation();
  return acceptMutation({
    leases: [{ ...lease, ...shiftSeason(lease, 1), seasonDuesCents: null }],
  });
}
