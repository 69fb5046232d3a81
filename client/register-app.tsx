import type { ReactElement } from "react";
import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";

import { App } from "@/App";
import type { Services } from "@/services/create-services";

export function registerApp(services: Services): void {
  // App hides the splash screen once the session is restored. Until then it renders nothing.
  void preventAutoHideAsync();

  function Root(): ReactElement {
    return <App services={services} />;
  }
  registerRootComponent(Root);
}
