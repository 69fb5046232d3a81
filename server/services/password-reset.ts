import { randomInt } from "node:crypto";

import { hash as hashSecret } from "@node-rs/argon2";
import { addMinutes } from "date-fns/addMinutes";
import { and, eq, gt, lte } from "drizzle-orm";

import type { ServerContext } from "@server/context";
import { passwordResets, users } from "@server/db/schema/accounts";
import { ApiError } from "@server/lib/api-error";
import { describeError } from "@server/lib/error-description";
import type { MailMessage } from "@server/mail/mailer";
import {
  RESET_CODE_LENGTH,
  RESET_CODE_LIFETIME_MINUTES,
  type ResetPasswordRequest,
  type SessionResponse,
} from "@shared/api/auth";
import type { User } from "@shared/records/membership";

import {
  countAttempt,
  limitFailedAttempts,
  type AttemptLimit,
} from "./failed-attempts";
import { replacePassword, verifySecret } from "./passwords";
import { createSession } from "./sessions";
import { USER_COLUMNS } from "./users";

const CODE_REQUEST_LIMIT: AttemptLimit = {
  maxCount: 5,
  label: "codes in a row",
};

function generateResetCode(): string {
  return String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(
    RESET_CODE_LENGTH,
    "0",
  );
}

function buildResetMessage(email: string, code: string): MailMessage {
  return {
    to: email,
    subject: "Reset your Standboard password",
    text: [
      `Your code is ${code}`,
      `Enter it in Standboard within ${RESET_CODE_LIFETIME_MINUTES} minutes to choose a new password.`,
      "If you didn't ask for it, ignore this e-mail. Your password hasn't changed.",
    ].join("\n\n"),
  };
}

/** Replaces any earlier code. The outcome is the same whether or not `email` has an account. */
export async function sendResetCode(
  context: ServerContext,
  email: string,
): Promise<void> {
  const { database, mailer, logger, getNow } = context;
  if (!mailer)
    throw new ApiError(
      409,
      "mail_not_configured",
      "This server isn't set up to send e-mail. Ask whoever runs it to turn on password resets.",
    );
  await countAttempt(context, `reset-code/${email}`, CODE_REQUEST_LIMIT);

  // Hashing precedes the lookup, so that an unknown address takes as long.
  const code = generateResetCode();
  const reset = {
    codeHash: await hashSecret(code),
    expiresAt: addMinutes(getNow(), RESET_CODE_LIFETIME_MINUTES).toISOString(),
  };
  const [user] = await database
    .select({ id: users.id })
    .from(users)
    .where(eq(users.email, email));
  if (!user) return;

  await database
    .insert(passwordResets)
    .values({ userId: user.id, ...reset })
    .onConflictDoUpdate({ target: passwordResets.userId, set: reset });
  // Not awaited: the mail server's delay or refusal would reveal that the account exists.
  mailer
    .sendMail(buildResetMessage(email, code))
    .catch((error: unknown) =>
      logger.error(
        { error: describeError(error) },
        "Reset code delivery failed",
      ),
    );
}

/** Returns the code's user. Of parallel requests with one code, only the one that deletes it succeeds. */
async function consumeResetCode(
  { database, getNow }: ServerContext,
  email: string,
  code: string,
): Promise<User | undefined> {
  const [reset] = await database
    .select({ user: USER_COLUMNS, codeHash: passwordResets.codeHash })
    .from(passwordResets)
    .innerJoin(users, eq(users.id, passwordResets.userId))
    .where(
      and(
        eq(users.email, email),
        gt(passwordResets.expiresAt, getNow().toISOString()),
      ),
    );
  const isCorrect = await verifySecret(reset?.codeHash, code);
  if (!reset || !isCorrect) return undefined;

  const { rowCount } = await database
    .delete(passwordResets)
    .where(
      and(
        eq(passwordResets.userId, reset.user.id),
        eq(passwordResets.codeHash, reset.codeHash),
      ),
    );
  return rowCount === 1 ? reset.user : undefined;
}

/** Revokes every session of the user and returns a new one. */
export async function resetPassword(
  context: ServerContext,
  { email, code, newPassword }: ResetPasswordRequest,
): Promise<SessionResponse> {
  const user = await limitFailedAttempts(
    context,
    `reset-password/${email}`,
    () => consumeResetCode(context, email, code),
  );
  if (!user)
    throw new ApiError(
      400,
      "invalid_code",
      "That code is wrong or has expired. Use the newest e-mail, or send a new code.",
    );
  await replacePassword(context, user.id, newPassword);
  return { token: await createSession(context, user.id), user };
}

export async function deleteExpiredResetCodes({
  database,
  getNow,
}: Pick<ServerContext, "database" | "getNow">): Promise<void> {
  await database
    .delete(passwordResets)
    .where(lte(passwordResets.expiresAt, getNow().toISOString()));
}
