import { z } from "zod";

import { createNameSchema } from "@shared/lib/field-schemas";
import type { User } from "@shared/records/membership";

const EMAIL_MESSAGE = "Enter an e-mail address like dale@example.com.";
const PASSWORD_MESSAGE = "A password must be 8 to 128 characters.";

export const emailSchema = z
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

export type SignUpRequest = z.output<typeof signUpRequestSchema>;
export type SignInRequest = z.output<typeof signInRequestSchema>;

export interface SessionResponse {
  token: string;
  user: User;
}
