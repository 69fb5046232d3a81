import { randomUUID } from "node:crypto";

import { sendRequest, signUpUser } from "../fixtures/test-api";
import { setUpTestServer } from "../fixtures/test-server";
import { holdRowLock } from "./server-actions";

const server = setUpTestServer();

function buildAccount(fields = {}) {
  return {
    displayName: "Dale Hutto",
    email: `${randomUUID()}@example.com`,
    password: randomUUID(),
    ...fields,
  };
}

function sendSignUp(account: object) {
  return sendRequest(server, "POST", "/auth/sign-up", account);
}

function sendSignIn({ email, password }: { email: string; password: string }) {
  return sendRequest(server, "POST", "/auth/sign-in", { email, password });
}

function sendWrongPasswords(email: string, attemptCount: number) {
  return Promise.all(
    Array.from({ length: attemptCount }, () =>
      sendSignIn({ email, password: randomUUID() }),
    ),
  );
}

function listLeases(token: string) {
  return sendRequest({ url: server.url, token }, "GET", "/leases");
}

describe("sign-up", () => {
  test("returns the user and a working token", async () => {
    server.setNow("2027-11-01T15:00:00.000Z");
    const account = buildAccount();

    const { body } = await sendSignUp(account);

    expect(body.user).toEqual({
      id: expect.any(String),
      displayName: "Dale Hutto",
      email: account.email,
      phone: null,
      emergencyContactName: null,
      emergencyContactPhone: null,
      createdAt: "2027-11-01T15:00:00.000Z",
    });
    expect(await listLeases(body.token)).toMatchObject({ status: 200 });
  });

  test("stores only hashes of the password and the token", async () => {
    const { body } = await sendSignUp(buildAccount());

    const [row] = await server.runSql(
      "select * from users join sessions on user_id = users.id where users.id = $1",
      [body.user.id],
    );

    expect(row.password_hash).toMatch(/^\$argon2id\$/);
    expect(JSON.stringify(row)).not.toContain(body.token);
  });

  test("refuses an e-mail address in use, in any letter case", async () => {
    const { email } = await signUpUser(server);

    const response = await sendSignUp(
      buildAccount({ email: email.toUpperCase() }),
    );

    expect(response).toMatchObject({
      status: 409,
      body: { code: "email_taken" },
    });
  });

  test.each([7, 129])("refuses a password of %i characters", async (length) => {
    const response = await sendSignUp(
      buildAccount({ password: "x".repeat(length) }),
    );

    expect(response).toMatchObject({
      status: 400,
      body: { message: "A password must be 8 to 128 characters." },
    });
  });
});

describe("sign-in", () => {
  test("accepts the e-mail address with capitals and spaces", async () => {
    const { id, email, password } = await signUpUser(server);

    const response = await sendSignIn({
      email: ` ${email.toUpperCase()} `,
      password,
    });

    expect(response).toMatchObject({ status: 200, body: { user: { id } } });
  });

  test("answers a wrong password and an unknown address alike", async () => {
    const { email } = await signUpUser(server);

    const wrongPasswordResponse = await sendSignIn(buildAccount({ email }));
    const unknownAddressResponse = await sendSignIn(buildAccount());

    expect(wrongPasswordResponse).toMatchObject({
      status: 401,
      body: { code: "invalid_credentials" },
    });
    expect(unknownAddressResponse).toMatchObject({
      status: 401,
      body: wrongPasswordResponse.body,
    });
  });

  test("checks only 10 of 25 wrong passwords sent in parallel", async () => {
    const { email } = await signUpUser(server);

    const responses = await sendWrongPasswords(email, 25);

    expect(responses.map(({ status }) => status).sort()).toEqual([
      ...Array(10).fill(401),
      ...Array(15).fill(429),
    ]);
  });

  test.each([
    ["15:14:59", 429],
    ["15:15:00", 200],
  ])(
    "after 10 failures at 15:00, answers the right password at %s with %i",
    async (time, status) => {
      server.setNow("2027-11-01T15:00:00Z");
      const user = await signUpUser(server);
      await sendWrongPasswords(user.email, 10);

      server.setNow(`2027-11-01T${time}Z`);

      expect(await sendSignIn(user)).toMatchObject({ status });
    },
  );

  test("does not count a success as a failure", async () => {
    const user = await signUpUser(server);
    await sendWrongPasswords(user.email, 9);
    await sendSignIn(user);

    expect(await sendSignIn(user)).toMatchObject({ status: 200 });
  });

  test("refuses a password that is replaced while it is being verified", async () => {
    const user = await signUpUser(server);
    const { waitForBlockedPid, releaseLock } = await holdRowLock(
      server,
      "update users set password_hash = 'replaced' where id = $1",
      [user.id],
    );

    const response = sendSignIn(user);
    await waitForBlockedPid().finally(releaseLock);

    expect(await response).toMatchObject({ status: 401 });
  });

  test("refuses the 601st request from one address", async () => {
    const instance = await server.startInstance();
    for (let index = 0; index < 600; index += 1)
      await sendRequest(instance, "POST", "/auth/sign-in", {});

    const response = await sendRequest(instance, "POST", "/auth/sign-in", {});

    expect(response).toMatchObject({
      status: 429,
      body: { code: "too_many_requests" },
    });
  });
});

describe("a session", () => {
  test("ends on sign-out", async () => {
    const user = await signUpUser(server);

    await sendRequest(user, "POST", "/auth/sign-out");

    expect(await listLeases(user.token)).toMatchObject({
      status: 401,
      body: { code: "unauthenticated" },
    });
  });

  test("survives a sign-out on the user's other phone", async () => {
    const user = await signUpUser(server);
    const { body } = await sendSignIn(user);

    await sendRequest(user, "POST", "/auth/sign-out");

    expect(await listLeases(body.token)).toMatchObject({ status: 200 });
  });

  test("ends after 401 days without use", async () => {
    server.setNow("2027-01-01T00:00:00Z");
    const { token } = await signUpUser(server);

    server.setNow("2028-02-06T00:00:00Z");

    expect(await listLeases(token)).toMatchObject({ status: 401 });
  });

  test("is renewed by use", async () => {
    server.setNow("2027-01-01T00:00:00Z");
    const { token } = await signUpUser(server);
    server.setNow("2027-12-01T00:00:00Z");
    await listLeases(token);

    server.setNow("2028-12-01T00:00:00Z");

    expect(await listLeases(token)).toMatchObject({ status: 200 });
  });
});
