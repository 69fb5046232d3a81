import { createSmtpMailer } from "@server/mail/mailer";

import { startSmtpMock } from "./smtp-mock";

const SENDER = "camp@example.com";
const MESSAGE = {
  to: "dale@example.com",
  subject: "Reset",
  text: "Your code is 12345678",
};

let smtpMock: Awaited<ReturnType<typeof startSmtpMock>>;

beforeEach(async () => {
  smtpMock = await startSmtpMock();
});
afterEach(() => smtpMock.close());

test("delivers a message from the configured sender", async () => {
  await createSmtpMailer(`smtp://127.0.0.1:${smtpMock.port}`, SENDER).sendMail(
    MESSAGE,
  );

  expect(smtpMock.receivedLines).toEqual(
    expect.arrayContaining([
      "MAIL FROM:<camp@example.com>",
      "RCPT TO:<dale@example.com>",
      "Subject: Reset",
      "Your code is 12345678",
    ]),
  );
});

test("authenticates with the percent-decoded credentials of the URL", async () => {
  await createSmtpMailer(
    `smtp://camp:p%40ss@127.0.0.1:${smtpMock.port}`,
    SENDER,
  ).sendMail(MESSAGE);

  expect(smtpMock.receivedLines).toContain(
    `AUTH PLAIN ${btoa("\0camp\0p@ss")}`,
  );
});

test("sends no credentials in clear text when the URL sets requireTLS", async () => {
  const mailer = createSmtpMailer(
    `smtp://camp:secret@127.0.0.1:${smtpMock.port}?requireTLS=true`,
    SENDER,
  );

  await expect(mailer.sendMail(MESSAGE)).rejects.toMatchObject({
    code: "ETLS",
  });
  expect(smtpMock.receivedLines.join()).not.toContain("AUTH");
});
