import { randomUUID } from "node:crypto";

import { deriveId } from "@shared/lib/derived-id";
import type { MutationType } from "@shared/mutations/mutation";

import { buildSampleMutations } from "../../fixtures/sample-mutations";
import {
  fetchBody,
  sendAcceptedMutation,
  type TestUser,
} from "../../fixtures/test-api";
import { createJpeg } from "../../fixtures/test-images";
import {
  addMember,
  createInvite,
  createTestLease,
  type TestLease,
} from "../../fixtures/test-lease";
import { buildPhotoForm } from "../../fixtures/test-photo-form";
import type { TestServer } from "../../fixtures/test-server";

const TODAY = "2027-11-01";
const TOMORROW = "2027-11-02";

export type AccessScenario = Awaited<ReturnType<typeof createAccessScenario>>;

/** A lease with a member who sends no request, and to whom "someone else's" records belong. */
interface ScenarioLease extends TestLease {
  otherMember: TestUser;
}

/** The id of the user's record in every collection of the lease, and of their message's photo. */
export function getRecordId({ lease }: TestLease, user: TestUser) {
  return deriveId(`${lease.id}/${user.id}`);
}

/** Returns the sample payload of `type`, aimed at the user's records and at `otherMember`. */
export function buildPayload(
  scenarioLease: ScenarioLease,
  user: TestUser,
  type: string,
) {
  const { otherMember } = scenarioLease;
  return buildSampleMutations(
    { ...scenarioLease, member: otherMember, guest: otherMember },
    TODAY,
    getRecordId(scenarioLease, user),
  ).find((sample) => sample.type === type)?.payload;
}

async function createUserRecords(scenarioLease: ScenarioLease, user: TestUser) {
  const { lease, manager: owner, guest } = scenarioLease;
  const id = getRecordId(scenarioLease, user);
  const steps: [TestUser, MutationType, object?][] = [
    [owner, "property.create"],
    [owner, "stand.create"],
    [owner, "task.create", { assigneeId: user === guest ? null : user.id }],
    [owner, "workWeekend.create"],
    [owner, "dues.adjust"],
    [owner, "payment.create"],
    [owner, "document.create", { membersOnly: true }],
    [user, "checkIn.create", { standId: id }],
    [user, "reservation.create", { date: TOMORROW }],
    [user, "message.create", { mediaId: id }],
    [user, "harvest.create"],
  ];
  for (const [author, type, fields] of steps)
    await sendAcceptedMutation(author, lease.id, type, {
      ...buildPayload(scenarioLease, user, type),
      ...fields,
    });
}

async function populateLease(scenarioLease: ScenarioLease, users: TestUser[]) {
  const { lease, manager: owner, otherMember } = scenarioLease;
  for (const user of [...users, otherMember])
    await createUserRecords(scenarioLease, user);

  const mediaId = getRecordId(scenarioLease, otherMember);
  const form = buildPhotoForm(
    { leaseId: lease.id, mediaId },
    await createJpeg(),
  );
  await fetchBody(otherMember, "POST", "/media", form);

  const flaggedHarvestId = randomUUID();
  await sendAcceptedMutation(owner, lease.id, "harvestRule.update", {
    minPoints: 8,
    doeQuotaPerMember: null,
  });
  await sendAcceptedMutation(otherMember, lease.id, "harvest.create", {
    ...buildPayload(scenarioLease, otherMember, "harvest.create"),
    id: flaggedHarvestId,
    points: 6,
  });
  // Restores the default, now that the guest has a reservation to cancel.
  await sendAcceptedMutation(owner, lease.id, "lease.update", {
    canGuestsReserve: false,
  });
  return {
    ...scenarioLease,
    flaggedHarvestId,
    photo: { recordId: mediaId, mediaId },
    invite: await createInvite(scenarioLease),
  };
}

/** Creates the lease that every request addresses, a foreign lease, and the table's callers. */
export async function createAccessScenario(server: TestServer) {
  const options = {
    today: TODAY,
    plan: "ranch",
    settings: { canGuestsReserve: true },
  } as const;
  const targetLease = await createTestLease(server, options);
  const { lease, manager: owner, member, guest } = targetLease;
  const manager = await addMember(targetLease, { role: "manager" });
  const removed = await addMember(targetLease, { role: "manager" });
  const otherMember = await addMember(targetLease);
  const users = [owner, manager, member, guest, removed];

  const foreignLease = await createTestLease(server, options);
  const outsider = foreignLease.manager;
  for (const user of users)
    await addMember(foreignLease, { user, role: "manager" });

  const foreign = await populateLease(
    { ...foreignLease, otherMember: outsider },
    users,
  );
  const target = await populateLease({ ...targetLease, otherMember }, users);
  await sendAcceptedMutation(owner, lease.id, "membership.remove", {
    userId: removed.id,
  });
  const signedOut = { ...otherMember, token: "" };
  return {
    target,
    foreign,
    inviteAfterRemoval: await createInvite(target),
    callers: { owner, manager, member, guest, removed, outsider, signedOut },
    now: server.getNow(),
  };
}
