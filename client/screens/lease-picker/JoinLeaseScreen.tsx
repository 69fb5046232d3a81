import type { ReactElement } from "react";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

import { FormContent } from "@/components/form/FormContent";
import { TextField } from "@/components/form/TextField";
import { ScreenLayout } from "@/components/ScreenLayout";
import { useServices, useUserServices } from "@/hooks/use-services";
import { createRequestSubmitHandler } from "@/lib/request-form";
import type { ScreenProps } from "@/navigation/stack";
import { joinLeaseRequestSchema } from "@shared/api/leases";

export function JoinLeaseScreen({
  navigation,
}: ScreenProps<"JoinLease">): ReactElement {
  const { updateAccount } = useServices();
  const { joinLease } = useUserServices();
  const form = useForm({
    resolver: zodResolver(joinLeaseRequestSchema),
    defaultValues: { code: "" },
  });
  const handleSubmit = createRequestSubmitHandler(form, async ({ code }) => {
    const lease = await joinLease(code);
    await updateAccount({ activeLeaseId: lease.id });
  });

  return (
    <ScreenLayout
      title="Join a lease"
      subtitle="With a code from its manager"
      onBack={navigation.goBack}
    >
      <FormContent
        control={form.control}
        submitLabel="Join"
        onSubmit={handleSubmit}
      >
        <TextField
          control={form.control}
          name="code"
          label="Invite code"
          hint="Eight letters and numbers. Spaces and dashes don't matter."
          autoFocus
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={handleSubmit}
        />
      </FormContent>
    </ScreenLayout>
  );
}
