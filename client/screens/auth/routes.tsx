import { Stack } from "@/navigation/stack";

import { SignInScreen } from "./SignInScreen";
import { SignUpScreen } from "./SignUpScreen";

export type AuthRoutes = { SignIn: undefined; SignUp: undefined };

export const authScreens = (
  <>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="SignUp" component={SignUpScreen} />
  </>
);
