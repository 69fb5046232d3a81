import { sendAcceptedMutation } from "../../fixtures/test-api";
import { addCheckIn } from "../../fixtures/test-check-ins";
import { createTestLease } from "../../fixtures/test-lease";
import { createSignedInPhone } from "../../fixtures/test-phone";
import { setUpTestServer } from "../../fixtures/test-server";
import { addDoneTask } from "../../fixtures/test-tasks";

const server = setUpTestServer();

test("a phone keeps last season's recent fill through a snapshot and a restart", async () => {
  const testLease = await createTestLease(server, { today: "2027-07-30" });
  const { lease, manager, member, stand } = testLease;
  const id = await addDoneTask(testLease);
  server.setNow("2027-08-02T12:00:00Z");
  await addCheckIn(manager, stand);
  await sendAcceptedMutation(manager, lease.id, "lease.startNextSeason", {
    currentSeason: lease.season,
  });

  const phone = await createSignedInPhone(member, lease.id);
  await phone.restartApp();

  expect(phone.getView(lease.id)?.records.tasks).toMatchObject([{ id }]);
});
