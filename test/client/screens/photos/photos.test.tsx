import { randomUUID } from "node:crypto";

import { fireEvent } from "@testing-library/react-native";

import { CAMERA_URI } from "../../../fixtures/phone/fake-photos";
import { createNetworkError } from "../../../fixtures/phone/test-network";
import { renderApp, renderLease } from "../../../fixtures/render-app";
import { sendAcceptedMutation } from "../../../fixtures/test-api";
import { createTestLease } from "../../../fixtures/test-lease";
import {
  createSignedInPhone,
  waitUntilQueueIsEmpty,
} from "../../../fixtures/test-phone";
import { setUpTestServer } from "../../../fixtures/test-server";
import { waitUntil } from "../../../fixtures/wait-until";

const server = setUpTestServer();

/** Creates an open task and a member's phone that can complete it with a photo. */
async function createTask() {
  const { lease, manager, member } = await createTestLease(server, {
    today: "2027-11-06",
  });
  const id = randomUUID();
  await sendAcceptedMutation(manager, lease.id, "task.create", {
    id,
    type: "repair",
    title: "Fix the gate",
    dueDate: "2027-11-08",
  });
  const phone = await createSignedInPhone(member, lease.id);

  async function completeTask() {
    const { addPhoto, enqueueMutation, uploadPhotos } = phone.getUserServices();
    const mediaId = await addPhoto(lease.id, CAMERA_URI);
    await enqueueMutation(lease.id, "task.complete", { id, mediaId });
    await waitUntilQueueIsEmpty(phone);
    await uploadPhotos();
  }

  async function openDoneListAsManager() {
    const app = await renderLease(manager, lease.id);
    await app.openTab("Tasks");
    await app.openTab("Done");
    return app;
  }
  return { phone, completeTask, openDoneListAsManager };
}

async function openCompletionForm() {
  const { phone } = await createTask();
  const app = await renderApp(phone);
  await app.openTab("Tasks");
  await app.pressButton(/^Fix the gate/);
  await app.pressButton("Complete");
  return app;
}

test("offers the library when camera access is denied", async () => {
  const app = await openCompletionForm();
  app.phone.photos.isCameraAllowed = false;

  await app.pressButton("Take photo");
  await app.findByText("Camera access is off");
  await app.pressButton("Open library");

  expect(
    await app.findByRole("button", { name: "View photo" }),
  ).toBeOnTheScreen();
});

test("deletes the file of a photo that is removed from a form", async () => {
  const app = await openCompletionForm();
  await app.attachPhoto();

  await app.pressButton("Remove photo");

  await waitUntil(() => app.phone.photos.files.size === 0);
  expect(app.getByRole("button", { name: "Take photo" })).toBeOnTheScreen();
});

test("reports a photo that the phone cannot store", async () => {
  const app = await openCompletionForm();
  app.phone.photos.readSource = () => Promise.reject(new Error("ENOSPC"));

  await app.pressButton("Choose photo");

  expect(await app.findByText(/couldn't save that photo/)).toBeOnTheScreen();
});

test("replaces the placeholder with the thumbnail after the upload", async () => {
  const { phone, completeTask, openDoneListAsManager } = await createTask();
  phone.network.interceptRequests((request, sendRequest) =>
    request.url === "/media"
      ? Promise.reject(createNetworkError())
      : sendRequest(),
  );
  await completeTask();
  const app = await openDoneListAsManager();
  await app.findByRole("img", { name: "Photo on its way" });

  phone.network.interceptRequests(null);
  await phone.getUserServices().uploadPhotos();

  const thumbnail = await app.findByTestId("photo-thumbnail");
  expect(thumbnail.props.source).toMatchObject([
    {
      uri: expect.stringMatching(/size=thumbnail$/),
      headers: { Authorization: expect.stringMatching(/^Bearer /) },
    },
  ]);
});

test("opens the full photo when its thumbnail is pressed", async () => {
  const { completeTask, openDoneListAsManager } = await createTask();
  await completeTask();
  const app = await openDoneListAsManager();

  await app.pressButton("Photo of Fix the gate");

  const image = await app.findByLabelText("Photo of Fix the gate, full size");
  expect(image.props.source).toMatchObject([
    { uri: expect.stringMatching(/size=full$/) },
  ]);
});

test("repeats a failed download when the connection returns", async () => {
  const { completeTask, openDoneListAsManager } = await createTask();
  await completeTask();
  const app = await openDoneListAsManager();
  app.phone.network.setOffline(true);
  await waitUntil(() => !app.phone.getUserServices().isLiveStore.getState());
  fireEvent(app.getByTestId("photo-thumbnail"), "error", {
    nativeEvent: { error: "offline" },
  });
  expect(app.queryByTestId("photo-thumbnail")).toBeNull();

  app.phone.network.setOffline(false);

  expect(await app.findByTestId("photo-thumbnail")).toBeOnTheScreen();
});

test("shows why a photo was refused until the member discards it", async () => {
  const { phone, completeTask } = await createTask();
  phone.photos.readSource = async () => Buffer.from("not an image");
  await completeTask();
  const app = await renderApp(phone);
  await app.openLeaseMenu("Sync");
  await app.findByText(/That file isn't a JPEG photo/);

  await app.pressButton("Discard");
  await app.pressButton("Discard photo");

  await waitUntil(() => phone.photos.files.size === 0);
  expect(app.queryByText(/That file isn't a JPEG photo/)).toBeNull();
});
