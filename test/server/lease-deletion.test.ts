import { mkdir, readdir, writeFile } from "node:fs/promises";
import path from "node:path";

import { SCOPED_COLLECTION_NAMES } from "@server/db/record-tables";
import { selectRecords } from "@server/db/select-records";

import { buildSampleMutations } from "../fixtures/sample-mutations";
import {
  getSnapshot,
  sendMutations,
  sendRequest,
  signUpUser,
  type TestUser,
} from "../fixtures/test-api";
import { createInvite, createTestLease } from "../fixtures/test-lease";
import { setUpTestServer } from "../fixtures/test-server";
import { openLeaseSocket } from "../fixtures/test-socket";
import { insertEntitlement } from "./account-actions";
import { buildCheckIn } from "./server-actions";

const TODAY = "2027-11-01";

const server = setUpTestServer();

function deleteLease(
  user: TestUser,
  { id, name }: { id: string; name: string },
) {
  return sendRequest(user, "POST", `/leases/${id}/delete`, { name });
}

test("refuses a wrong name", async () => {
  const { lease, manager } = await createTestLease(server);

  expect((await deleteLease(manager, { ...lease, name: "Cedar" })).status).toBe(
    400,
  );
});

test("ignores letter case, spacing and the style of apostrophe in the name", async () => {
  const { lease, manager } = await createTestLease(server, {
    settings: { name: "Ray's Ranch" },
  });

  expect(
    (await deleteLease(manager, { ...lease, name: " ray’s  ranch " })).status,
  ).toBe(204);
});

test("deletes an expired lease", async () => {
  const { lease, manager } = await createTestLease(server, { plan: "expired" });

  expect((await deleteLease(manager, lease)).status).toBe(204);
});

test("leaves no records but memberships", async () => {
  const testLease = await createTestLease(server, {
    today: TODAY,
    plan: "ranch",
  });
  const { lease, manager, member: nextOwner } = testLease;
  await sendMutations(manager, buildSampleMutations(testLease, TODAY));

  await deleteLease(nextOwner, lease);

  const remainingCollectionNames = [];
  for (const name of SCOPED_COLLECTION_NAMES) {
    const records = await selectRecords(
      { transaction: server.database, lease },
      name,
    );
    if (records.length > 0) remainingCollectionNames.push(name);
  }
  expect(remainingCollectionNames).toEqual(["memberships"]);
});

test("does not change another lease", async () => {
  const { lease, manager } = await createTestLease(server);
  const other = await createTestLease(server);
  const expectedSnapshot = await getSnapshot(other.manager, other.lease.id);

  await deleteLease(manager, lease);

  expect(await getSnapshot(other.manager, other.lease.id)).toEqual(
    expectedSnapshot,
  );
});

test("removes the lease's media directory", async () => {
  const { lease, manager } = await createTestLease(server);
  const leaseDirectory = path.join(server.mediaDirectory, lease.id);
  await mkdir(leaseDirectory);
  await writeFile(path.join(leaseDirectory, "photo.jpg"), "");

  await deleteLease(manager, lease);

  expect(await readdir(server.mediaDirectory)).not.toContain(lease.id);
});

test("closes a socket on another instance with membership_removed", async () => {
  const { lease, manager, member } = await createTestLease(server);
  const { url } = await server.startInstance();
  const socket = await openLeaseSocket({ ...member, url }, lease.id);

  await deleteLease(manager, lease);

  expect(await socket.waitForClose()).toEqual({
    code: 4403,
    reason: "membership_removed",
  });
});

test("rejects a check-in that arrives later with membership_removed", async () => {
  const { lease, stand, manager, member } = await createTestLease(server);

  await deleteLease(manager, lease);

  expect(await sendMutations(member, [buildCheckIn(stand)])).toMatchObject([
    { code: "membership_removed" },
  ]);
});

test("invalidates the lease's invite codes", async () => {
  const testLease = await createTestLease(server);
  const { code } = await createInvite(testLease);
  await deleteLease(testLease.manager, testLease.lease);

  const response = await sendRequest(
    await signUpUser(server),
    "POST",
    "/leases/join",
    { code },
  );

  expect(response.body.code).toBe("invalid_code");
});

test("releases the lease's purchase", async () => {
  const { lease, manager } = await createTestLease(server);
  await insertEntitlement(manager, lease.id);

  await deleteLease(manager, lease);

  expect(await server.runSql("select * from entitlements")).toEqual([]);
});
