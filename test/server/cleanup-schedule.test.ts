import { addHours } from "date-fns/addHours";
import { addMinutes } from "date-fns/addMinutes";

import { deleteExpiredResetCodes } from "@server/services/password-reset";
import { deleteExpiredSessions } from "@server/services/sessions";
import { RESET_CODE_LIFETIME_MINUTES } from "@shared/api/auth";

import { sendRequest, signUpUser } from "../fixtures/test-api";
import { createTestMailer } from "../fixtures/test-mailer";
import { setUpTestServer } from "../fixtures/test-server";
import { waitUntil } from "../fixtures/wait-until";
import { getSessionStatus } from "./account-actions";

const NOW = "2027-11-01T15:00:00.000Z";
const SESSION_IDLE_HOUR_COUNT = 400 * 24;

const server = setUpTestServer({ mailer: createTestMailer() });

beforeEach(() => server.setNow(NOW));

async function createUserWithResetCode() {
  const user = await signUpUser(server);
  await sendRequest(server, "POST", "/auth/reset-code", { email: user.email });
  return user;
}

async function countRows(
  table: "sessions" | "password_resets",
  userId: string,
) {
  const rows = await server.runSql(
    `select 1 from ${table} where user_id = $1`,
    [userId],
  );
  return rows.length;
}

test.each(["sessions", "password_resets"] as const)(
  "the schedule deletes an expired row of %s",
  async (table) => {
    const user = await createUserWithResetCode();
    expect(await countRows(table, user.id)).toBe(1);
    server.setNow(addHours(NOW, SESSION_IDLE_HOUR_COUNT + 1));

    const instance = await server.startInstance({ cleanupIntervalMs: 20 });

    await waitUntil(async () => (await countRows(table, user.id)) === 0);
    await instance.close();
  },
);

test("a session is kept until it expires", async () => {
  const user = await signUpUser(server);
  server.setNow(addHours(NOW, SESSION_IDLE_HOUR_COUNT));

  await deleteExpiredSessions(server);

  expect(await getSessionStatus(user)).toBe(200);
});

test("a reset code is kept until it expires", async () => {
  const user = await createUserWithResetCode();
  server.setNow(addMinutes(NOW, RESET_CODE_LIFETIME_MINUTES - 1));

  await deleteExpiredResetCodes(server);

  expect(await countRows("password_resets", user.id)).toBe(1);
});
