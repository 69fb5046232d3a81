import { randomUUID } from "node:crypto";

import {
  fetchBody,
  sendRequest,
  signUpUser,
  type Caller,
} from "../fixtures/test-api";
import { createTestMailer } from "../fixtures/test-mailer";
import { setUpTestServer } from "../fixtures/test-server";
import { getSessionStatus, getSignInStatus } from "./account-actions";

const NEW_PASSWORD = "eight-point-buck";

const mailer = createTestMailer();
const server = setUpTestServer({ mailer });

function requestCode(email: string, instance: Caller = server) {
  return sendRequest(instance, "POST", "/auth/reset-code", { email });
}

function submitCode(email: string, code: string) {
  return sendRequest(server, "POST", "/auth/reset-password", {
    email,
    code,
    newPassword: NEW_PASSWORD,
  });
}

async function createUserWithCode() {
  const user = await signUpUser(server);
  await requestCode(user.email);
  const code = mailer.getLatestCode(user.email);
  return {
    user,
    code,
    wrongCode: code === "00000000" ? "11111111" : "00000000",
  };
}

describe("a reset code", () => {
  test("replaces the password", async () => {
    const { user, code } = await createUserWithCode();

    await submitCode(user.email, code);

    expect(await getSignInStatus(user, user.password)).toBe(401);
    expect(await getSignInStatus(user, NEW_PASSWORD)).toBe(200);
  });

  test("replaces every session with a new one", async () => {
    const { user, code } = await createUserWithCode();

    const { body } = await submitCode(user.email, code);

    expect(await getSessionStatus(user)).toBe(401);
    expect(await getSessionStatus({ ...user, token: body.token })).toBe(200);
  });

  test("is accepted with spaces", async () => {
    const { user, code } = await createUserWithCode();

    expect(
      (await submitCode(user.email, ` ${code.slice(0, 4)} ${code.slice(4)}`))
        .status,
    ).toBe(200);
  });

  test("works once, even in parallel requests", async () => {
    const { user, code } = await createUserWithCode();

    const responses = await Promise.all([
      submitCode(user.email, code),
      submitCode(user.email, code),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  test.each([
    [29, 200],
    [30, 400],
  ])(
    "that is %i minutes old answers %i",
    async (ageMinutes, expectedStatus) => {
      server.setNow("2027-11-01T12:00:00Z");
      const { user, code } = await createUserWithCode();
      server.setNow(`2027-11-01T12:${ageMinutes}:00Z`);

      expect((await submitCode(user.email, code)).status).toBe(expectedStatus);
    },
  );

  test("is replaced by a newer one", async () => {
    const { user, code } = await createUserWithCode();
    await requestCode(user.email);

    expect((await submitCode(user.email, code)).status).toBe(400);
  });

  test("is canceled by a password change", async () => {
    const { user, code } = await createUserWithCode();
    await fetchBody(user, "POST", "/account/password", {
      currentPassword: user.password,
      newPassword: NEW_PASSWORD,
    });

    expect((await submitCode(user.email, code)).status).toBe(400);
  });

  test("does not reset another account", async () => {
    const { code } = await createUserWithCode();
    const other = await createUserWithCode();

    expect((await submitCode(other.user.email, code)).status).toBe(400);
  });

  test("is neither stored nor logged in clear text", async () => {
    const { code } = await createUserWithCode();

    const rows = await server.runSql("select * from password_resets");

    expect(JSON.stringify([rows, server.logLines])).not.toContain(code);
  });

  test.each([
    [14, 429],
    [15, 200],
  ])(
    "sent %i minutes after 10 wrong codes answers %i",
    async (delayMinutes, expectedStatus) => {
      server.setNow("2027-11-01T12:00:00Z");
      const { user, code, wrongCode } = await createUserWithCode();
      await Promise.all(
        Array.from({ length: 10 }, () => submitCode(user.email, wrongCode)),
      );
      server.setNow(`2027-11-01T12:${delayMinutes}:00Z`);

      expect((await submitCode(user.email, code)).status).toBe(expectedStatus);
    },
  );
});

describe("an unknown address", () => {
  test("gets a 204 and no e-mail", async () => {
    expect((await requestCode("unknown@example.com")).status).toBe(204);
    expect(mailer.listMessages("unknown@example.com")).toEqual([]);
  });

  test("is refused like a wrong code", async () => {
    const { user, wrongCode } = await createUserWithCode();
    const { status, body } = await submitCode(user.email, wrongCode);

    expect(await submitCode("unknown@example.com", wrongCode)).toMatchObject({
      status,
      body,
    });
  });
});

describe("a request for a code", () => {
  test.each([true, false])(
    "is refused the 6th time when hasAccount is %s",
    async (hasAccount) => {
      const email = `${randomUUID()}@example.com`;
      if (hasAccount) await signUpUser(server, { email });

      const responses = await Promise.all(
        Array.from({ length: 6 }, () => requestCode(email)),
      );

      expect(responses.map(({ status }) => status).sort()).toEqual([
        204, 204, 204, 204, 204, 429,
      ]);
    },
  );

  test("logs a failed delivery without revealing it", async () => {
    const instance = await server.startInstance({
      mailer: { sendMail: () => Promise.reject(new Error("Mailbox full")) },
    });
    const { email } = await signUpUser(server);

    expect((await requestCode(email, instance)).status).toBe(204);
    expect(server.logLines.join()).toContain("Reset code delivery failed");
  });

  test("is refused by a server with no mailer", async () => {
    const instance = await server.startInstance({ mailer: undefined });

    expect((await requestCode("dale@example.com", instance)).body.code).toBe(
      "mail_not_configured",
    );
  });
});
