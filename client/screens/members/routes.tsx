import { Stack } from "@/navigation/stack";

import { InvitesScreen } from "./InvitesScreen";
import { MemberScreen } from "./MemberScreen";
import { MembersScreen } from "./MembersScreen";

export type MemberRoutes = {
  Members: undefined;
  Member: { userId: string };
  Invites: undefined;
};

export const memberBrowseScreens = (
  <>
    <Stack.Screen name="Members" component={MembersScreen} />
    <Stack.Screen name="Member" component={MemberScreen} />
    <Stack.Screen name="Invites" component={InvitesScreen} />
  </>
);
