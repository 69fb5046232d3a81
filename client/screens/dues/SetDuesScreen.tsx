import { useState, type ReactElement } from "react";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import type { z } from "zod";

import { FormContent } from "@/components/form/FormContent";
import { MoneyField } from "@/components/form/MoneyField";
import { MetadataRow } from "@/components/MetadataRow";
import { useLease } from "@/hooks/use-lease";
import { useEnqueueMutation } from "@/hooks/use-mutation";
import { useSaveHandler } from "@/hooks/use-save-handler";
import { LeaseScreenLayout } from "@/screens/common/LeaseScreenLayout";
import { bulkUpdateDuesSchema } from "@shared/mutations/dues";

export function SetDuesScreen(): ReactElement {
  // Held in state, so that the form keeps its season if another manager starts the next one.
  const [{ season, seasonDuesCents }] = useState(useLease());
  const enqueueMutation = useEnqueueMutation();
  const form = useForm<z.input<typeof bulkUpdateDuesSchema>>({
    resolver: zodResolver(bulkUpdateDuesSchema),
    defaultValues: { season, amountCents: seasonDuesCents ?? undefined },
  });
  const handleSave = useSaveHandler(form, "Dues set", (values) =>
    enqueueMutation("dues.bulkUpdate", values),
  );

  return (
    <LeaseScreenLayout title="Set dues">
      <FormContent
        control={form.control}
        submitLabel="Set for everyone"
        onSubmit={handleSave}
      >
        <MoneyField
          control={form.control}
          name="amountCents"
          label="Amount per member"
          hint={`For the whole ${season} season.`}
        />
        <MetadataRow icon="people">
          Every manager and member owes this, and so does anyone who joins
          later. Guests owe nothing.
        </MetadataRow>
        <MetadataRow icon="create">
          Payments stay as they are, and anyone whose amount you adjusted keeps
          it.
        </MetadataRow>
      </FormContent>
    </LeaseScreenLayout>
  );
}
