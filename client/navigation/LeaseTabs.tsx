import type { ReactElement } from "react";
import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from "@react-navigation/bottom-tabs";

import { FloatingTabBar } from "@/components/FloatingTabBar";
import { Icon } from "@/components/Icon";
import { useOverdueCount } from "@/hooks/use-presences";
import { useChatBadgeCount } from "@/screens/chat/use-unread";
import { useDueTaskCount } from "@/screens/tasks/use-due-task-count";

import { browseScreens } from "./lease-screens";
import { Stack, STACK_OPTIONS, type Routes, type TabRoutes } from "./stack";

const Tab = createBottomTabNavigator<TabRoutes>();

function TabStack({
  firstScreen,
}: {
  firstScreen: keyof Routes;
}): ReactElement {
  return (
    <Stack.Navigator
      initialRouteName={firstScreen}
      screenOptions={STACK_OPTIONS}
    >
      {browseScreens}
    </Stack.Navigator>
  );
}

function buildTabOptions(
  title: string,
  glyph: "people" | "map" | "hammer" | "chatbubbles" | "grid",
  badgeCount = 0,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarBadge: badgeCount > 0 ? badgeCount : undefined,
    tabBarIcon: ({ focused, color, size }) => (
      <Icon
        name={focused ? glyph : `${glyph}-outline`}
        color={color}
        size={size}
      />
    ),
  };
}

export function LeaseTabs(): ReactElement {
  const overdueCount = useOverdueCount();
  const dueTaskCount = useDueTaskCount();
  const chatBadgeCount = useChatBadgeCount();
  return (
    <Tab.Navigator
      screenOptions={STACK_OPTIONS}
      tabBar={(props) => <FloatingTabBar {...props} />}
    >
      <Tab.Screen
        name="WhosInTab"
        options={buildTabOptions("Who's In", "people", overdueCount)}
      >
        {() => <TabStack firstScreen="WhosIn" />}
      </Tab.Screen>
      <Tab.Screen name="MapTab" options={buildTabOptions("Map", "map")}>
        {() => <TabStack firstScreen="Map" />}
      </Tab.Screen>
      <Tab.Screen
        name="TasksTab"
        options={buildTabOptions("Tasks", "hammer", dueTaskCount)}
      >
        {() => <TabStack firstScreen="Tasks" />}
      </Tab.Screen>
      <Tab.Screen
        name="ChatTab"
        options={buildTabOptions("Chat", "chatbubbles", chatBadgeCount)}
      >
        {() => <TabStack firstScreen="Chat" />}
      </Tab.Screen>
      <Tab.Screen name="LeaseTab" options={buildTabOptions("Lease", "grid")}>
        {() => <TabStack firstScreen="LeaseHome" />}
      </Tab.Screen>
    </Tab.Navigator>
  );
}
