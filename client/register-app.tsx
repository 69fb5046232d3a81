import type { ReactElement } from "react";
import { registerRootComponent } from "expo";

import { App } from "@/App";
import type { Services } from "@/services/create-services";

export function registerApp(services: Services): void {
  function Root(): ReactElement {
    return <App services={services} />;
  }
  registerRootComponent(Root);
}
