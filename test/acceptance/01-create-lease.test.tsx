import { randomUUID } from "node:crypto";

import { renderApp } from "../fixtures/render-app";
import { createTestPhone } from "../fixtures/test-phone";
import { setUpTestServer } from "../fixtures/test-server";

const server = setUpTestServer();

test("a new user who creates a lease manages a 30-day trial", async () => {
  server.setNow("2027-10-01T15:00:00.000Z");
  const app = await renderApp(createTestPhone(server));

  await app.pressButton("Create an account");
  await app.enterText("Your name", "June Keller");
  await app.enterText("E-mail", `${randomUUID()}@example.com`);
  await app.enterText("Password", randomUUID());
  await app.pressButton("Sign up");
  await app.pressButton("Create lease");
  await app.enterText("Lease name", "Post Oak Camp");
  await app.pressButton(/^State/);
  await app.enterText(/^Search/, "tx");
  await app.pressControl("radio", /Texas/);
  await app.pressButton("Start free trial");
  await app.findByText("Live");

  const { data } = await app.phone.getUserServices().api.get("/leases");
  expect(data.items).toMatchObject([
    {
      name: "Post Oak Camp",
      state: "TX",
      plan: "trial",
      trialEndsAt: "2027-10-31T15:00:00.000Z",
      role: "manager",
    },
  ]);
});
