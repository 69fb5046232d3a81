import { z } from "zod";

import { createNameSchema } from "@shared/lib/field-schemas";
import type { User } from "@shared/records/membership";

const EMAIL_MESSAGE = "Enter an e-mail address like dale@example.com.";
const PASSWORD_MESSAGE = "A password must be 8 to 128 characters.";

export const RESET_CODE_LENGTH = 8;
export const RESET_CODE_LIFETIME_MINUTES = 30;

const RESET_CODE_MESSAGE = `Enter the ${RESET_CODE_LENGTH} digits from the e-mail.`;

const emailSchema = z
  .string(EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(254, EMAIL_MESSAGE)
  .pipe(z.email(EMAIL_MESSAGE));

export const newPasswordSchema = z
  .string(PASSWORD_MESSAGE)
  .min(8, PASSWORD_MESSAGE)
  .max(128, PASSWORD_MESSAGE);

export const currentPasswordSchema = z
  .string("Enter your password.")
  .min(1, "Enter your password.")
  .max(128, PASSWORD_MESSAGE);

export const signUpRequestSchema = z.object({
  displayName: createNameSchema("Your name"),
  email: emailSchema,
  password: newPasswordSchema,
});

export const signInRequestSchema = z.object({
  email: emailSchema,
  password: currentPasswordSchema,
});

export const resetCodeRequestSchema = z.object({ email: emailSchema });

export const resetPasswordRequestSchema = z.object({
  email: emailSchema,
  code: z
    .string(RESET_CODE_MESSAGE)
    .transform((code) => code.replace(/\D/g, ""))
    .pipe(z.string().length(RESET_CODE_LENGTH, RESET_CODE_MESSAGE)),
  newPassword: newPasswordSchema,
});

export type ResetPasswordRequest = z.output<typeof resetPasswordRequestSchema>;
export type SignUpRequest = z.output<typeof signUpRequestSchema>;
export type SignInRequest = z.output<typeof signInRequestSchema>;

export interface SessionResponse {
  token: string;
  user: User;
}
