import { useEffect, type ReactElement } from "react";
import { useStore } from "zustand";

import {
  LeaseIdContext,
  UserServicesContext,
  useSession,
  useUserServices,
} from "@/hooks/use-services";
import { accountScreens } from "@/screens/account/routes";
import { authScreens } from "@/screens/auth/routes";
import { UnreadableStorageScreen } from "@/screens/auth/UnreadableStorageScreen";
import { LeaseDownloadScreen } from "@/screens/lease-picker/LeaseDownloadScreen";
import { leasePickerScreens } from "@/screens/lease-picker/routes";
import { useRemovalToast } from "@/screens/lease-picker/use-removal-toast";

import { browseScreens, fullScreens } from "./lease-screens";
import { LeaseTabs } from "./LeaseTabs";
import { RootStack } from "./RootStack";
import { Stack } from "./stack";

function SignedInNavigator(): ReactElement {
  const { leaseViewStore, syncNow } = useUserServices();
  const leaseId = useSession((session) => session.account?.activeLeaseId);
  const membershipStatus = useStore(leaseViewStore, (views) =>
    leaseId ? views[leaseId]?.membership.status : undefined,
  );

  useRemovalToast();
  useEffect(() => {
    void syncNow();
  }, [syncNow, leaseId]);

  if (!leaseId || membershipStatus === "removed") {
    return (
      <RootStack>
        {leasePickerScreens}
        {accountScreens}
      </RootStack>
    );
  }
  if (!membershipStatus) return <LeaseDownloadScreen />;
  return (
    <LeaseIdContext key={leaseId} value={leaseId}>
      <RootStack>
        <Stack.Screen name="Tabs" component={LeaseTabs} />
        {fullScreens}
        {browseScreens}
      </RootStack>
    </LeaseIdContext>
  );
}

/** Chooses between sign-in, the lease picker and a lease. */
export function SessionNavigator(): ReactElement | null {
  const { status, token, userServices } = useSession((session) => session);
  if (status === "loading") return null;
  if (status === "unreadable") return <UnreadableStorageScreen />;
  if (!token || !userServices) return <RootStack>{authScreens}</RootStack>;
  return (
    <UserServicesContext value={userServices}>
      <SignedInNavigator />
    </UserServicesContext>
  );
}
