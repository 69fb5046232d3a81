import { randomUUID } from "node:crypto";

import { fakeVerifiers } from "../../../dev/billing/fake-verifiers";
import {
  getSnapshot,
  sendAcceptedMutation,
  sendMutation,
} from "../../fixtures/test-api";
import {
  addMember,
  createTestLease,
  type TestLease,
} from "../../fixtures/test-lease";
import { setUpTestServer } from "../../fixtures/test-server";
import { sendFakeReceipt } from "../../fixtures/test-subscription";

const INITIAL_MEMBER_COUNT = 3;

const server = setUpTestServer({ receiptVerifiers: fakeVerifiers });

async function fillWithGuests(testLease: TestLease, memberCount: number) {
  for (let count = INITIAL_MEMBER_COUNT; count < memberCount; count++)
    await addMember(testLease, { role: "guest" });
}

function createProperty({ lease, manager }: TestLease) {
  return sendMutation(manager, lease.id, "property.create", {
    id: randomUUID(),
    name: "River Tract",
  });
}

test.each([
  ["camp", 12],
  ["club", 40],
  ["trial", 40],
] as const)(
  "the %s plan admits %i people, guests included, and no more",
  async (plan, memberCap) => {
    const testLease = await createTestLease(server, { plan });
    await fillWithGuests(testLease, memberCap);

    await expect(addMember(testLease)).rejects.toThrow("This lease is full.");
  },
);

test("the ranch plan admits a 41st person", async () => {
  const testLease = await createTestLease(server, { plan: "ranch" });
  await fillWithGuests(testLease, 40);

  await expect(addMember(testLease)).resolves.toBeDefined();
});

test("removing a guest frees a seat", async () => {
  const testLease = await createTestLease(server, { plan: "camp" });
  const { lease, manager, guest } = testLease;
  await fillWithGuests(testLease, 12);

  await sendAcceptedMutation(manager, lease.id, "membership.remove", {
    userId: guest.id,
  });

  await expect(addMember(testLease)).resolves.toBeDefined();
});

describe("a downgrade from ranch to camp with 14 people and 2 properties", () => {
  let testLease: TestLease;

  beforeAll(async () => {
    testLease = await createTestLease(server);
    await sendFakeReceipt(testLease.manager, testLease.lease.id, "ranch");
    await fillWithGuests(testLease, 14);
    await createProperty(testLease);
    await sendFakeReceipt(testLease.manager, testLease.lease.id, "camp");
  });

  test("evicts nobody", async () => {
    const { records } = await getSnapshot(testLease.guest, testLease.lease.id);

    expect(
      records.memberships.filter(({ status }) => status === "active"),
    ).toHaveLength(14);
  });

  test("keeps both properties", async () => {
    const { records } = await getSnapshot(testLease.guest, testLease.lease.id);

    expect(records.properties).toHaveLength(2);
  });

  test("stops new joins", async () => {
    await expect(addMember(testLease)).rejects.toThrow("This lease is full.");
  });

  test("stops new properties", async () => {
    expect(await createProperty(testLease)).toMatchObject({
      code: "property_limit_reached",
    });
  });
});
