import { randomUUID } from "node:crypto";

import {
  fetchBody,
  sendAcceptedMutation,
  sendMutations,
  sendRequest,
} from "../fixtures/test-api";
import { addCheckIn } from "../fixtures/test-check-ins";
import { addStand, createTestLease } from "../fixtures/test-lease";
import { setUpTestServer } from "../fixtures/test-server";
import { buildMessage, listItems } from "./server-actions";

const server = setUpTestServer();

test("two pages cover 70 messages of one instant, even if another arrives in between", async () => {
  const { lease, member } = await createTestLease(server, {
    today: "2027-11-01",
  });
  const messages = Array.from({ length: 70 }, () => buildMessage(lease.id));
  await sendMutations(member, messages);

  const firstPage = await fetchBody(
    member,
    "GET",
    `/leases/${lease.id}/messages`,
  );
  server.setNow("2027-11-02T12:00:00Z");
  await sendMutations(member, [buildMessage(lease.id)]);
  const secondPage = await fetchBody(
    member,
    "GET",
    `/leases/${lease.id}/messages?cursor=${firstPage.nextCursor}`,
  );

  const ids = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
  expect(ids.sort()).toEqual(messages.map(({ payload }) => payload.id).sort());
  expect(secondPage.nextCursor).toBeNull();
});

test("orders messages by arrival, then by the time they were sent", async () => {
  const { lease, member } = await createTestLease(server, {
    today: "2027-11-01",
  });
  await sendMutations(member, [buildMessage(lease.id, "Online")]);
  server.setNow("2027-11-01T18:00:00Z");
  await sendMutations(member, [
    {
      ...buildMessage(lease.id, "Offline first"),
      createdAt: "2027-11-01T10:00:00Z",
    },
    {
      ...buildMessage(lease.id, "Offline second"),
      createdAt: "2027-11-01T11:00:00Z",
    },
  ]);

  expect(await listItems(member, lease.id, "messages")).toMatchObject([
    { text: "Offline second" },
    { text: "Offline first" },
    { text: "Online" },
  ]);
});

test("filters messages by channel", async () => {
  const { lease, manager } = await createTestLease(server);
  await sendMutations(manager, [
    buildMessage(lease.id),
    buildMessage(lease.id, "Dues are due", "announce"),
  ]);

  expect(
    await listItems(manager, lease.id, "messages?channel=announce"),
  ).toMatchObject([{ text: "Dues are due" }]);
});

test("filters check-ins by stand", async () => {
  const { lease, property, stand, manager, member } =
    await createTestLease(server);
  const { id } = await addCheckIn(member, stand);
  await addCheckIn(member, await addStand({ lease, property, manager }));

  expect(
    await listItems(member, lease.id, `check-ins?standId=${stand.id}`),
  ).toMatchObject([{ id }]);
});

test("filters harvests by an inclusive date range", async () => {
  const { lease, member } = await createTestLease(server, {
    today: "2027-11-10",
  });
  for (const date of ["2027-11-01", "2027-11-02", "2027-11-03", "2027-11-04"])
    await sendAcceptedMutation(member, lease.id, "harvest.create", {
      id: randomUUID(),
      species: "hog",
      sex: "m",
      date,
    });

  const harvests = await listItems(
    member,
    lease.id,
    "harvests?from=2027-11-02&to=2027-11-03",
  );

  expect(harvests).toMatchObject([
    { date: "2027-11-03" },
    { date: "2027-11-02" },
  ]);
});

test("a member gets only their own dues", async () => {
  const { lease, manager, member } = await createTestLease(server);
  await sendAcceptedMutation(manager, lease.id, "dues.bulkUpdate", {
    season: lease.season,
    amountCents: 30_000,
  });

  expect(await listItems(member, lease.id, "dues")).toMatchObject([
    { userId: member.id },
  ]);
});

test("a guest's page reads past 60 newer members-only documents", async () => {
  const { lease, manager, guest } = await createTestLease(server);
  function buildDocument(title: string, membersOnly: boolean) {
    return {
      leaseId: lease.id,
      type: "document.create",
      payload: {
        id: randomUUID(),
        kind: "rules",
        title,
        body: "",
        membersOnly,
      },
    };
  }
  await sendMutations(manager, [buildDocument("Camp rules", false)]);
  await sendMutations(
    manager,
    Array.from({ length: 60 }, () => buildDocument("Gate code", true)),
  );

  const page = await fetchBody(guest, "GET", `/leases/${lease.id}/documents`);

  expect(page).toMatchObject({
    items: [{ title: "Camp rules" }],
    nextCursor: null,
  });
});

test("refuses a malformed cursor", async () => {
  const { lease, member } = await createTestLease(server);

  const response = await sendRequest(
    member,
    "GET",
    `/leases/${lease.id}/tasks?cursor=2`,
  );

  expect(response).toMatchObject({
    status: 400,
    body: { message: '"cursor" is missing or not valid.' },
  });
});
