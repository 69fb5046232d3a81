import { z } from "zod";

import {
  coordinateSchema,
  createNameSchema,
  idSchema,
  noteSchema,
} from "@shared/lib/field-schemas";
import { formatNumber } from "@shared/lib/number-format";
import { findRecord, isDanglingReference } from "@shared/lib/record-lookup";
import type { LeaseRecords } from "@shared/records/collections";
import { STAND_TYPES, type Stand, type StandType } from "@shared/records/stand";
import {
  standAttributesSchema,
  type StandAttributeChanges,
} from "@shared/records/stand-attributes";
import { isManager } from "@shared/rules/roles";
import {
  canReserveStandType,
  isHuntingStandType,
  pickStandAttributes,
  STAND_ATTRIBUTE_NAMES,
} from "@shared/rules/stand-types";

import {
  acceptMutation,
  rejectDuplicateId,
  rejectMissingRecord,
  rejectMutation,
  rejectNonManager,
  type MutationContext,
  type MutationOutcome,
  type Rejection,
} from "./outcome";
import { cancelUpcomingReservations } from "./reservation-cancellation";

export const MAX_STAND_COUNT = 1000;

export const createStandSchema = coordinateSchema.extend({
  id: idSchema,
  propertyId: idSchema,
  name: createNameSchema("The name"),
  type: z.enum(STAND_TYPES, "Choose a type."),
  notes: noteSchema.optional(),
  reservable: z.boolean().optional(),
  attributes: standAttributesSchema.optional(),
});

export const updateStandSchema = createStandSchema
  .extend({ isArchived: z.boolean() })
  .partial()
  .extend({ id: idSchema });

function validateAttributeNames(
  type: StandType,
  attributes: StandAttributeChanges = {},
): Rejection | null {
  const validNames: string[] = STAND_ATTRIBUTE_NAMES[type];
  if (Object.keys(attributes).every((name) => validNames.includes(name)))
    return null;
  return rejectMutation(
    "invalid_payload",
    "Some of those details don't apply to this type of stand.",
  );
}

export function createStand(
  { properties, stands }: Pick<LeaseRecords, "properties" | "stands">,
  payload: z.output<typeof createStandSchema>,
  { lease, actor }: MutationContext,
): MutationOutcome {
  if (!isManager(actor)) return rejectNonManager("add a stand");
  if (!findRecord(properties, payload.propertyId))
    return rejectMissingRecord("property");
  if (findRecord(stands, payload.id)) return rejectDuplicateId();
  if (stands.length >= MAX_STAND_COUNT) {
    return rejectMutation(
      "stand_limit_reached",
      `A lease can have at most ${formatNumber(MAX_STAND_COUNT)} stands.`,
    );
  }

  const stand: Stand = {
    ...payload,
    leaseId: lease.id,
    notes: payload.notes ?? "",
    reservable:
      canReserveStandType(payload.type) &&
      (payload.reservable ?? isHuntingStandType(payload.type)),
    attributes: pickStandAttributes(payload.type, payload.attributes ?? {}),
    isArchived: false,
  };
  return (
    validateAttributeNames(payload.type, payload.attributes) ??
    acceptMutation({ stands: [stand] })
  );
}

/** Also moves, archives and restores a stand. Attributes merge by name, so two offline edits both survive. */
export function updateStand(
  {
    properties,
    stands,
    reservations,
  }: Pick<LeaseRecords, "properties" | "stands" | "reservations">,
  payload: z.output<typeof updateStandSchema>,
  context: MutationContext,
): MutationOutcome {
  if (!isManager(context.actor)) return rejectNonManager("change a stand");
  const previousStand = findRecord(stands, payload.id);
  if (!previousStand) return rejectMissingRecord("stand");
  if (isDanglingReference(properties, payload.propertyId))
    return rejectMissingRecord("property");

  const type = payload.type ?? previousStand.type;
  const stand: Stand = {
    ...previousStand,
    ...payload,
    reservable:
      canReserveStandType(type) &&
      (payload.reservable ?? previousStand.reservable),
    attributes: pickStandAttributes(type, {
      ...previousStand.attributes,
      ...payload.attributes,
    }),
  };
  const rejection = validateAttributeNames(type, payload.attributes);
  if (rejection) return rejection;
  if (stand.reservable && !stand.isArchived)
    return acceptMutation({ stands: [stand] });

  const standReservations = reservations.filter(
    (reservation) => reservation.standId === stand.id,
  );
  return acceptMutation({
    stands: [stand],
    reservations: cancelUpcomingReservations(
      standReservations,
      "stand_unavailable",
      context,
    ),
  });
}
