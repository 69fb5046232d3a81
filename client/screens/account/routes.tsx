import { Stack } from "@/navigation/stack";

import { AccountScreen } from "./AccountScreen";
import { ChangePasswordScreen } from "./ChangePasswordScreen";
import { DeleteAccountScreen } from "./DeleteAccountScreen";
import { DeleteLeaseScreen } from "./DeleteLeaseScreen";
import { EditProfileScreen } from "./EditProfileScreen";

export type AccountRoutes = {
  Account: undefined;
  EditProfile: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
  DeleteLease: undefined;
};

/** Also registered beside the lease picker, so these screens use no lease hook. */
export const accountScreens = (
  <>
    <Stack.Screen name="Account" component={AccountScreen} />
    <Stack.Screen name="EditProfile" component={EditProfileScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </>
);

export const leaseDeletionFullScreens = (
  <Stack.Screen name="DeleteLease" component={DeleteLeaseScreen} />
);
