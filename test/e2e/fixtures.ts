import { test as baseTest, expect } from "@playwright/test";

import {
  startDemoServer,
  type DemoServer,
} from "../../dev/browser/demo-server";
import { createPhone, type Phone } from "../../dev/browser/phone";
import type { DemoLogin } from "../../dev/demo/accounts";

interface Fixtures {
  /** This test's own API and database, holding the demo lease. */
  server: DemoServer;
  /** Each call opens the app on another phone, signed out if `login` is null. An uncaught error fails the test. */
  openPhone(login: DemoLogin | null): Promise<Phone>;
}

export const test = baseTest.extend<Fixtures>({
  async server({}, provideFixture) {
    const server = await startDemoServer();
    await provideFixture(server);
    await server.close();
  },

  async openPhone({ browser, server }, provideFixture) {
    const phones: Phone[] = [];
    const pageErrors: Error[] = [];
    await provideFixture(async (login) => {
      const phone = await createPhone(browser, {
        previewUrl: String(process.env.PREVIEW_URL),
        apiUrl: server.url,
      });
      phones.push(phone);
      phone.page.on("pageerror", (error) => pageErrors.push(error));
      await phone.openApp(login);
      return phone;
    });
    await Promise.all(phones.map((phone) => phone.close()));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
