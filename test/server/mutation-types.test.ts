import { mutationSchema } from "@shared/mutations/mutation";

import { buildSampleMutations } from "../fixtures/sample-mutations";
import {
  getSnapshot,
  sendAcceptedMutation,
  sendMutations,
} from "../fixtures/test-api";
import { createTestLease } from "../fixtures/test-lease";
import { setUpTestServer } from "../fixtures/test-server";
import { expectEventsToMatchSnapshot } from "../fixtures/test-socket";

const TODAY = "2027-11-01";

const server = setUpTestServer();

test("one batch with every mutation type is accepted under one version", async () => {
  const testLease = await createTestLease(server, {
    today: TODAY,
    plan: "ranch",
  });
  const { version } = await getSnapshot(testLease.manager, testLease.lease.id);

  const results = await sendMutations(
    testLease.manager,
    buildSampleMutations(testLease, TODAY),
  );

  expect(results).toMatchObject(
    mutationSchema.options.map(() => ({
      status: "accepted",
      version: version + 1,
    })),
  );
});

test.each(["manager", "member"] as const)(
  "sent alone, each type's event brings a %s up to date",
  async (role) => {
    const testLease = await createTestLease(server, {
      today: TODAY,
      plan: "ranch",
    });
    // A new season shrinks the snapshot, which phones do by pruning and not through an event.
    const mutations = buildSampleMutations(testLease, TODAY).filter(
      ({ type }) => !type.endsWith("Season"),
    );

    for (const { leaseId, type, payload } of mutations) {
      const events = await expectEventsToMatchSnapshot(
        testLease[role],
        leaseId,
        () => sendAcceptedMutation(testLease.manager, leaseId, type, payload),
      );

      expect({ type, eventCount: events.length }).toEqual({
        type,
        eventCount: 1,
      });
    }
  },
);
