import { Stack } from "@/navigation/stack";

import { BlockedAuthorsScreen } from "./BlockedAuthorsScreen";
import { ChatScreen } from "./ChatScreen";
import { ReportedMessagesScreen } from "./ReportedMessagesScreen";

export type ChatRoutes = {
  Chat: undefined;
  ReportedMessages: undefined;
  BlockedAuthors: undefined;
};

export const chatBrowseScreens = (
  <Stack.Screen name="Chat" component={ChatScreen} />
);

export const chatFullScreens = (
  <>
    <Stack.Screen name="ReportedMessages" component={ReportedMessagesScreen} />
    <Stack.Screen name="BlockedAuthors" component={BlockedAuthorsScreen} />
  </>
);
