import { compareNames } from "@/lib/name-order";
import type { LeaseDocument } from "@shared/records/document";

const MAX_GATE_CODE_LENGTH = 24;
const PHONE_NUMBER_PATTERN =
  /(?:\+?\b1[ .-])?(?:\(\d{3}\) ?|\b\d{3}[ .-]?)\d{3}[ .-]?\d{4}\b/g;
const EDGE_PUNCTUATION_PATTERN = /^[\s:,.•–—-]+|[\s:,.•–—-]+$/g;

interface GateText {
  /** Null when the first line is too long to be a code. */
  code: string | null;
  notes: string;
}

/** Splits a gate document's `body` into the code on its first line and the notes below it. */
export function parseGateText(body: string): GateText {
  const [firstLine = "", ...otherLines] = body.split("\n");
  const code = firstLine.trim();
  if (code === "" || code.length > MAX_GATE_CODE_LENGTH)
    return { code: null, notes: body };
  return { code, notes: otherLines.join("\n").trim() };
}

interface PhoneEntry {
  phoneNumber: string;
  /** The text before the first number on the same line. */
  label: string;
}

/** Returns each distinct North American phone number in `body`. */
export function listPhoneEntries(body: string): PhoneEntry[] {
  const entries = new Map<string, PhoneEntry>();
  for (const line of body.split("\n")) {
    const [prefix = ""] = line.split(PHONE_NUMBER_PATTERN);
    for (const phoneNumber of line.match(PHONE_NUMBER_PATTERN) ?? []) {
      if (entries.has(phoneNumber)) continue;
      entries.set(phoneNumber, {
        phoneNumber,
        label: prefix.replace(EDGE_PUNCTUATION_PATTERN, ""),
      });
    }
  }
  return [...entries.values()];
}

export function compareDocuments(
  first: LeaseDocument,
  second: LeaseDocument,
): number {
  return compareNames(first.title, second.title);
}

/** Returns the documents linked to the gate `standId`, the most recently updated first. */
export function listGateDocuments(
  documents: LeaseDocument[],
  standId: string,
): LeaseDocument[] {
  return documents
    .filter(
      (document) => document.kind === "gate" && document.standId === standId,
    )
    .sort(
      (first, second) =>
        Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
    );
}
