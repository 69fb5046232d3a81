import type { ReactElement } from "react";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useFormState } from "react-hook-form";

import { FormContent } from "@/components/form/FormContent";
import {
  EMAIL_INPUT_OPTIONS,
  NEW_PASSWORD_INPUT_OPTIONS,
} from "@/components/form/input-options";
import { TextField } from "@/components/form/TextField";
import { ScreenLayout } from "@/components/ScreenLayout";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { useServices } from "@/hooks/use-services";
import { createRequestSubmitHandler } from "@/lib/request-form";
import type { ScreenProps } from "@/navigation/stack";
import { LegalLinks } from "@/screens/common/LegalLinks";
import { signUpRequestSchema } from "@shared/api/auth";

export function SignUpScreen({
  navigation,
}: ScreenProps<"SignUp">): ReactElement {
  const { requestSession } = useServices();
  const form = useForm({
    resolver: zodResolver(signUpRequestSchema),
    defaultValues: { displayName: "", email: "", password: "" },
  });
  const { isDirty } = useFormState({ control: form.control });
  useDiscardGuard(isDirty);
  const handleSubmit = createRequestSubmitHandler(form, (values) =>
    requestSession("/auth/sign-up", values),
  );

  return (
    <ScreenLayout
      title="Create an account"
      subtitle="Free for members and guests"
      onBack={navigation.goBack}
    >
      <FormContent
        control={form.control}
        submitLabel="Sign up"
        onSubmit={handleSubmit}
      >
        <TextField
          control={form.control}
          name="displayName"
          label="Your name"
          hint="The name they know you by at camp."
          autoComplete="name"
          autoCapitalize="words"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus("email")}
        />
        <TextField
          {...EMAIL_INPUT_OPTIONS}
          control={form.control}
          name="email"
          label="E-mail"
          hint="For signing in. Only lease managers see it."
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus("password")}
        />
        <TextField
          {...NEW_PASSWORD_INPUT_OPTIONS}
          control={form.control}
          name="password"
          label="Password"
          returnKeyType="go"
          onSubmitEditing={handleSubmit}
        />
        <LegalLinks />
      </FormContent>
    </ScreenLayout>
  );
}
