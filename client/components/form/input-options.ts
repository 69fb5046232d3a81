import type { InputOptions } from "./LabeledInput";

export const EMAIL_INPUT_OPTIONS: InputOptions = {
  keyboardType: "email-address",
  autoCapitalize: "none",
  autoCorrect: false,
  autoComplete: "email",
};

export const CURRENT_PASSWORD_INPUT_OPTIONS: InputOptions = {
  isPassword: true,
  autoComplete: "current-password",
};

export const NEW_PASSWORD_INPUT_OPTIONS: InputOptions & { hint: string } = {
  isPassword: true,
  autoComplete: "new-password",
  hint: "At least 8 characters.",
};
