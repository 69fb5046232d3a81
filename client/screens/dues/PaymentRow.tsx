import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { PendingLabel } from "@/components/PendingLabel";
import { useIsPending } from "@/hooks/use-lease";
import { formatDateWithYear } from "@/lib/time-format";
import { useStackNavigation } from "@/navigation/stack";
import { formatMoney } from "@shared/lib/number-format";
import type { Payment } from "@shared/records/dues";

interface PaymentRowProps {
  payment: Payment;
  canVoid: boolean;
}

export function PaymentRow({
  payment,
  canVoid,
}: PaymentRowProps): ReactElement {
  const navigation = useStackNavigation();
  const isPending = useIsPending(payment.id);
  const isVoid = payment.voidReason !== null;
  const amount = formatMoney(payment.amountCents);
  const date = formatDateWithYear(payment.date);

  return (
    <ListRow
      title={isVoid ? `${amount} voided` : amount}
      titleTone={isVoid ? "secondary" : "default"}
      subtitle={`${date} · ${payment.method}`}
      leading={
        <IconTile
          icon={isVoid ? "close-circle" : "cash"}
          tone={isVoid ? "neutral" : "success"}
          size="small"
        />
      }
      trailing={
        canVoid &&
        !isVoid && (
          <Button
            label="Void"
            aria-label={`Void ${amount} paid ${date}`}
            variant="secondary"
            size="small"
            onPress={() =>
              navigation.navigate("VoidPayment", { paymentId: payment.id })
            }
          />
        )
      }
    >
      {isVoid && (
        <AppText variant="small" tone="danger">
          {payment.voidReason}
        </AppText>
      )}
      {isPending && <PendingLabel />}
    </ListRow>
  );
}
