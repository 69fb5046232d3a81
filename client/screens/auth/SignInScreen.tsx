import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useFormState } from "react-hook-form";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import {
  CURRENT_PASSWORD_INPUT_OPTIONS,
  EMAIL_INPUT_OPTIONS,
} from "@/components/form/input-options";
import { TextField } from "@/components/form/TextField";
import { TextLink } from "@/components/TextLink";
import { SPACE } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useServices, useSession } from "@/hooks/use-services";
import { useSignOut } from "@/hooks/use-sign-out";
import { createRequestSubmitHandler } from "@/lib/request-form";
import type { ScreenProps } from "@/navigation/stack";
import { signInRequestSchema } from "@shared/api/auth";

import { WelcomeLayout } from "./WelcomeLayout";

export function SignInScreen({
  navigation,
}: ScreenProps<"SignIn">): ReactElement {
  const { requestSession } = useServices();
  const signOut = useSignOut();
  const expiredUser = useSession((session) =>
    session.token ? undefined : session.account?.user,
  );
  const form = useForm({
    resolver: zodResolver(signInRequestSchema),
    // Not `defaultValues`, so that signing out clears the address.
    values: { email: expiredUser?.email ?? "", password: "" },
  });
  const { errors, isSubmitting } = useFormState({ control: form.control });
  useAnnouncement((errors.root ?? errors.email ?? errors.password)?.message);
  const handleSubmit = createRequestSubmitHandler(form, (values) =>
    requestSession("/auth/sign-in", values),
  );
  const footerAction = expiredUser
    ? { label: "Sign out instead", onPress: signOut }
    : {
        label: "Create an account",
        onPress: () => navigation.navigate("SignUp"),
      };

  return (
    <WelcomeLayout
      footer={<Button {...footerAction} variant="translucent" size="large" />}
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
        {...CURRENT_PASSWORD_INPUT_OPTIONS}
        control={form.control}
        name="password"
        label="Password"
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
      <TextLink
        label="Forgot your password?"
        style={styles.link}
        onPress={() =>
          navigation.navigate("ForgotPassword", {
            email: form.getValues("email"),
          })
        }
      />
    </WelcomeLayout>
  );
}

const styles = StyleSheet.create({
  link: { marginVertical: -SPACE.sm },
});
