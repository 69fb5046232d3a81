import type { ReactElement } from "react";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useFormState } from "react-hook-form";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { TextField } from "@/components/form/TextField";
import { useServices, useSession } from "@/hooks/use-services";
import { createRequestSubmitHandler } from "@/lib/request-form";
import type { ScreenProps } from "@/navigation/stack";
import { signInRequestSchema } from "@shared/api/auth";

import { EMAIL_INPUT_OPTIONS } from "./input-options";
import { WelcomeLayout } from "./WelcomeLayout";

export function SignInScreen({
  navigation,
}: ScreenProps<"SignIn">): ReactElement {
  const { requestSession } = useServices();
  const expiredUser = useSession((session) =>
    session.token ? undefined : session.account?.user,
  );
  const form = useForm({
    resolver: zodResolver(signInRequestSchema),
    defaultValues: { email: expiredUser?.email ?? "", password: "" },
  });
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const handleSubmit = createRequestSubmitHandler(form, (values) =>
    requestSession("/auth/sign-in", values),
  );

  return (
    <WelcomeLayout
      footer={
        <Button
          label="Create an account"
          variant="translucent"
          size="large"
          onPress={() => navigation.navigate("SignUp")}
        />
      }
    >
      {expiredUser && (
        <Banner
          tone="warning"
          title="Sign in again"
          message="Anything you haven't sent is safe on this phone. Camp gets it once you sign in."
        />
      )}
      <TextField
        {...EMAIL_INPUT_OPTIONS}
        control={form.control}
        name="email"
        label="E-mail"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <TextField
        control={form.control}
        name="password"
        label="Password"
        isPassword
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={handleSubmit}
      />
      {errors.root && <Banner tone="danger" message={errors.root.message} />}
      <Button
        label="Sign in"
        size="large"
        isBusy={isSubmitting}
        onPress={handleSubmit}
      />
    </WelcomeLayout>
  );
}
