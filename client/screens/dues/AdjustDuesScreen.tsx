import type { ReactElement } from "react";
import { zodResolver } from "@hookform/resolvers/zod";
import { useController, useForm } from "react-hook-form";

import { ChipGroup, type ChipOption } from "@/components/ChipGroup";
import { FormContent } from "@/components/form/FormContent";
import { MoneyField } from "@/components/form/MoneyField";
import { useLease } from "@/hooks/use-lease";
import { useEnqueueMutation } from "@/hooks/use-mutation";
import { useSaveHandler } from "@/hooks/use-save-handler";
import type { ScreenProps } from "@/navigation/stack";
import { LeaseScreenLayout } from "@/screens/common/LeaseScreenLayout";
import { formatMoney } from "@shared/lib/number-format";
import { adjustDuesSchema } from "@shared/mutations/dues";

import { BalanceCard } from "./BalanceCard";
import { getBalance } from "./balances";
import { useBalances } from "./use-balances";

function listAmountOptions(standardCents: number | null): ChipOption<number>[] {
  const waivedOption = { value: 0, label: "Waived" };
  if (!standardCents) return [waivedOption];
  return [
    { value: standardCents, label: `Standard ${formatMoney(standardCents)}` },
    { value: Math.floor(standardCents / 2), label: "Half" },
    waivedOption,
  ];
}

export function AdjustDuesScreen({
  route,
}: ScreenProps<"AdjustDues">): ReactElement {
  const { userId, season } = route.params;
  const lease = useLease();
  const balance = getBalance(useBalances(), userId, season);
  const enqueueMutation = useEnqueueMutation();
  const form = useForm({
    resolver: zodResolver(adjustDuesSchema),
    defaultValues: { userId, season, amountCents: balance.owedCents },
  });
  const { control } = form;
  const { field: amountField } = useController({
    control,
    name: "amountCents",
  });
  const handleSave = useSaveHandler(form, "Amount saved", (values) =>
    enqueueMutation("dues.adjust", values),
  );

  return (
    <LeaseScreenLayout title="Adjust dues">
      <FormContent
        control={control}
        submitLabel="Save amount"
        onSubmit={handleSave}
      >
        <BalanceCard balance={balance} />
        <MoneyField
          control={control}
          name="amountCents"
          label="Amount owed"
          hint="For the whole season, before payments. Nobody else's dues change."
        />
        <ChipGroup<number>
          label="Common amounts"
          options={listAmountOptions(
            season === lease.season ? lease.seasonDuesCents : null,
          )}
          value={amountField.value}
          onSelect={amountField.onChange}
        />
      </FormContent>
    </LeaseScreenLayout>
  );
}
