import { unparse } from "papaparse";

import {
  formatFlags,
  REVIEW_STATUS_STYLES,
  SEX_LABELS,
  SPECIES_LABELS,
} from "@/screens/harvests/harvest-labels";
import { findMembership, findRecord } from "@shared/lib/record-lookup";
import type { LeaseRecords } from "@shared/records/collections";
import { compareHarvests } from "@shared/rules/harvest-flags";

// Without it, Excel reads the file in the system's legacy encoding instead of UTF-8.
const BYTE_ORDER_MARK = "\uFEFF";

// Papa Parse's default pattern misses a value that contains a line break.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

// Excel shows a number of 12 or more digits in scientific notation.
const PLAIN_INTEGER_PATTERN = /^[1-9]\d{0,10}$/;

/**
 * CSV has no cell types, so a spreadsheet reads 00123 as 123 and 3-14 as a date, even in quotes.
 * A leading apostrophe keeps such a tag as text, as it does a formula.
 */
function escapeTagNumber(tagNumber: string): string {
  const canBeConverted =
    /^\d/.test(tagNumber) && !PLAIN_INTEGER_PATTERN.test(tagNumber);
  return canBeConverted ? `'${tagNumber}` : tagNumber;
}

/** Returns a header and one row per harvest, oldest first. */
export function formatHarvestCsv({
  harvests,
  memberships,
  stands,
}: Pick<LeaseRecords, "harvests" | "memberships" | "stands">): string {
  const rows = [...harvests].sort(compareHarvests).map((harvest) => ({
    Date: harvest.date,
    Hunter: findMembership(memberships, harvest.userId)?.displayName,
    Species: SPECIES_LABELS[harvest.species],
    Sex: SEX_LABELS[harvest.species][harvest.sex],
    Points: harvest.points,
    "Spread (in)": harvest.spreadIn,
    "Weight (lb)": harvest.weightLb,
    Stand: findRecord(stands, harvest.standId)?.name,
    "Tag or MLD number": escapeTagNumber(harvest.tagNumber),
    Flag: formatFlags(harvest.flags),
    Review:
      harvest.reviewStatus === "none"
        ? ""
        : REVIEW_STATUS_STYLES[harvest.reviewStatus].label,
    "Review note": harvest.reviewNote,
  }));
  return BYTE_ORDER_MARK + unparse(rows, { escapeFormulae: FORMULA_PATTERN });
}

/** ("Peña Ranch #2", "2027-28") → "Pena-Ranch-2-harvests-2027-28.csv" */
export function formatCsvFileName(
  leaseName: string,
  seasonName: string,
): string {
  const words = `${leaseName} harvests ${seasonName}`
    .normalize("NFD")
    .replace(/[^\w\s-]/g, "")
    .trim()
    .split(/\s+/);
  return `${words.join("-")}.csv`;
}
