import type { InputOptions } from "@/components/form/LabeledInput";

export const EMAIL_INPUT_OPTIONS: InputOptions = {
  keyboardType: "email-address",
  autoCapitalize: "none",
  autoCorrect: false,
  autoComplete: "email",
};
