import { renderApp, type RenderedApp } from "../../../fixtures/render-app";
import { signUpUser } from "../../../fixtures/test-api";
import {
  addMember,
  createInvite,
  createTestLease,
} from "../../../fixtures/test-lease";
import { createSignedInPhone } from "../../../fixtures/test-phone";
import { setUpTestServer } from "../../../fixtures/test-server";

const server = setUpTestServer();

async function renderLeasePicker() {
  return renderApp(await createSignedInPhone(await signUpUser(server)));
}

async function submitCode(app: RenderedApp, code: string) {
  await app.pressButton("Join with code");
  await app.enterText("Invite code", code);
  await app.pressButton("Join");
}

test("a code in lower case with spaces and a dash opens the lease", async () => {
  const { code } = await createInvite(await createTestLease(server));
  const app = await renderLeasePicker();

  await submitCode(
    app,
    ` ${code.slice(0, 4)} - ${code.slice(4)}`.toLowerCase(),
  );

  expect(await app.findByRole("tab", { name: /^Who's In/ })).toBeOnTheScreen();
});

test('an unknown code shows "Code not valid."', async () => {
  const app = await renderLeasePicker();

  await submitCode(app, "K7QM2XWD");

  expect(await app.findByText("Code not valid.")).toBeOnTheScreen();
});

test('the 13th user on a camp plan sees "This lease is full."', async () => {
  const testLease = await createTestLease(server, { plan: "camp" });
  const { code } = await createInvite(testLease);
  await Promise.all(Array.from({ length: 9 }, () => addMember(testLease)));
  const app = await renderLeasePicker();

  await submitCode(app, code);

  expect(await app.findByText("This lease is full.")).toBeOnTheScreen();
});

test("joining with no signal says that it needs a connection", async () => {
  const app = await renderLeasePicker();
  app.phone.network.setOffline(true);

  await submitCode(app, "K7QM2XWD");

  expect(await app.findByText(/^This needs a connection/)).toBeOnTheScreen();
});

test("leaving an edited lease form asks first", async () => {
  const app = await renderLeasePicker();
  await app.pressButton("Create lease");
  await app.enterText("Lease name", "Post Oak Camp");

  await app.pressButton("Back");

  expect(await app.findByText("Discard your changes?")).toBeOnTheScreen();
});
