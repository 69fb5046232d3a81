import type { Scenario } from "../scenario";

export const scenarios: Scenario[] = [
  {
    name: "signed-out",
    login: null,
    open: (page) =>
      page.getByRole("button", { name: "Sign in", exact: true }).waitFor(),
  },
  {
    name: "restart-without-signal",
    login: "owner",
    async open(page, { setOffline }) {
      await setOffline(true);
      await page.reload();
      await page.getByRole("tab", { name: "Who's In" }).waitFor();
    },
  },
];
