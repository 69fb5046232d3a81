import { zodResolver } from "@hookform/resolvers/zod";
import type { Resolver } from "react-hook-form";
import type { z } from "zod";

import { compareNewestFirst } from "@/lib/check-in-order";
import { findRecord } from "@shared/lib/record-lookup";
import {
  clearInapplicableAntlerFields,
  createHarvestSchema,
  isPointCountMissing,
  MISSING_POINTS_MESSAGE,
} from "@shared/mutations/harvest";
import type { Instant } from "@shared/records/base";
import type { LeaseRecords } from "@shared/records/collections";
import type { Harvest } from "@shared/records/harvest";
import { getSeasonOffset, type Season } from "@shared/rules/seasons";
import { isSharedStandType } from "@shared/rules/stand-types";

const formSchema = createHarvestSchema
  .omit({ id: true })
  .required()
  .refine((values) => !isPointCountMissing(values), {
    path: ["points"],
    error: MISSING_POINTS_MESSAGE,
    // By default an error in another field would skip this check.
    when: () => true,
  });

export type HarvestFormValues = z.output<typeof formSchema>;

/** The harvest that saving the form would produce. */
export type HarvestDraft = HarvestFormValues &
  Pick<Harvest, "id" | "userId" | "createdAt">;

/** Clears the antler fields first, because the form hides them, and any error in them, for all but a buck. */
export const resolveHarvestForm: Resolver<HarvestFormValues> = (
  values,
  context,
  options,
) =>
  zodResolver(formSchema)(
    clearInapplicableAntlerFields(values),
    context,
    options,
  );

/**
 * Returns the stand that `userId` is in or, for an entry made back at camp, the last one that
 * they left since `dayStartAt`. A camp or a gate is never returned.
 */
export function findDefaultStandId(
  { checkIns, stands }: Pick<LeaseRecords, "checkIns" | "stands">,
  userId: string,
  dayStartAt: Instant,
): string | null {
  const stand = checkIns
    .filter((checkIn) => checkIn.userId === userId)
    .filter(({ outAt }) => outAt === null || outAt >= dayStartAt)
    .sort(compareNewestFirst)
    .flatMap(({ standId }) => findRecord(stands, standId) ?? [])
    .find(({ type }) => !isSharedStandType(type));
  return stand?.id ?? null;
}

function normalizeTagNumber(tagNumber: string): string {
  return tagNumber.replace(/[\s#-]/g, "").toUpperCase();
}

/** Returns another harvest of the same season with the same tag, ignoring case, spaces, dashes and "#". */
export function findHarvestWithSameTag(
  draft: Pick<Harvest, "id" | "date" | "tagNumber">,
  harvests: Harvest[],
  season: Season,
): Harvest | undefined {
  const tagNumber = normalizeTagNumber(draft.tagNumber);
  if (tagNumber === "") return undefined;
  const seasonOffset = getSeasonOffset(season, draft.date);
  return harvests.find(
    (harvest) =>
      harvest.id !== draft.id &&
      normalizeTagNumber(harvest.tagNumber) === tagNumber &&
      getSeasonOffset(season, harvest.date) === seasonOffset,
  );
}
