import { z } from "zod";

import {
  createNameSchema,
  createTextSchema,
  idSchema,
  type RecordReference,
} from "@shared/lib/field-schemas";
import {
  findRecord,
  findUndeletedRecord,
  isDanglingReference,
} from "@shared/lib/record-lookup";
import type { LeaseRecords } from "@shared/records/collections";
import { DOCUMENT_KINDS } from "@shared/records/document";
import { isManager } from "@shared/rules/roles";

import {
  acceptMutation,
  rejectDuplicateId,
  rejectMissingRecord,
  rejectNonManager,
  type MutationContext,
  type MutationOutcome,
} from "./outcome";

type DocumentRecords = Pick<LeaseRecords, "documents" | "stands">;

export const createDocumentSchema = z.object({
  id: idSchema,
  kind: z.enum(DOCUMENT_KINDS, "Choose a kind."),
  title: createNameSchema("The title"),
  body: createTextSchema("A document", 50_000),
  membersOnly: z.boolean(),
  standId: idSchema.nullish(),
});

export const updateDocumentSchema = createDocumentSchema
  .partial()
  .extend({ id: idSchema });

export function createDocument(
  { documents, stands }: DocumentRecords,
  payload: z.output<typeof createDocumentSchema>,
  { lease, actor, createdAt }: MutationContext,
): MutationOutcome {
  if (!isManager(actor)) return rejectNonManager("add a document");
  if (findRecord(documents, payload.id)) return rejectDuplicateId();
  if (isDanglingReference(stands, payload.standId))
    return rejectMissingRecord("stand");
  return acceptMutation({
    documents: [
      {
        ...payload,
        leaseId: lease.id,
        standId: payload.standId ?? null,
        wasVisibleToGuests: !payload.membersOnly,
        updatedAt: createdAt,
        isDeleted: false,
      },
    ],
  });
}

export function updateDocument(
  { documents, stands }: DocumentRecords,
  payload: z.output<typeof updateDocumentSchema>,
  { actor, createdAt }: MutationContext,
): MutationOutcome {
  if (!isManager(actor)) return rejectNonManager("edit a document");
  const document = findUndeletedRecord(documents, payload.id);
  if (!document) return rejectMissingRecord("document");
  if (isDanglingReference(stands, payload.standId))
    return rejectMissingRecord("stand");
  // An unchanged save must not make an old gate code look current.
  if (Object.keys(payload).every((name) => name === "id"))
    return acceptMutation();
  const wasVisibleToGuests =
    document.wasVisibleToGuests || payload.membersOnly === false;
  return acceptMutation({
    documents: [
      { ...document, ...payload, wasVisibleToGuests, updatedAt: createdAt },
    ],
  });
}

export function deleteDocument(
  { documents }: DocumentRecords,
  { id }: RecordReference,
  { actor }: MutationContext,
): MutationOutcome {
  if (!isManager(actor)) return rejectNonManager("delete a document");
  const document = findRecord(documents, id);
  if (!document) return rejectMissingRecord("document");
  return acceptMutation({
    documents: [{ ...document, body: "", isDeleted: true }],
  });
}
