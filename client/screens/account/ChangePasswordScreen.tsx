import type { ReactElement } from "react";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useFormState } from "react-hook-form";

import { Banner } from "@/components/Banner";
import { FormContent } from "@/components/form/FormContent";
import {
  CURRENT_PASSWORD_INPUT_OPTIONS,
  NEW_PASSWORD_INPUT_OPTIONS,
} from "@/components/form/input-options";
import { TextField } from "@/components/form/TextField";
import { ScreenLayout } from "@/components/ScreenLayout";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { useUserServices } from "@/hooks/use-services";
import { useToast } from "@/hooks/use-toast";
import { createRequestSubmitHandler } from "@/lib/request-form";
import type { ScreenProps } from "@/navigation/stack";
import { changePasswordRequestSchema } from "@shared/api/account";

export function ChangePasswordScreen({
  navigation,
}: ScreenProps<"ChangePassword">): ReactElement {
  const { api } = useUserServices();
  const showToast = useToast();
  const form = useForm({
    resolver: zodResolver(changePasswordRequestSchema),
    defaultValues: { currentPassword: "", newPassword: "" },
  });
  const { isDirty } = useFormState({ control: form.control });
  const leaveScreen = useDiscardGuard(isDirty);
  const handleSubmit = createRequestSubmitHandler(form, async (passwords) => {
    await api.post("/account/password", passwords);
    showToast({ message: "Password changed" });
    leaveScreen();
  });

  return (
    <ScreenLayout
      title="Change password"
      subtitle="Needs a connection"
      onBack={navigation.goBack}
    >
      <FormContent
        control={form.control}
        submitLabel="Save password"
        onSubmit={handleSubmit}
      >
        <Banner
          tone="info"
          icon="phone-portrait"
          message="This phone stays signed in. Any other phone on your account is signed out."
        />
        <TextField
          {...CURRENT_PASSWORD_INPUT_OPTIONS}
          control={form.control}
          name="currentPassword"
          label="Current password"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus("newPassword")}
        />
        <TextField
          {...NEW_PASSWORD_INPUT_OPTIONS}
          control={form.control}
          name="newPassword"
          label="New password"
          returnKeyType="go"
          onSubmitEditing={handleSubmit}
        />
      </FormContent>
    </ScreenLayout>
  );
}
