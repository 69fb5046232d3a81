import type { MutationType } from "@shared/mutations/mutation";
import type { Role } from "@shared/records/membership";

import { sendMutation } from "../fixtures/test-api";
import { createTestLease, type TestLease } from "../fixtures/test-lease";
import { setUpTestServer } from "../fixtures/test-server";
import {
  addWorkWeekend,
  fetchWorkWeekends,
} from "../fixtures/test-work-weekends";

const server = setUpTestServer();
let testLease: TestLease;
let id: string;

beforeEach(async () => {
  testLease = await createTestLease(server, { today: "2027-11-01" });
  id = await addWorkWeekend(testLease, "2027-11-06");
});

function sendMutationAs(role: Role, type: MutationType, fields: object = {}) {
  return sendMutation(testLease[role], testLease.lease.id, type, {
    id,
    ...fields,
  });
}

function setAttendance(userId: string, hasAttended = true) {
  return sendMutationAs("manager", "workWeekend.setAttendance", {
    userId,
    hasAttended,
  });
}

test("a new answer replaces only that user's answer", async () => {
  await sendMutationAs("member", "workWeekend.setRsvp", { answer: "maybe" });
  await sendMutationAs("guest", "workWeekend.setRsvp", { answer: "no" });

  await sendMutationAs("member", "workWeekend.setRsvp", { answer: "yes" });

  expect(await fetchWorkWeekends(testLease)).toMatchObject([
    { rsvps: { [testLease.member.id]: "yes", [testLease.guest.id]: "no" } },
  ]);
});

test("moving the date keeps the title and the answers", async () => {
  await sendMutationAs("member", "workWeekend.setRsvp", { answer: "yes" });

  await sendMutationAs("manager", "workWeekend.update", { date: "2027-11-13" });

  expect(await fetchWorkWeekends(testLease)).toMatchObject([
    {
      date: "2027-11-13",
      title: "Clear lanes",
      rsvps: { [testLease.member.id]: "yes" },
    },
  ]);
});

test("refuses an answer to a cancelled work weekend", async () => {
  await sendMutationAs("manager", "workWeekend.delete");

  expect(
    await sendMutationAs("member", "workWeekend.setRsvp", { answer: "yes" }),
  ).toMatchObject({ code: "not_found" });
});

test("refuses attendance a minute before the date, in lease time", async () => {
  server.setNow("2027-11-05T23:59:00-05:00");

  expect(await setAttendance(testLease.member.id)).toMatchObject({
    code: "attendance_not_open",
  });
});

describe("once the date has come", () => {
  beforeEach(() => {
    server.setNow("2027-11-06T00:00:00-05:00");
  });

  test("marking a member twice records them once", async () => {
    await setAttendance(testLease.member.id);
    await setAttendance(testLease.member.id);

    expect(await fetchWorkWeekends(testLease)).toMatchObject([
      { attended: [testLease.member.id] },
    ]);
  });

  test("unmarking a member keeps the others", async () => {
    await setAttendance(testLease.member.id);
    await setAttendance(testLease.guest.id);

    await setAttendance(testLease.member.id, false);

    expect(await fetchWorkWeekends(testLease)).toMatchObject([
      { attended: [testLease.guest.id] },
    ]);
  });
});
