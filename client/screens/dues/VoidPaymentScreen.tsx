import type { ReactElement } from "react";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

import { Banner } from "@/components/Banner";
import { FormContent } from "@/components/form/FormContent";
import { TextField } from "@/components/form/TextField";
import { RowGroup } from "@/components/RowGroup";
import { useMembership, useRecord } from "@/hooks/use-lease";
import { useEnqueueMutation } from "@/hooks/use-mutation";
import { useSaveHandler } from "@/hooks/use-save-handler";
import type { ScreenProps } from "@/navigation/stack";
import { LeaseScreenLayout } from "@/screens/common/LeaseScreenLayout";
import { voidPaymentSchema } from "@shared/mutations/dues";

import { PaymentRow } from "./PaymentRow";

export function VoidPaymentScreen({
  route,
}: ScreenProps<"VoidPayment">): ReactElement {
  const { paymentId } = route.params;
  const payment = useRecord("payments", paymentId);
  const membership = useMembership(payment?.userId);
  const enqueueMutation = useEnqueueMutation();
  const form = useForm({
    resolver: zodResolver(voidPaymentSchema),
    defaultValues: { id: paymentId, voidReason: "" },
  });
  const handleSave = useSaveHandler(form, "Payment voided", (values) =>
    enqueueMutation("payment.void", values),
  );

  return (
    <LeaseScreenLayout title="Void payment">
      <FormContent
        control={form.control}
        submitLabel="Void payment"
        submitVariant="danger"
        onSubmit={handleSave}
      >
        {payment && (
          <RowGroup>
            <PaymentRow payment={payment} canVoid={false} />
          </RowGroup>
        )}
        <TextField
          control={form.control}
          name="voidReason"
          label="Reason"
          placeholder="Check bounced"
          hint={membership && `${membership.displayName} will see this.`}
        />
        <Banner
          tone="warning"
          title="This can't be undone"
          message="The payment stays in the history but stops counting. To fix a wrong amount, void it and record it again."
        />
      </FormContent>
    </LeaseScreenLayout>
  );
}
