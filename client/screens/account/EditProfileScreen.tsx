import type { ReactElement } from "react";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useFormState } from "react-hook-form";

import { Banner } from "@/components/Banner";
import { FormContent } from "@/components/form/FormContent";
import { TextField } from "@/components/form/TextField";
import { ScreenLayout } from "@/components/ScreenLayout";
import { SectionHeader } from "@/components/SectionHeader";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { useServices, useSession, useUserServices } from "@/hooks/use-services";
import { useToast } from "@/hooks/use-toast";
import { pickChangedFields } from "@/lib/changed-fields";
import { createRequestSubmitHandler } from "@/lib/request-form";
import type { ScreenProps } from "@/navigation/stack";
import { profileSchema } from "@shared/api/account";
import type { User } from "@shared/records/membership";

export function EditProfileScreen({
  navigation,
}: ScreenProps<"EditProfile">): ReactElement {
  const { updateAccount } = useServices();
  const { api, syncNow } = useUserServices();
  const user = useSession((session) => session.account?.user);
  const showToast = useToast();
  const form = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: user,
  });
  const { isDirty } = useFormState({ control: form.control });
  const leaveScreen = useDiscardGuard(isDirty);
  const handleSubmit = createRequestSubmitHandler(form, async (profile) => {
    const { data } = await api.patch<{ user: User }>(
      "/account",
      pickChangedFields(profile, user ?? {}),
    );
    await updateAccount({ user: data.user });
    // Only the open lease has a socket.
    void syncNow();
    showToast({ message: "Profile saved" });
    leaveScreen();
  });

  return (
    <ScreenLayout
      title="Edit profile"
      subtitle="Needs a connection"
      onBack={navigation.goBack}
    >
      <FormContent
        control={form.control}
        submitLabel="Save"
        onSubmit={handleSubmit}
      >
        <Banner
          tone="info"
          icon="people"
          message="Everyone on your leases sees these details, guests too, so they know who to call if you don't come back."
        />
        <TextField
          control={form.control}
          name="displayName"
          label="Your name"
          autoComplete="name"
          autoCapitalize="words"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus("phone")}
        />
        <TextField
          control={form.control}
          name="phone"
          label="Your phone"
          hint="Optional. Include the area code."
          keyboardType="phone-pad"
          autoComplete="tel"
        />
        <SectionHeader
          title="Emergency contact"
          subtitle="Optional. Someone who isn't hunting with you."
        />
        <TextField
          control={form.control}
          name="emergencyContactName"
          label="Their name"
          autoComplete="off"
          autoCapitalize="words"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus("emergencyContactPhone")}
        />
        <TextField
          control={form.control}
          name="emergencyContactPhone"
          label="Their phone"
          keyboardType="phone-pad"
          autoComplete="off"
        />
      </FormContent>
    </ScreenLayout>
  );
}
