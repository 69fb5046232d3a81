import type { Page } from "@playwright/test";

import type { SessionResponse } from "@shared/api/auth";

import { DEMO_ACCOUNTS, DEMO_PASSWORD } from "../../demo/accounts";
import type { Scenario } from "../scenario";

async function openForgotPassword(page: Page): Promise<void> {
  await page.getByLabel("E-mail").fill(DEMO_ACCOUNTS.member.email);
  await page.getByRole("button", { name: "Forgot your password?" }).click();
}

export const scenarios: Scenario[] = [
  {
    name: "wrong-password",
    login: null,
    async open(page) {
      await page.getByLabel("E-mail").fill(DEMO_ACCOUNTS.member.email);
      await page.getByRole("textbox", { name: "Password" }).fill("wrong");
      await page.getByRole("button", { name: "Sign in" }).click();
      await page.getByText("That e-mail and password don't match.").waitFor();
    },
  },
  {
    name: "session-ended",
    login: "member",
    async open(page, { demo }) {
      const { member } = demo.users;
      const session = await demo.sendRequest<SessionResponse>(
        null,
        "POST",
        "/auth/sign-in",
        { email: member.email, password: DEMO_PASSWORD },
      );
      await demo.sendRequest(
        { ...member, token: session.token },
        "POST",
        "/account/password",
        { currentPassword: DEMO_PASSWORD, newPassword: DEMO_PASSWORD },
      );
      await page.getByText("Sign in again").waitFor();
    },
  },
  {
    name: "sign-up",
    login: null,
    open: (page) =>
      page.getByRole("button", { name: "Create an account" }).click(),
  },
  { name: "forgot-password", login: null, open: openForgotPassword },
  {
    name: "reset-password",
    login: null,
    async open(page) {
      await openForgotPassword(page);
      await page.getByRole("button", { name: "I already have a code" }).click();
      await page.getByText("Check your e-mail").waitFor();
    },
  },
];
