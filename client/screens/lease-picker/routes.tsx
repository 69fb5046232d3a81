import { Stack } from "@/navigation/stack";

import { CreateLeaseScreen } from "./CreateLeaseScreen";
import { JoinLeaseScreen } from "./JoinLeaseScreen";
import { LeasePickerScreen } from "./LeasePickerScreen";

export type LeasePickerRoutes = {
  LeasePicker: undefined;
  CreateLease: undefined;
  JoinLease: undefined;
};

export const leasePickerScreens = (
  <>
    <Stack.Screen name="LeasePicker" component={LeasePickerScreen} />
    <Stack.Screen name="CreateLease" component={CreateLeaseScreen} />
    <Stack.Screen name="JoinLease" component={JoinLeaseScreen} />
  </>
);
