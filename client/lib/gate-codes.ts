import type { LeaseDocument } from "@shared/records/document";

const MAX_GATE_CODE_LENGTH = 24;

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
