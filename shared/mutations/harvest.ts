import { z } from "zod";

import {
  createDecimalSchema,
  createIntegerSchema,
  createTextSchema,
  idSchema,
  localDateSchema,
  type RecordReference,
} from "@shared/lib/field-schemas";
import { getLocalDate } from "@shared/lib/local-time";
import {
  findRecord,
  findUndeletedRecord,
  isDanglingReference,
} from "@shared/lib/record-lookup";
import type { LeaseRecords } from "@shared/records/collections";
import { SEXES, SPECIES, type Harvest } from "@shared/records/harvest";
import type { Lease } from "@shared/records/lease";
import type { Membership } from "@shared/records/membership";
import {
  computeHarvestFlags,
  isBuck,
  isDoe,
  isWhitetailBuck,
  type Animal,
} from "@shared/rules/harvest-flags";
import { isManager } from "@shared/rules/roles";
import { getSeasonOffset } from "@shared/rules/seasons";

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

type HarvestRecords = Pick<
  LeaseRecords,
  "harvests" | "harvestRules" | "stands"
>;

export const createHarvestSchema = z.object({
  id: idSchema,
  species: z.enum(SPECIES, "Choose a species."),
  sex: z.enum(SEXES, "Choose the sex."),
  date: localDateSchema,
  points: createIntegerSchema("Points", 0, 40).nullish(),
  spreadIn: createDecimalSchema("Spread", 0, 40, "in").nullish(),
  weightLb: createDecimalSchema("Weight", 1, 500, "lb").nullish(),
  standId: idSchema.nullish(),
  tagNumber: createTextSchema("The tag number", 80).optional(),
  mediaId: idSchema.nullish(),
});

export const updateHarvestSchema = createHarvestSchema
  .partial()
  .extend({ id: idSchema });

export const MISSING_POINTS_MESSAGE =
  "Points are required for a whitetail buck.";

export function isPointCountMissing(
  harvest: Animal & { points?: number | null },
): boolean {
  return isWhitetailBuck(harvest) && (harvest.points ?? null) === null;
}

export function validateHarvestEditor(
  harvest: Harvest,
  actor: Membership,
): Rejection | null {
  if (isManager(actor)) return null;
  if (harvest.userId !== actor.userId)
    return rejectNonManager("change someone else's harvest");
  return harvest.flags.length > 0
    ? rejectNonManager("change a flagged harvest")
    : null;
}

function validateHarvest(
  harvest: Harvest,
  { lease, receivedAt }: MutationContext,
): Rejection | null {
  if (harvest.date > getLocalDate(receivedAt, lease.timeZone))
    return rejectMutation("future_date", "The date can't be in the future.");
  if (isPointCountMissing(harvest))
    return rejectMutation("invalid_payload", MISSING_POINTS_MESSAGE);
  return null;
}

export function clearInapplicableAntlerFields<Fields extends Animal>(
  harvest: Fields,
): Fields {
  return isBuck(harvest)
    ? harvest
    : { ...harvest, points: null, spreadIn: null };
}

/**
 * Returns `savedHarvest` with its flags, and those of the hunter's does whose flags it changes.
 * Only the seasons that it left or entered are recomputed, so a new quota never flags an old season.
 */
function recomputeFlags(
  { harvests, harvestRules }: HarvestRecords,
  savedHarvest: Harvest,
  lease: Lease,
): Harvest[] {
  const previousDate =
    findRecord(harvests, savedHarvest.id)?.date ?? savedHarvest.date;
  const seasonOffsets = [
    getSeasonOffset(lease, previousDate),
    getSeasonOffset(lease, savedHarvest.date),
  ];
  const otherDoes = harvests.filter(
    (harvest) =>
      harvest.id !== savedHarvest.id &&
      harvest.userId === savedHarvest.userId &&
      !harvest.isDeleted &&
      isDoe(harvest) &&
      seasonOffsets.includes(getSeasonOffset(lease, harvest.date)),
  );

  function applyFlags(harvest: Harvest): Harvest {
    const flags = computeHarvestFlags(
      harvest,
      [...otherDoes, savedHarvest],
      harvestRules[0],
      lease,
    );
    if (flags.join() === harvest.flags.join()) return harvest;
    return {
      ...harvest,
      flags,
      reviewStatus: flags.length > 0 ? "flagged" : "none",
      reviewNote: "",
    };
  }

  const changedDoes = otherDoes
    .map(applyFlags)
    .filter((doe) => !otherDoes.includes(doe));
  return [applyFlags(savedHarvest), ...changedDoes];
}

export function createHarvest(
  records: HarvestRecords,
  payload: z.output<typeof createHarvestSchema>,
  context: MutationContext,
): MutationOutcome {
  if (findRecord(records.harvests, payload.id)) return rejectDuplicateId();
  if (isDanglingReference(records.stands, payload.standId))
    return rejectMissingRecord("stand");
  const harvest = clearInapplicableAntlerFields<Harvest>({
    points: null,
    spreadIn: null,
    weightLb: null,
    standId: null,
    tagNumber: "",
    mediaId: null,
    ...payload,
    leaseId: context.lease.id,
    userId: context.actor.userId,
    photoUrl: null,
    flags: [],
    reviewStatus: "none",
    reviewNote: "",
    createdAt: context.createdAt,
    isDeleted: false,
  });
  return (
    validateHarvest(harvest, context) ??
    acceptMutation({
      harvests: recomputeFlags(records, harvest, context.lease),
    })
  );
}

export function updateHarvest(
  records: HarvestRecords,
  payload: z.output<typeof updateHarvestSchema>,
  context: MutationContext,
): MutationOutcome {
  const previousHarvest = findUndeletedRecord(records.harvests, payload.id);
  if (!previousHarvest) return rejectMissingRecord("harvest");
  if (isDanglingReference(records.stands, payload.standId))
    return rejectMissingRecord("stand");

  const isPhotoChanged =
    payload.mediaId !== undefined &&
    payload.mediaId !== previousHarvest.mediaId;
  const harvest = clearInapplicableAntlerFields({
    ...previousHarvest,
    ...payload,
    photoUrl: isPhotoChanged ? null : previousHarvest.photoUrl,
  });
  const rejection =
    validateHarvestEditor(previousHarvest, context.actor) ??
    validateHarvest(harvest, context);
  return (
    rejection ??
    acceptMutation({
      harvests: recomputeFlags(records, harvest, context.lease),
    })
  );
}

export function deleteHarvest(
  records: HarvestRecords,
  { id }: RecordReference,
  { lease, actor }: MutationContext,
): MutationOutcome {
  const harvest = findRecord(records.harvests, id);
  if (!harvest) return rejectMissingRecord("harvest");
  return (
    validateHarvestEditor(harvest, actor) ??
    acceptMutation({
      harvests: recomputeFlags(records, { ...harvest, isDeleted: true }, lease),
    })
  );
}
