import { expect, test } from "./fixtures";

test("a new user signs up and creates a lease", async ({ openPhone }) => {
  const { page } = await openPhone(null);

  await page.getByRole("button", { name: "Create an account" }).click();
  await page.getByRole("textbox", { name: "Your name" }).fill("Cal Whitley");
  await page.getByRole("textbox", { name: "E-mail" }).fill("cal@example.com");
  await page
    .getByRole("textbox", { name: "Password" })
    .fill("eight-point-buck");
  await page.getByRole("button", { name: "Sign up" }).click();

  await page.getByRole("button", { name: "Create lease" }).click();
  await page.getByRole("textbox", { name: "Lease name" }).fill("Bluff Creek");
  await page.getByRole("button", { name: "State" }).click();
  await page.getByRole("radio", { name: "Alabama" }).click();
  await page.getByRole("button", { name: "Start free trial" }).click();

  await expect(page.getByRole("tab", { name: "Who's In" })).toBeVisible();
  await expect(page.getByText("Bluff Creek").first()).toBeVisible();
  await expect(page.getByText("Live", { exact: true })).toBeVisible();
});
