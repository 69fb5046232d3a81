import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useNavigationState, useRoute } from "@react-navigation/native";

import { ScreenLayout } from "@/components/ScreenLayout";
import { useLeaseView } from "@/hooks/use-lease";
import { useStackNavigation, type Routes } from "@/navigation/stack";
import { PlanBanner } from "@/screens/subscription/PlanBanner";
import { OverdueBanner } from "@/screens/whos-in/OverdueBanner";

/** The screens that show an overdue hunter themselves. */
const PRESENCE_ROUTE_NAMES: string[] = [
  "WhosIn",
  "Hunter",
  "BackBy",
] satisfies (keyof Routes)[];

interface LeaseScreenLayoutProps {
  title: string;
  children: ReactNode;
}

/** The frame of every screen inside a lease: its name, the back button, the Emergency button and the overdue and plan banners. */
export function LeaseScreenLayout({
  title,
  children,
}: LeaseScreenLayoutProps): ReactElement {
  const navigation = useStackNavigation();
  const route = useRoute();
  const isFirstScreen = useNavigationState(
    (state) => state.routes[0]?.key === route.key,
  );
  const leaseName = useLeaseView((view) => view.lease.name);

  return (
    <ScreenLayout
      title={title}
      subtitle={leaseName}
      onBack={isFirstScreen ? undefined : navigation.goBack}
      action={{
        icon: "medkit",
        label: "Emergency",
        onPress: () => navigation.navigate("Emergency"),
      }}
    >
      {!PRESENCE_ROUTE_NAMES.includes(route.name) && <OverdueBanner />}
      <PlanBanner />
      <View style={styles.body}>{children}</View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
});
