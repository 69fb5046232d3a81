import { useEffect, type ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";

import { DesignSystemProvider } from "@/components/DesignSystemProvider";
import { ErrorBoundary } from "@/components/ErrorBoundary";
import { ServicesContext } from "@/hooks/use-services";
import { SessionNavigator } from "@/navigation/SessionNavigator";
import type { Services } from "@/services/create-services";

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps): ReactElement {
  useEffect(() => {
    void services.restoreSession().then(hideSplashScreen);
    return services.nowStore.startTicking();
  }, [services]);

  return (
    <ErrorBoundary>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ServicesContext value={services}>
              <DesignSystemProvider DatePicker={services.adapters.DatePicker}>
                <StatusBar style="light" />
                <SessionNavigator />
              </DesignSystemProvider>
            </ServicesContext>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ErrorBoundary>
  );
}
