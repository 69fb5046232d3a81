import { sendAcceptedMutation, sendMutation } from "../fixtures/test-api";
import {
  addPayment,
  adjustDues,
  buildPayment,
  fetchDues,
  fetchPayments,
  setDues,
} from "../fixtures/test-dues";
import {
  addMember,
  createTestLease,
  type TestLease,
} from "../fixtures/test-lease";
import { setUpTestServer } from "../fixtures/test-server";

const server = setUpTestServer();
let testLease: TestLease;

beforeEach(async () => {
  testLease = await createTestLease(server, { today: "2027-11-01" });
});

function sendPayment(fields: Parameters<typeof buildPayment>[1]) {
  return sendMutation(
    testLease.manager,
    testLease.lease.id,
    "payment.create",
    buildPayment(testLease, fields),
  );
}

function voidPayment(id: string, voidReason: string) {
  return sendMutation(testLease.manager, testLease.lease.id, "payment.void", {
    id,
    voidReason,
  });
}

describe("setting dues", () => {
  test.each(["manager", "member"] as const)("bills a %s", async (role) => {
    await setDues(testLease, 30_000);

    expect(await fetchDues(testLease, testLease[role])).toMatchObject([
      { season: "2027-28", amountCents: 30_000 },
    ]);
  });

  test("does not bill a guest", async () => {
    await setDues(testLease, 30_000);

    expect(await fetchDues(testLease, testLease.guest)).toEqual([]);
  });

  test("bills a member who joins later", async () => {
    await setDues(testLease, 30_000);

    const newMember = await addMember(testLease);

    expect(await fetchDues(testLease, newMember)).toMatchObject([
      { amountCents: 30_000 },
    ]);
  });

  test("again replaces the amount", async () => {
    await setDues(testLease, 30_000);

    await setDues(testLease, 35_000);

    expect(await fetchDues(testLease, testLease.member)).toMatchObject([
      { amountCents: 35_000 },
    ]);
  });

  test("keeps an adjusted amount", async () => {
    await setDues(testLease, 30_000);
    await adjustDues(testLease, 15_000);

    await setDues(testLease, 35_000);

    expect(await fetchDues(testLease, testLease.member)).toMatchObject([
      { amountCents: 15_000 },
    ]);
  });

  test("includes a member who was adjusted back to the standard amount", async () => {
    await setDues(testLease, 30_000);
    await adjustDues(testLease, 15_000);
    await adjustDues(testLease, 30_000);

    await setDues(testLease, 35_000);

    expect(await fetchDues(testLease, testLease.member)).toMatchObject([
      { amountCents: 35_000 },
    ]);
  });

  test("keeps the amount that a removed member owed", async () => {
    const { lease, manager, member } = testLease;
    await setDues(testLease, 30_000);
    await sendAcceptedMutation(manager, lease.id, "membership.remove", {
      userId: member.id,
    });

    await setDues(testLease, 35_000);

    expect(await fetchDues(testLease, member)).toMatchObject([
      { amountCents: 30_000 },
    ]);
  });
});

describe("a payment", () => {
  test("can exceed the amount owed", async () => {
    await setDues(testLease, 30_000);

    expect(await sendPayment({ amountCents: 35_000 })).toMatchObject({
      status: "accepted",
    });
  });

  test.each([0, -100, 100.5, 100_000_001])(
    "of %d cents is rejected",
    async (amountCents) => {
      expect(await sendPayment({ amountCents })).toMatchObject({
        code: "invalid_payload",
      });
    },
  );

  test("cannot be overwritten by reusing its id", async () => {
    const id = await addPayment(testLease, { amountCents: 10_000 });

    await sendPayment({ id, amountCents: 99_900 });

    expect(await fetchPayments(testLease)).toMatchObject([
      { amountCents: 10_000 },
    ]);
  });
});

describe("voiding", () => {
  test("keeps the payment, with the reason", async () => {
    const id = await addPayment(testLease, { amountCents: 10_000 });

    await voidPayment(id, "Check bounced");

    expect(await fetchPayments(testLease)).toMatchObject([
      { amountCents: 10_000, voidReason: "Check bounced" },
    ]);
  });

  test("needs a reason", async () => {
    const id = await addPayment(testLease);

    expect(await voidPayment(id, " ")).toMatchObject({
      code: "invalid_payload",
    });
  });

  test("twice keeps the first reason", async () => {
    const id = await addPayment(testLease);
    await voidPayment(id, "Check bounced");

    await voidPayment(id, "Entered twice");

    expect(await fetchPayments(testLease)).toMatchObject([
      { voidReason: "Check bounced" },
    ]);
  });
});
