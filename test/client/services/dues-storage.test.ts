import { sendAcceptedMutation, type TestUser } from "../../fixtures/test-api";
import { addPayment, fetchDues, setDues } from "../../fixtures/test-dues";
import {
  addMember,
  createTestLease,
  type TestLease,
} from "../../fixtures/test-lease";
import { createSignedInPhone, type TestPhone } from "../../fixtures/test-phone";
import { setUpTestServer } from "../../fixtures/test-server";
import { waitUntil } from "../../fixtures/wait-until";

const server = setUpTestServer();
let testLease: TestLease;
/** The ids of the dues and payment of the test lease's member. */
let privateIds: string[];

beforeEach(async () => {
  testLease = await createTestLease(server);
  await setDues(testLease, 30_000);
  const dues = await fetchDues(testLease, testLease.member);
  privateIds = [...dues.map(({ id }) => id), await addPayment(testLease)];
});

function listStoredPrivateIds(phone: TestPhone) {
  return privateIds.filter((id) => phone.storage.dumpContents().includes(id));
}

async function createManagerPhone() {
  const user = await addMember(testLease, { role: "manager" });
  const phone = await createSignedInPhone(user, testLease.lease.id);
  await waitUntil(() => listStoredPrivateIds(phone).length === 2);
  return { user, phone };
}

function demoteManager({ id: userId }: TestUser) {
  return sendAcceptedMutation(
    testLease.manager,
    testLease.lease.id,
    "membership.changeRole",
    { userId, role: "member" },
  );
}

test("a member's phone stores no other member's dues or payments", async () => {
  const user = await addMember(testLease);
  const ownPaymentId = await addPayment(testLease, { userId: user.id });

  const phone = await createSignedInPhone(user, testLease.lease.id);

  await waitUntil(() => phone.storage.dumpContents().includes(ownPaymentId));
  expect(listStoredPrivateIds(phone)).toEqual([]);
});

test("demoting a manager removes other members' dues and payments from their phone", async () => {
  const { user, phone } = await createManagerPhone();

  await demoteManager(user);

  await waitUntil(() => listStoredPrivateIds(phone).length === 0);
  expect(phone.getView(testLease.lease.id)?.records.dues).toMatchObject([
    { userId: user.id },
  ]);
});

test("a manager demoted while offline loses them on reconnecting", async () => {
  const { user, phone } = await createManagerPhone();
  phone.network.setOffline(true);
  await demoteManager(user);

  phone.network.setOffline(false);

  await waitUntil(() => listStoredPrivateIds(phone).length === 0);
  expect(phone.getView(testLease.lease.id)?.records.dues).toMatchObject([
    { userId: user.id },
  ]);
});
