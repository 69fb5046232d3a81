import { userInfo } from "node:os";

import { Client } from "pg";

import { getClientConfig } from "@server/db/database";
import { parseEnvironment } from "@server/environment";

const VARIABLES = {
  DATABASE_URL: "postgres://127.0.0.1:5432/standboard",
  PORT: "8080",
  MEDIA_DIRECTORY: "media",
};

afterEach(() => jest.restoreAllMocks());

test("trusts no proxy by default", () => {
  expect(parseEnvironment(VARIABLES)).toEqual({
    ...VARIABLES,
    PORT: 8080,
    TRUST_PROXY_HOP_COUNT: 0,
  });
});

test("names every missing variable", () => {
  expect(() => parseEnvironment({})).toThrow(
    /^DATABASE_URL .*\nPORT .*\nMEDIA_DIRECTORY .*$/,
  );
});

test.each([
  ["DATABASE_URL", "mysql://127.0.0.1/standboard"],
  ["PORT", ""],
  ["PORT", "65536"],
  ["TRUST_PROXY_HOP_COUNT", "true"],
  ["SMTP_URL", "https://mail.example.com"],
  ["MAIL_FROM", "camp"],
])('refuses %s="%s"', (name, value) => {
  expect(() => parseEnvironment({ ...VARIABLES, [name]: value })).toThrow(
    `${name} must be`,
  );
});

test("requires MAIL_FROM with SMTP_URL", () => {
  expect(() =>
    parseEnvironment({ ...VARIABLES, SMTP_URL: "smtps://mail.example.com" }),
  ).toThrow("MAIL_FROM must be set");
});

test.each([
  ["postgres://127.0.0.1/standboard", userInfo().username],
  ["postgres://camp@127.0.0.1/standboard", "camp"],
])(
  "chooses the database user of %s without $USER",
  (databaseUrl, expectedUser) => {
    jest.replaceProperty(process, "env", { NODE_ENV: "test" });

    expect(new Client(getClientConfig(databaseUrl)).user).toBe(expectedUser);
  },
);
