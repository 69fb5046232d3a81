import { Stack } from "@/navigation/stack";

import { AdjustDuesScreen } from "./AdjustDuesScreen";
import type { BalanceKey } from "./balances";
import { DuesScreen } from "./DuesScreen";
import { MemberDuesScreen } from "./MemberDuesScreen";
import { RecordPaymentScreen } from "./RecordPaymentScreen";
import { SetDuesScreen } from "./SetDuesScreen";
import { VoidPaymentScreen } from "./VoidPaymentScreen";

export type DuesRoutes = {
  Dues: undefined;
  MemberDues: BalanceKey;
  SetDues: undefined;
  AdjustDues: BalanceKey;
  RecordPayment: BalanceKey;
  VoidPayment: { paymentId: string };
};

export const duesBrowseScreens = (
  <>
    <Stack.Screen name="Dues" component={DuesScreen} />
    <Stack.Screen name="MemberDues" component={MemberDuesScreen} />
  </>
);

export const duesFullScreens = (
  <>
    <Stack.Screen name="SetDues" component={SetDuesScreen} />
    <Stack.Screen name="AdjustDues" component={AdjustDuesScreen} />
    <Stack.Screen name="RecordPayment" component={RecordPaymentScreen} />
    <Stack.Screen name="VoidPayment" component={VoidPaymentScreen} />
  </>
);
