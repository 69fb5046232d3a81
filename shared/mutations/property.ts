import { z } from "zod";

import { createNameSchema, idSchema } from "@shared/lib/field-schemas";
import { findRecord } from "@shared/lib/record-lookup";
import type { Instant } from "@shared/records/base";
import type { LeaseRecords } from "@shared/records/collections";
import type { Lease } from "@shared/records/lease";
import { boundarySchema } from "@shared/rules/boundary";
import { getEffectivePlan } from "@shared/rules/plans";
import { isManager } from "@shared/rules/roles";

import {
  acceptMutation,
  rejectDuplicateId,
  rejectMissingRecord,
  rejectMutation,
  rejectNonManager,
  type MutationContext,
  type MutationOutcome,
} from "./outcome";

export const PROPERTY_LIMIT_MESSAGE =
  "This plan covers one property. The Ranch plan covers more.";

export const createPropertySchema = z.object({
  id: idSchema,
  name: createNameSchema("The property name"),
});

export const updatePropertySchema = createPropertySchema
  .extend({ boundary: boundarySchema })
  .partial()
  .extend({ id: idSchema });

export function canAddProperty(lease: Lease, at: Instant): boolean {
  return getEffectivePlan(lease, at) === "ranch";
}

export function createProperty(
  { properties }: Pick<LeaseRecords, "properties">,
  payload: z.output<typeof createPropertySchema>,
  { lease, actor, effectiveAt }: MutationContext,
): MutationOutcome {
  if (!isManager(actor)) return rejectNonManager("add a property");
  if (findRecord(properties, payload.id)) return rejectDuplicateId();
  if (!canAddProperty(lease, effectiveAt))
    return rejectMutation("property_limit_reached", PROPERTY_LIMIT_MESSAGE);
  return acceptMutation({
    properties: [{ ...payload, leaseId: lease.id, boundary: [] }],
  });
}

export function updateProperty(
  { properties }: Pick<LeaseRecords, "properties">,
  payload: z.output<typeof updatePropertySchema>,
  { actor }: MutationContext,
): MutationOutcome {
  if (!isManager(actor))
    return rejectNonManager("change a property or its boundary");
  const property = findRecord(properties, payload.id);
  if (!property) return rejectMissingRecord("property");
  return acceptMutation({ properties: [{ ...property, ...payload }] });
}
