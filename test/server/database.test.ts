import { randomUUID } from "node:crypto";
import { setImmediate } from "node:timers/promises";

import { eq, sql } from "drizzle-orm";

import { defineStatement } from "@server/db/prepared-statements";
import { users } from "@server/db/schema/accounts";
import { awaitQueries, runTransaction } from "@server/db/transaction";
import { getUser } from "@server/services/users";

import { sendAcceptedMutation, signUpUser } from "../fixtures/test-api";
import { addCheckIn } from "../fixtures/test-check-ins";
import { createTestLease } from "../fixtures/test-lease";
import { setUpTestServer } from "../fixtures/test-server";

const server = setUpTestServer();

test("a rollback undoes a prepared statement that has also run on the pool", async () => {
  const { id } = await signUpUser(server);
  const getRenameStatement = defineStatement((executor) =>
    executor
      .update(users)
      .set({ displayName: sql`${sql.placeholder("name")}` })
      .where(eq(users.id, id))
      .prepare("rename_user"),
  );
  await getRenameStatement(server.database).execute({ name: "Committed" });

  const transaction = runTransaction(server.database, async (executor) => {
    await getRenameStatement(executor).execute({ name: "Rolled back" });
    throw new Error("Forced rollback");
  });

  await expect(transaction).rejects.toThrow("Forced rollback");
  expect(await getUser(server.database, id)).toMatchObject({
    displayName: "Committed",
  });
});

test("pipelined queries throw the error that aborted their transaction", async () => {
  const transaction = runTransaction(server.database, (executor) =>
    awaitQueries([
      setImmediate().then(() => executor.execute(sql`select 1`)),
      executor.execute(sql`select 1 / 0`).execute(),
    ]),
  );

  await expect(transaction).rejects.toMatchObject({
    cause: { message: "division by zero" },
  });
});

test("the schema refuses a second open check-in for one user and lease", async () => {
  const { stand, member } = await createTestLease(server);
  const { id } = await addCheckIn(member, stand);
  await addCheckIn(member, stand);

  const update = server.runSql(
    "update check_ins set out_at = null where id = $1",
    [id],
  );

  await expect(update).rejects.toMatchObject({
    constraint: "check_ins_open_unique",
  });
});

test.each([
  ["am", "reservations_evening_unique"],
  ["pm", "reservations_morning_unique"],
])(
  "the schema refuses to extend an %s reservation over another",
  async (extendedSlot, constraint) => {
    const { lease, stand, member } = await createTestLease(server, {
      today: "2027-11-01",
    });
    for (const slot of ["am", "pm"])
      await sendAcceptedMutation(member, lease.id, "reservation.create", {
        id: randomUUID(),
        standId: stand.id,
        date: "2027-11-02",
        slot,
      });

    const update = server.runSql(
      "update reservations set slot = 'all' where stand_id = $1 and slot = $2",
      [stand.id, extendedSlot],
    );

    await expect(update).rejects.toMatchObject({ constraint });
  },
);

test("the schema refuses a reference to another lease's stand", async () => {
  const { stand, member } = await createTestLease(server);
  const { stand: otherStand } = await createTestLease(server);
  const { id } = await addCheckIn(member, stand);

  const update = server.runSql(
    "update check_ins set stand_id = $2 where id = $1",
    [id, otherStand.id],
  );

  await expect(update).rejects.toMatchObject({
    constraint: "check_ins_stand_fk",
  });
});
