import type { ReactElement } from "react";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

import { FormContent } from "@/components/form/FormContent";
import { TextField } from "@/components/form/TextField";
import { RowGroup } from "@/components/RowGroup";
import { useLease } from "@/hooks/use-lease";
import { useUserServices } from "@/hooks/use-services";
import { useToast } from "@/hooks/use-toast";
import { createRequestSubmitHandler } from "@/lib/request-form";
import { LeaseScreenLayout } from "@/screens/common/LeaseScreenLayout";
import { createDeleteLeaseRequestSchema } from "@shared/api/lease-deletion";

import { CheckedInWarning } from "./CheckedInWarning";
import { ConsequenceRow } from "./ConsequenceRow";

export function DeleteLeaseScreen(): ReactElement {
  const lease = useLease();
  const { api, syncNow } = useUserServices();
  const showToast = useToast();
  const form = useForm({
    resolver: zodResolver(createDeleteLeaseRequestSchema(lease.name)),
    defaultValues: { name: "" },
  });
  const handleSubmit = createRequestSubmitHandler(form, async (values) => {
    await api.post(`/leases/${lease.id}/delete`, values);
    showToast({ message: `${lease.name} was deleted` });
    // The catch-up answers membership_removed, which purges the lease as on any member's phone.
    await syncNow();
  });

  return (
    <LeaseScreenLayout title="Delete lease">
      <FormContent
        control={form.control}
        submitLabel="Delete for everyone"
        submitVariant="danger"
        onSubmit={handleSubmit}
      >
        <CheckedInWarning />
        <RowGroup>
          <ConsequenceRow
            icon="trash"
            tone="danger"
            title="Everything is erased"
            description="The map, sign-in log, harvests, dues, chat, documents and photos, on every member's phone."
          />
          <ConsequenceRow
            icon="card"
            tone="warning"
            title="Billing doesn't stop"
            description="If the lease has a subscription, whoever pays must cancel it in the App Store or Google Play."
          />
        </RowGroup>
        <TextField
          control={form.control}
          name="name"
          label="Lease name"
          hint={`Type "${lease.name}" to confirm. This can't be undone.`}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
        />
      </FormContent>
    </LeaseScreenLayout>
  );
}
