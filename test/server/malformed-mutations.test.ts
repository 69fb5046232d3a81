import { randomUUID } from "node:crypto";

import fc from "fast-check";

import { mutationSchema, type MutationType } from "@shared/mutations/mutation";

import { buildSampleMutations } from "../fixtures/sample-mutations";
import { sendMutations, sendRequest } from "../fixtures/test-api";
import { createTestLease } from "../fixtures/test-lease";
import { setUpTestServer } from "../fixtures/test-server";
import {
  createVariantArbitrary,
  EDGE_CASE_VALUES,
  FUZZ_PARAMETERS,
  listEdgeCaseVariants,
} from "./malformed-input";

const TODAY = "2027-11-01";
const BATCH_SIZE = 100;
const MUTATION_TYPES = mutationSchema.options.map(
  ({ shape }) => shape.type.value,
);

const server = setUpTestServer();

/** Applies the samples that precede `type`, so that its own sample would be accepted. */
async function prepareLease(type: MutationType) {
  const testLease = await createTestLease(server, {
    today: TODAY,
    plan: "ranch",
  });
  const samples = buildSampleMutations(testLease, TODAY);
  const index = samples.findIndex((sample) => sample.type === type);
  await sendMutations(testLease.manager, samples.slice(0, index));
  return { ...testLease, validPayload: samples[index]!.payload };
}

/** Each variant of a create gets its own id, or all but the first would stop at the duplicate check. */
function buildPayloads(type: MutationType, validPayload: object) {
  const payloads = [
    ...EDGE_CASE_VALUES,
    ...listEdgeCaseVariants(validPayload),
    ...fc.sample(createVariantArbitrary(validPayload), FUZZ_PARAMETERS),
  ];
  if (!/\.(create|log)$/.test(type) || !("id" in validPayload)) return payloads;
  return payloads.map((payload) =>
    Object(payload).id === validPayload.id
      ? { ...Object(payload), id: randomUUID() }
      : payload,
  );
}

// The server logs an exception or a refused statement that it turns into a rejection.
test.each(MUTATION_TYPES)(
  "no %s payload causes a server error, then or in a later snapshot",
  async (type) => {
    const { lease, manager, validPayload } = await prepareLease(type);
    const mutations = buildPayloads(type, validPayload).map((payload) => ({
      leaseId: lease.id,
      type,
      payload,
    }));

    while (mutations.length > 0)
      await sendMutations(manager, mutations.splice(0, BATCH_SIZE));
    const { status } = await sendRequest(
      manager,
      "GET",
      `/leases/${lease.id}/changes`,
    );

    expect({ status, logLines: server.logLines.splice(0) }).toEqual({
      status: 200,
      logLines: [],
    });
  },
);
