import { renderApp, type RenderedApp } from "../../../fixtures/render-app";
import { signUpUser } from "../../../fixtures/test-api";
import { createTestLease } from "../../../fixtures/test-lease";
import { createTestMailer } from "../../../fixtures/test-mailer";
import {
  createSignedInPhone,
  createTestPhone,
} from "../../../fixtures/test-phone";
import { setUpTestServer } from "../../../fixtures/test-server";
import { waitForAssertion } from "../../../fixtures/wait-for-assertion";
import { revokeSessions } from "../../services/phone-actions";

const mailer = createTestMailer();
const server = setUpTestServer({ mailer });

function renderSignIn() {
  return renderApp(createTestPhone(server));
}

async function submitSignIn(app: RenderedApp, email: string, password: string) {
  await app.enterText("E-mail", email);
  await app.enterText("Password", password);
  await app.pressButton("Sign in");
}

async function submitSignUp(app: RenderedApp, email: string, password: string) {
  await app.pressButton("Create an account");
  await app.enterText("Your name", "June Keller");
  await app.enterText("E-mail", email);
  await app.enterText("Password", password);
  await app.pressButton("Sign up");
}

test("a wrong password can be corrected without retyping the e-mail address", async () => {
  const { email, password } = await signUpUser(server);
  const app = await renderSignIn();
  await submitSignIn(app, email, "wrong");
  await app.findByText("That e-mail and password don't match.");

  await app.enterText("Password", password);
  await app.pressButton("Sign in");

  expect(await app.findByText("No leases yet")).toBeOnTheScreen();
});

test("signing in offline says that it needs a connection", async () => {
  const app = await renderSignIn();
  app.phone.network.setOffline(true);

  await submitSignIn(app, "dale@example.com", "eight-point-buck");

  expect(await app.findByText(/^This needs a connection/)).toBeOnTheScreen();
});

test("signing up shows the error of each invalid field", async () => {
  const app = await renderSignIn();

  await submitSignUp(app, "june", "short");

  expect(
    await app.findByText("Enter an e-mail address like dale@example.com."),
  ).toBeOnTheScreen();
  expect(
    app.getByText("A password must be 8 to 128 characters."),
  ).toBeOnTheScreen();
});

test("signing up with a registered e-mail address suggests signing in", async () => {
  const { email } = await signUpUser(server);
  const app = await renderSignIn();

  await submitSignUp(app, email, "eight-point-buck");

  expect(await app.findByText(/Sign in instead/)).toBeOnTheScreen();
});

test("a resent code sets a new password and signs in", async () => {
  const { email } = await signUpUser(server);
  const app = await renderSignIn();
  await app.enterText("E-mail", email);
  await app.pressButton("Forgot your password?");
  await app.pressButton("Send code");
  await app.pressButton("Send a new code");
  await app.findByText("Sent. Only the newest code works.");

  await app.enterText("Code", mailer.getLatestCode(email));
  await app.enterText("New password", "eight-point-buck");
  await app.pressButton("Save and sign in");

  expect(await app.findByText("No leases yet")).toBeOnTheScreen();
});

test("a phone whose session was revoked can sign out without a password", async () => {
  const { lease, member } = await createTestLease(server);
  const phone = await createSignedInPhone(member, lease.id);
  await revokeSessions(member);
  const app = await renderApp(phone);

  await app.pressButton("Sign out instead");
  await app.pressButton("Sign out");

  await waitForAssertion(async () =>
    expect(app.getByLabelText("E-mail")).toHaveDisplayValue(""),
  );
  expect(phone.services.sessionStore.getState().account).toBeNull();
});
