import { useState, type ReactElement } from "react";
import { zodResolver } from "@hookform/resolvers/zod";
import { useController, useForm, useWatch } from "react-hook-form";
import type { z } from "zod";

import { ChipGroup } from "@/components/ChipGroup";
import { DateField } from "@/components/form/DateField";
import { FormContent } from "@/components/form/FormContent";
import { MoneyField } from "@/components/form/MoneyField";
import { TextField } from "@/components/form/TextField";
import { useEnqueueMutation } from "@/hooks/use-mutation";
import { useToday } from "@/hooks/use-now";
import { useSaveHandler } from "@/hooks/use-save-handler";
import { useAdapters } from "@/hooks/use-services";
import type { ScreenProps } from "@/navigation/stack";
import { LeaseScreenLayout } from "@/screens/common/LeaseScreenLayout";
import { createPaymentSchema } from "@shared/mutations/dues";

import { getBalanceStatus } from "./balance-status";
import { BalanceCard } from "./BalanceCard";
import { getBalance, getBalanceCents, type Amounts } from "./balances";
import { useBalances } from "./use-balances";

const METHOD_OPTIONS = ["Cash", "Check", "Venmo", "Zelle"].map((method) => ({
  value: method,
  label: method,
}));

function describeResult(
  { owedCents, paidCents }: Amounts,
  amountCents: number,
): string {
  const { label } = getBalanceStatus({
    owedCents,
    paidCents: paidCents + amountCents,
  });
  return `After this payment: ${label.toLowerCase()}.`;
}

export function RecordPaymentScreen({
  route,
}: ScreenProps<"RecordPayment">): ReactElement {
  const { userId, season } = route.params;
  // Held in state, so that the hint does not count the payment twice while the screen closes.
  const [balance] = useState(getBalance(useBalances(), userId, season));
  // One id for every submit, so that a double tap records one payment.
  const [id] = useState(useAdapters().createId);
  const today = useToday();
  const enqueueMutation = useEnqueueMutation();
  const balanceCents = getBalanceCents(balance);
  const form = useForm<z.input<typeof createPaymentSchema>>({
    resolver: zodResolver(createPaymentSchema),
    defaultValues: {
      id,
      userId,
      season,
      amountCents: balanceCents > 0 ? balanceCents : undefined,
      date: today,
      method: "",
    },
  });
  const { control } = form;
  const amountCents = useWatch({ control, name: "amountCents" });
  const { field: methodField } = useController({ control, name: "method" });
  const handleSave = useSaveHandler(form, "Payment recorded", (values) =>
    enqueueMutation("payment.create", values),
  );

  return (
    <LeaseScreenLayout title="Record payment">
      <FormContent
        control={control}
        submitLabel="Save payment"
        onSubmit={handleSave}
      >
        <BalanceCard balance={balance} />
        <MoneyField
          control={control}
          name="amountCents"
          label="Amount"
          hint={
            amountCents > 0 ? describeResult(balance, amountCents) : undefined
          }
        />
        <DateField control={control} name="date" label="Date paid" />
        <TextField
          control={control}
          name="method"
          label="Method"
          hint="Tap one, or type it with a check number."
        />
        <ChipGroup<string>
          label="Common methods"
          options={METHOD_OPTIONS}
          value={methodField.value}
          onSelect={methodField.onChange}
        />
      </FormContent>
    </LeaseScreenLayout>
  );
}
