import { useEffect, type ReactElement } from "react";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";

import { DesignSystemProvider } from "@/components/DesignSystemProvider";
import { ErrorBoundary } from "@/components/ErrorBoundary";
import { PALETTES } from "@/constants/theme";
import { PaletteContext } from "@/hooks/use-palette";
import { ServicesContext } from "@/hooks/use-services";
import { SessionNavigator } from "@/navigation/SessionNavigator";
import type { Services } from "@/services/create-services";

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps): ReactElement {
  const palette = useColorScheme() === "dark" ? PALETTES.dark : PALETTES.light;

  useEffect(() => {
    void services.restoreSession().then(hideSplashScreen);
    return services.nowStore.startTicking();
  }, [services]);

  return (
    <PaletteContext value={palette}>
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
    </PaletteContext>
  );
}
