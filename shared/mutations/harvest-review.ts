import { z } from "zod";

import {
  createIntegerSchema,
  idSchema,
  noteSchema,
} from "@shared/lib/field-schemas";
import { findUndeletedRecord } from "@shared/lib/record-lookup";
import type { LeaseRecords } from "@shared/records/collections";
import { isManager } from "@shared/rules/roles";

import {
  acceptMutation,
  rejectMissingRecord,
  rejectMutation,
  rejectNonManager,
  type MutationContext,
  type MutationOutcome,
} from "./outcome";

export const updateHarvestRuleSchema = z.object({
  minPoints: createIntegerSchema("The minimum", 0, 40, "points").nullable(),
  doeQuotaPerMember: createIntegerSchema("The doe quota", 0, 100).nullable(),
});

export const reviewHarvestSchema = z.object({
  id: idSchema,
  reviewStatus: z.enum(["approved", "upheld"]),
  reviewNote: noteSchema.optional(),
});

export function updateHarvestRule(
  payload: z.output<typeof updateHarvestRuleSchema>,
  { lease, actor }: MutationContext,
): MutationOutcome {
  if (!isManager(actor)) return rejectNonManager("change the harvest rules");
  return acceptMutation({
    harvestRules: [{ ...payload, id: lease.id, leaseId: lease.id }],
  });
}

export function reviewHarvest(
  { harvests }: Pick<LeaseRecords, "harvests">,
  payload: z.output<typeof reviewHarvestSchema>,
  { actor }: MutationContext,
): MutationOutcome {
  if (!isManager(actor)) return rejectNonManager("review a harvest");
  const harvest = findUndeletedRecord(harvests, payload.id);
  if (!harvest) return rejectMissingRecord("harvest");
  if (harvest.flags.length === 0)
    return rejectMutation(
      "harvest_not_flagged",
      "That harvest is no longer flagged.",
    );
  return acceptMutation({ harvests: [{ ...harvest, ...payload }] });
}
