import { useState, type ReactElement } from "react";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useFormState } from "react-hook-form";

import { Banner } from "@/components/Banner";
import { FormContent } from "@/components/form/FormContent";
import { SelectField } from "@/components/form/SelectField";
import { TextField } from "@/components/form/TextField";
import { ScreenLayout } from "@/components/ScreenLayout";
import { STATE_OPTIONS } from "@/constants/states";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { useServices, useUserServices } from "@/hooks/use-services";
import { createRequestSubmitHandler } from "@/lib/request-form";
import type { ScreenProps } from "@/navigation/stack";
import { createLeaseRequestSchema } from "@shared/api/leases";
import { getMemberCap, TRIAL_DAY_COUNT } from "@shared/rules/plans";

export function CreateLeaseScreen({
  navigation,
}: ScreenProps<"CreateLease">): ReactElement {
  const { adapters, updateAccount } = useServices();
  const { createLease } = useUserServices();
  // One id for every attempt, so that a retry after a lost response creates one lease.
  const [id] = useState(adapters.createId);
  const form = useForm({
    resolver: zodResolver(createLeaseRequestSchema),
    defaultValues: { id, name: "", timeZone: adapters.timeZone },
  });
  useDiscardGuard(useFormState({ control: form.control }).isDirty);
  const handleSubmit = createRequestSubmitHandler(form, async (values) => {
    const lease = await createLease(values);
    await updateAccount({ activeLeaseId: lease.id });
  });

  return (
    <ScreenLayout
      title="New lease"
      subtitle="You'll be its owner"
      onBack={navigation.goBack}
    >
      <FormContent
        control={form.control}
        submitLabel="Start free trial"
        onSubmit={handleSubmit}
      >
        <TextField
          control={form.control}
          name="name"
          label="Lease name"
          hint="What your members call the club or the place."
          autoCapitalize="words"
        />
        <SelectField
          control={form.control}
          name="state"
          label="State"
          placeholder="Choose a state"
          options={STATE_OPTIONS}
        />
        <Banner
          tone="success"
          icon="gift"
          title={`Free for ${TRIAL_DAY_COUNT} days`}
          message={`Invite up to ${getMemberCap("trial")} people. Nothing is charged, and members never pay for the app.`}
        />
      </FormContent>
    </ScreenLayout>
  );
}
