import { z } from "zod";

import { createNameSchema, createTextSchema } from "@shared/lib/field-schemas";
import { optionalPhoneNumberSchema } from "@shared/lib/phone-number";

import { currentPasswordSchema, newPasswordSchema } from "./auth";

/** Replaces the name of a deleted account on the records that its leases keep. */
export const FORMER_MEMBER_NAME = "Former member";

export const profileSchema = z.object({
  displayName: createNameSchema("Your name"),
  phone: optionalPhoneNumberSchema,
  emergencyContactName: createTextSchema("Their name", 80)
    .nullable()
    .transform((name) => name || null),
  emergencyContactPhone: optionalPhoneNumberSchema,
});

export const updateProfileRequestSchema = profileSchema.partial();

export const changePasswordRequestSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});

export const deleteAccountRequestSchema = z.object({
  password: currentPasswordSchema,
});

export type ChangePasswordRequest = z.output<
  typeof changePasswordRequestSchema
>;
