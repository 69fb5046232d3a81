import { sendAcceptedMutation } from "../../fixtures/test-api";
import { addDocument } from "../../fixtures/test-documents";
import { createTestLease } from "../../fixtures/test-lease";
import { createSignedInPhone, type TestPhone } from "../../fixtures/test-phone";
import { setUpTestServer } from "../../fixtures/test-server";
import { waitUntil } from "../../fixtures/wait-until";

const server = setUpTestServer();
const body = "Combination 44-71";

function isBodyStored(phone: TestPhone) {
  return phone.storage.dumpContents().includes(body);
}

test("turning members-only on removes the copy on a guest's phone", async () => {
  const testLease = await createTestLease(server);
  const { lease, manager, guest } = testLease;
  const id = await addDocument(testLease, { body, membersOnly: false });
  const phone = await createSignedInPhone(guest, lease.id);
  await waitUntil(() => isBodyStored(phone));

  await sendAcceptedMutation(manager, lease.id, "document.update", {
    id,
    membersOnly: true,
  });

  await waitUntil(() => !isBodyStored(phone));
  expect(phone.getView(lease.id)?.records.documents).toEqual([]);
});

test("demoting a member to guest removes the copy on their phone", async () => {
  const testLease = await createTestLease(server);
  const { lease, manager, member } = testLease;
  await addDocument(testLease, { body, membersOnly: true });
  const phone = await createSignedInPhone(member, lease.id);
  await waitUntil(() => isBodyStored(phone));

  await sendAcceptedMutation(manager, lease.id, "membership.changeRole", {
    userId: member.id,
    role: "guest",
  });

  await waitUntil(() => !isBodyStored(phone));
  expect(phone.getView(lease.id)?.records.documents).toEqual([]);
});
