import { useTransition, type ReactElement } from "react";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { FormContent } from "@/components/form/FormContent";
import { NEW_PASSWORD_INPUT_OPTIONS } from "@/components/form/input-options";
import { TextField } from "@/components/form/TextField";
import { ScreenLayout } from "@/components/ScreenLayout";
import { useServices } from "@/hooks/use-services";
import { useToast } from "@/hooks/use-toast";
import { createRequestSubmitHandler } from "@/lib/request-form";
import type { ScreenProps } from "@/navigation/stack";
import { getErrorMessage } from "@/services/api-client";
import {
  RESET_CODE_LENGTH,
  RESET_CODE_LIFETIME_MINUTES,
  resetPasswordRequestSchema,
} from "@shared/api/auth";

function ResendCodeButton({ email }: { email: string }): ReactElement {
  const { publicApi } = useServices();
  const showToast = useToast();
  const [isSending, startSending] = useTransition();

  function sendCode(): Promise<void> {
    return publicApi.post("/auth/reset-code", { email }).then(
      () => showToast({ message: "Sent. Only the newest code works." }),
      (error: unknown) =>
        showToast({ message: getErrorMessage(error), tone: "danger" }),
    );
  }

  return (
    <Button
      label="Send a new code"
      icon="refresh"
      variant="outline"
      isBusy={isSending}
      onPress={() => startSending(sendCode)}
    />
  );
}

export function ResetPasswordScreen({
  navigation,
  route,
}: ScreenProps<"ResetPassword">): ReactElement {
  const { email } = route.params;
  const { requestSession } = useServices();
  const form = useForm({
    resolver: zodResolver(resetPasswordRequestSchema),
    defaultValues: { email, code: "", newPassword: "" },
  });
  const handleSubmit = createRequestSubmitHandler(form, (values) =>
    requestSession("/auth/reset-password", values),
  );

  return (
    <ScreenLayout
      title="Reset password"
      subtitle="Step 2 of 2"
      onBack={navigation.goBack}
    >
      <FormContent
        control={form.control}
        submitLabel="Save and sign in"
        onSubmit={handleSubmit}
      >
        <Banner
          tone="info"
          icon="mail"
          title="Check your e-mail"
          message={`If ${email} has an account, the code is in its inbox or junk folder.`}
        />
        <TextField
          control={form.control}
          name="code"
          label="Code"
          hint={`${RESET_CODE_LENGTH} digits. It works for ${RESET_CODE_LIFETIME_MINUTES} minutes.`}
          keyboardType="number-pad"
          autoComplete="one-time-code"
        />
        <TextField
          {...NEW_PASSWORD_INPUT_OPTIONS}
          control={form.control}
          name="newPassword"
          label="New password"
          returnKeyType="go"
          onSubmitEditing={handleSubmit}
        />
        <ResendCodeButton email={email} />
      </FormContent>
    </ScreenLayout>
  );
}
