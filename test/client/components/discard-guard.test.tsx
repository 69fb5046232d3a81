import { Text } from "react-native";
import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { screen } from "@testing-library/react-native";

import { Button } from "@/components/Button";
import { ScreenLayout } from "@/components/ScreenLayout";
import { useDiscardGuard } from "@/hooks/use-discard-guard";

import { pressControl, renderComponent } from "./render-component";

const Stack = createNativeStackNavigator();

function FormScreen({ navigation, route }) {
  const leaveScreen = useDiscardGuard(route.params.isDirty);
  return (
    <ScreenLayout title="Form" onBack={navigation.goBack}>
      <Button label="Save" onPress={leaveScreen} />
    </ScreenLayout>
  );
}

function renderFormScreen(params) {
  return renderComponent(
    <NavigationContainer
      initialState={{ routes: [{ name: "List" }, { name: "Form", params }] }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="List">{() => <Text>List</Text>}</Stack.Screen>
        <Stack.Screen name="Form" component={FormScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
}

test("leaves an unchanged form without asking", async () => {
  await renderFormScreen({ isDirty: false });

  await pressControl("button", "Back");

  expect(screen.getByText("List")).toBeOnTheScreen();
});

test("stays on a changed form after Keep editing", async () => {
  await renderFormScreen({ isDirty: true });

  await pressControl("button", "Back");
  await pressControl("button", "Keep editing");

  expect(screen.getByText("Form")).toBeOnTheScreen();
});

test("leaves a changed form after Discard", async () => {
  await renderFormScreen({ isDirty: true });

  await pressControl("button", "Back");
  await pressControl("button", "Discard");

  expect(screen.getByText("List")).toBeOnTheScreen();
});

test("leaves a saved form without asking", async () => {
  await renderFormScreen({ isDirty: true });

  await pressControl("button", "Save");

  expect(screen.getByText("List")).toBeOnTheScreen();
});
