import type { z } from "zod";

import type { ServerContext } from "@server/context";
import type { Session } from "@server/services/sessions";
import {
  mutationEnvelopeSchema,
  type syncRequestSchema,
  type SyncResult,
} from "@shared/api/sync";
import { parseMutation } from "@shared/mutations/mutation";
import { rejectMutation } from "@shared/mutations/outcome";

import { applyBatch, type Batch, type BatchItem } from "./apply-batch";
import { convertToServerTime } from "./clock-shift";

type SyncRequest = z.output<typeof syncRequestSchema>;

const INVALID_ENVELOPE_REJECTION = rejectMutation(
  "invalid_payload",
  "This change has no valid lease or time.",
);

/** Omits a mutation that has an invalid envelope or repeats an earlier `clientId`. */
function parseItems(
  { mutations, sentAt }: SyncRequest,
  now: Date,
): BatchItem[] {
  const itemsByClientId = new Map<string, BatchItem>();
  for (const input of mutations) {
    const { data: envelope } = mutationEnvelopeSchema.safeParse(input);
    if (!envelope || itemsByClientId.has(envelope.clientId)) continue;
    itemsByClientId.set(envelope.clientId, {
      envelope: {
        ...envelope,
        createdAt: convertToServerTime(envelope, sentAt, now),
      },
      content: parseMutation(input),
    });
  }
  return [...itemsByClientId.values()];
}

function splitIntoBatches(
  items: BatchItem[],
  userId: string,
  deviceId: string,
): Batch[] {
  const batches: Batch[] = [];
  for (const item of items) {
    const { leaseId } = item.envelope;
    const lastBatch = batches.at(-1);
    if (lastBatch?.leaseId === leaseId) lastBatch.items.push(item);
    else batches.push({ leaseId, userId, deviceId, items: [item] });
  }
  return batches;
}

/** Applies a phone's queued mutations in order, and returns one result for each, in the same order. */
export async function syncMutations(
  context: ServerContext,
  session: Session,
  request: SyncRequest,
): Promise<SyncResult[]> {
  const items = parseItems(request, context.getNow());
  const batches = splitIntoBatches(
    items,
    session.userId,
    request.deviceId ?? session.id,
  );

  const resultsByClientId = new Map<string, SyncResult>();
  for (const batch of batches) {
    for (const result of await applyBatch(context, batch))
      resultsByClientId.set(result.clientId, result);
  }
  return request.mutations.map(
    ({ clientId }) =>
      resultsByClientId.get(clientId) ?? {
        clientId,
        ...INVALID_ENVELOPE_REJECTION,
      },
  );
}
