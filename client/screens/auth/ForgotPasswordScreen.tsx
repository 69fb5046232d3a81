import type { ReactElement } from "react";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

import { AppText } from "@/components/AppText";
import { FormContent } from "@/components/form/FormContent";
import { EMAIL_INPUT_OPTIONS } from "@/components/form/input-options";
import { TextField } from "@/components/form/TextField";
import { ScreenLayout } from "@/components/ScreenLayout";
import { TextLink } from "@/components/TextLink";
import { useServices } from "@/hooks/use-services";
import { createRequestSubmitHandler } from "@/lib/request-form";
import type { ScreenProps } from "@/navigation/stack";
import { resetCodeRequestSchema } from "@shared/api/auth";

export function ForgotPasswordScreen({
  navigation,
  route,
}: ScreenProps<"ForgotPassword">): ReactElement {
  const { publicApi } = useServices();
  const form = useForm({
    resolver: zodResolver(resetCodeRequestSchema),
    defaultValues: { email: route.params.email },
  });
  const handleSubmit = createRequestSubmitHandler(form, async (values) => {
    await publicApi.post("/auth/reset-code", values);
    navigation.navigate("ResetPassword", values);
  });
  const handleExistingCode = form.handleSubmit((values) =>
    navigation.navigate("ResetPassword", values),
  );

  return (
    <ScreenLayout
      title="Reset password"
      subtitle="Step 1 of 2"
      onBack={navigation.goBack}
    >
      <FormContent
        control={form.control}
        submitLabel="Send code"
        onSubmit={handleSubmit}
      >
        <AppText tone="secondary">
          Enter the e-mail you signed up with, and we'll send you a code to
          choose a new password.
        </AppText>
        <TextField
          {...EMAIL_INPUT_OPTIONS}
          control={form.control}
          name="email"
          label="Your e-mail"
          returnKeyType="send"
          onSubmitEditing={handleSubmit}
        />
        <TextLink label="I already have a code" onPress={handleExistingCode} />
      </FormContent>
    </ScreenLayout>
  );
}
