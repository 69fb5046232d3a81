import type { ReactElement, ReactNode } from "react";
import { DefaultTheme, NavigationContainer } from "@react-navigation/native";

import { usePalette } from "@/hooks/use-palette";

import { Stack, STACK_OPTIONS } from "./stack";

interface RootStackProps {
  /** The screens. The first one opens. */
  children: ReactNode;
}

export function RootStack({ children }: RootStackProps): ReactElement {
  const { background } = usePalette();
  return (
    <NavigationContainer
      theme={{
        ...DefaultTheme,
        colors: { ...DefaultTheme.colors, background },
      }}
    >
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        {children}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
