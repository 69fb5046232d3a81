import { Linking, Platform } from "react-native";

import type { PermissionStatus } from "@/adapters/permission";

import {
  relaunchApp,
  renderApp,
  renderLease,
} from "../../../fixtures/render-app";
import { addCheckIn } from "../../../fixtures/test-check-ins";
import { createTestLease } from "../../../fixtures/test-lease";
import { createSignedInPhone } from "../../../fixtures/test-phone";
import { setUpTestServer } from "../../../fixtures/test-server";

const server = setUpTestServer();

describe("Reminders", () => {
  async function renderReminders(permission: PermissionStatus) {
    const { lease, member } = await createTestLease(server);
    const phone = await createSignedInPhone(member, lease.id);
    phone.notifications.permission = permission;
    await phone.restartApp();
    const app = await renderApp(phone);
    await app.openLeaseMenu("Reminders");
    return app;
  }

  test('"Test my reminder" presents a notification 10 seconds later', async () => {
    const app = await renderReminders("granted");

    await app.pressButton("Test my reminder");
    app.phone.clock.advanceBy(10_000);

    expect(app.phone.notifications.listDisplayed()).toMatchObject([
      { title: "Test reminder" },
    ]);
  });

  test("requests a permission that is undetermined", async () => {
    const app = await renderReminders("undetermined");

    await app.pressButton("Allow notifications");

    expect(await app.findByText("Turned on")).toBeOnTheScreen();
  });

  test("detects a permission granted in the system settings", async () => {
    const app = await renderReminders("denied");

    await app.pressButton("Open Settings");
    app.phone.notifications.permission = "granted";
    app.phone.lifecycle.setForeground(true);

    expect(await app.findByText("Turned on")).toBeOnTheScreen();
  });

  if (Platform.OS === "android") {
    test("opens the exact-alarm setting on Android 14", async () => {
      jest.spyOn(Platform, "Version", "get").mockReturnValue(34);
      jest.mocked(Linking.sendIntent).mockResolvedValue();
      const app = await renderReminders("granted");

      await app.pressButton(/^Alarms & reminders/);

      expect(Linking.sendIntent).toHaveBeenCalledWith(
        "android.settings.REQUEST_SCHEDULE_EXACT_ALARM",
      );
    });
  }
});

if (Platform.OS === "android") {
  describe("the exact-alarm banner on Who's In", () => {
    const title = "Your reminder can be an hour late";

    async function renderCheckedInMember(apiLevel: number) {
      jest.spyOn(Platform, "Version", "get").mockReturnValue(apiLevel);
      const { lease, member, stand } = await createTestLease(server);
      await addCheckIn(member, stand);
      return renderLease(member, lease.id);
    }

    test("opens the setting on Android 14", async () => {
      jest.mocked(Linking.sendIntent).mockClear().mockResolvedValue();
      const app = await renderCheckedInMember(34);

      await app.pressButton("Open setting");

      expect(Linking.sendIntent).toHaveBeenCalledWith(
        "android.settings.REQUEST_SCHEDULE_EXACT_ALARM",
      );
    });

    test("stays dismissed after a relaunch", async () => {
      const { phone, pressButton } = await renderCheckedInMember(34);
      await pressButton(/^Dismiss/);

      const app = await relaunchApp(phone);
      await app.findByRole("button", { name: "Check out" });

      expect(app.queryByText(title)).toBeNull();
    });

    test("is absent on Android 13, which allows exact alarms by default", async () => {
      const app = await renderCheckedInMember(33);
      await app.findByRole("button", { name: "Check out" });

      expect(app.queryByText(title)).toBeNull();
    });
  });
}
