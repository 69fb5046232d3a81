import { BackHandler, Platform } from "react-native";
import { act } from "@testing-library/react-native";

import { renderApp } from "../fixtures/render-app";
import { createTestLease } from "../fixtures/test-lease";
import { createSignedInPhone } from "../fixtures/test-phone";
import { setUpTestServer } from "../fixtures/test-server";

const server = setUpTestServer();

test("a background launch with a locked keychain recovers when the user opens the app", async () => {
  const { member, lease } = await createTestLease(server);
  const phone = await createSignedInPhone(member, lease.id);
  const readToken = jest
    .spyOn(phone.tokenStorage, "readToken")
    .mockRejectedValue(new Error("The keychain is locked"));
  phone.lifecycle.setForeground(false);
  await phone.restartApp();
  const app = await renderApp(phone);
  await app.findByText("Couldn't open your saved data");

  readToken.mockRestore();
  await act(async () => phone.lifecycle.setForeground(true));

  expect(
    await app.findByRole("button", { name: "Check in" }),
  ).toBeOnTheScreen();
});

if (Platform.OS === "android") {
  test("the back button leaves a lease that has not downloaded", async () => {
    const { member, lease } = await createTestLease(server);
    const phone = await createSignedInPhone(member);
    phone.network.setOffline(true);
    await phone.services.updateAccount({ activeLeaseId: lease.id });
    const addEventListener = jest.spyOn(BackHandler, "addEventListener");
    const app = await renderApp(phone);
    const [, handleBackPress] = addEventListener.mock.lastCall;

    await act(async () => void handleBackPress());

    expect(await app.findByText("Choose a lease")).toBeOnTheScreen();
  });
}
