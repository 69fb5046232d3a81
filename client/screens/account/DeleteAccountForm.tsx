import type { ReactElement } from "react";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useStore } from "zustand";

import { Banner } from "@/components/Banner";
import { FormContent } from "@/components/form/FormContent";
import { CURRENT_PASSWORD_INPUT_OPTIONS } from "@/components/form/input-options";
import { TextField } from "@/components/form/TextField";
import { RowGroup } from "@/components/RowGroup";
import { useServices, useUserServices } from "@/hooks/use-services";
import { useToast } from "@/hooks/use-toast";
import { createRequestSubmitHandler } from "@/lib/request-form";
import { findOwnCheckIn } from "@/stores/own-check-in";
import {
  deleteAccountRequestSchema,
  FORMER_MEMBER_NAME,
} from "@shared/api/account";

import { ConsequenceRow } from "./ConsequenceRow";

export function DeleteAccountForm(): ReactElement {
  const { endSession } = useServices();
  const { api, leaseViewStore } = useUserServices();
  const standName = useStore(
    leaseViewStore,
    (views) => findOwnCheckIn(views)?.stand.name,
  );
  const showToast = useToast();
  const form = useForm({
    resolver: zodResolver(deleteAccountRequestSchema),
    defaultValues: { password: "" },
  });
  const handleSubmit = createRequestSubmitHandler(form, async (values) => {
    await api.post("/account/delete", values);
    await endSession();
    showToast({ message: "Your account was deleted" });
  });

  return (
    <FormContent
      control={form.control}
      submitLabel="Delete my account"
      submitVariant="danger"
      onSubmit={handleSubmit}
    >
      {standName ? (
        <Banner
          tone="danger"
          title={`You're checked in at ${standName}`}
          message="Deleting your account checks you out. Camp won't know you're still in the woods."
        />
      ) : null}
      <RowGroup>
        <ConsequenceRow
          icon="person-remove"
          tone="danger"
          title="Your details are erased"
          description="Name, e-mail, phone and emergency contact. You leave every lease."
        />
        <ConsequenceRow
          icon="archive"
          tone="neutral"
          title="The club keeps its records"
          description={`Your check-ins, harvests, messages, photos and payments stay under "${FORMER_MEMBER_NAME}".`}
        />
        <ConsequenceRow
          icon="card"
          tone="warning"
          title="Billing doesn't stop"
          description="If you pay for a lease, cancel it in the App Store or Google Play."
        />
      </RowGroup>
      <TextField
        {...CURRENT_PASSWORD_INPUT_OPTIONS}
        control={form.control}
        name="password"
        label="Your password"
        hint="This can't be undone."
      />
    </FormContent>
  );
}
