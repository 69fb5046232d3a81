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

import { escapeCellText } from "./cell-text";

// Without it, Excel reads the file in the system's legacy encoding instead of UTF-8.
const BYTE_ORDER_MARK = "\uFEFF";

// LibreOffice also splits an unquoted field at these, which could start a cell with a formula.
const OTHER_DELIMITER_PATTERN = /[;\t]/;

/** Returns a header and one row per harvest, oldest first. */
export function formatHarvestCsv({
  harvests,
  memberships,
  stands,
}: Pick<LeaseRecords, "harvests" | "memberships" | "stands">): string {
  const rows = [...harvests].sort(compareHarvests).map((harvest) => ({
    Date: harvest.date,
    Hunter: escapeCellText(
      findMembership(memberships, harvest.userId)?.displayName,
    ),
    Species: SPECIES_LABELS[harvest.species],
    Sex: SEX_LABELS[harvest.species][harvest.sex],
    Points: harvest.points,
    "Spread (in)": harvest.spreadIn,
    "Weight (lb)": harvest.weightLb,
    Stand: escapeCellText(findRecord(stands, harvest.standId)?.name),
    "Tag or MLD number": escapeCellText(harvest.tagNumber),
    Flag: formatFlags(harvest.flags),
    Review:
      harvest.reviewStatus === "none"
        ? ""
        : REVIEW_STATUS_STYLES[harvest.reviewStatus].label,
    "Review note": escapeCellText(harvest.reviewNote),
  }));
  return (
    BYTE_ORDER_MARK +
    unparse(rows, {
      quotes: (value) => OTHER_DELIMITER_PATTERN.test(String(value)),
    })
  );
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
