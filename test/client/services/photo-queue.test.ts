import { randomUUID } from "node:crypto";

import { CanceledError, type InternalAxiosRequestConfig } from "axios";

import { MAX_PHOTO_BYTES } from "@shared/api/media";

import { CAMERA_URI } from "../../fixtures/phone/fake-photos";
import { createNetworkError } from "../../fixtures/phone/test-network";
import { getSnapshot, sendAcceptedMutation } from "../../fixtures/test-api";
import { createTestLease } from "../../fixtures/test-lease";
import {
  createSignedInPhone,
  waitUntilQueueIsEmpty,
  type TestPhone,
} from "../../fixtures/test-phone";
import { setUpTestServer } from "../../fixtures/test-server";
import { waitUntil } from "../../fixtures/wait-until";
import { queueCheckIn } from "./phone-actions";

const server = setUpTestServer();

type Interceptor = NonNullable<
  Parameters<TestPhone["network"]["interceptRequests"]>[0]
>;

async function createMemberPhone() {
  const testLease = await createTestLease(server);
  const { lease, manager, member } = testLease;
  const phone = await createSignedInPhone(member, lease.id);

  async function postPhotoMessage() {
    const { addPhoto, enqueueMutation } = phone.getUserServices();
    const id = randomUUID();
    const mediaId = await addPhoto(lease.id, CAMERA_URI);
    await enqueueMutation(lease.id, "message.create", {
      id,
      channel: "camp",
      text: "",
      mediaId,
    });
    return id;
  }

  async function fetchMessages() {
    return (await getSnapshot(manager, lease.id)).records.messages;
  }
  return { ...testLease, phone, postPhotoMessage, fetchMessages };
}

function interceptUploads(phone: TestPhone, interceptor: Interceptor) {
  phone.network.interceptRequests((request, sendRequest) =>
    request.url === "/media"
      ? interceptor(request, sendRequest)
      : sendRequest(),
  );
}

/** Leaves the next upload unanswered until it is aborted, and resolves to it when it starts. */
function stallNextUpload(phone: TestPhone) {
  return new Promise<InternalAxiosRequestConfig>((resolve) =>
    interceptUploads(phone, (request) => {
      phone.network.interceptRequests(null);
      resolve(request);
      return new Promise((_, reject) =>
        request.signal?.addEventListener?.("abort", () =>
          reject(new CanceledError()),
        ),
      );
    }),
  );
}

async function attemptUploads(phone: TestPhone) {
  await waitUntilQueueIsEmpty(phone);
  await phone.getUserServices().uploadPhotos();
}

describe("uploading", () => {
  test("a photo attached offline survives a restart and reaches a second phone", async () => {
    const { lease, manager, phone, postPhotoMessage } =
      await createMemberPhone();
    const managerPhone = await createSignedInPhone(manager, lease.id);
    phone.network.setOffline(true);
    await postPhotoMessage();

    await phone.restartApp();
    phone.network.setOffline(false);

    const photoUrl = await waitUntil(
      () => managerPhone.getView(lease.id)?.records.messages[0]?.photoUrl,
    );
    expect(photoUrl).toMatch(/^\/media\//);
  });

  test("an upload that a restart interrupts resumes at the next sync", async () => {
    const { phone, postPhotoMessage, fetchMessages } =
      await createMemberPhone();
    await Promise.all([stallNextUpload(phone), postPhotoMessage()]);
    await waitUntilQueueIsEmpty(phone);

    await phone.restartApp();
    await phone.getUserServices().syncNow();

    await waitUntil(() => phone.photos.files.size === 0);
    expect(await fetchMessages()).toMatchObject([
      { photoUrl: expect.any(String) },
    ]);
  });

  test("a failed upload is retried with no user action", async () => {
    const { phone, postPhotoMessage, fetchMessages } =
      await createMemberPhone();
    interceptUploads(phone, () => Promise.reject(createNetworkError()));
    await postPhotoMessage();
    await attemptUploads(phone);

    phone.network.interceptRequests(null);
    phone.clock.advanceBy(60_000);

    await waitUntil(() => phone.photos.files.size === 0);
    expect(await fetchMessages()).toMatchObject([
      { photoUrl: expect.any(String) },
    ]);
  });

  test("a check-in aborts a stalled upload and reaches the server", async () => {
    const { lease, manager, stand, phone, postPhotoMessage } =
      await createMemberPhone();
    const [upload] = await Promise.all([
      stallNextUpload(phone),
      postPhotoMessage(),
    ]);

    await queueCheckIn(phone, stand);
    await waitUntilQueueIsEmpty(phone);

    const { records } = await getSnapshot(manager, lease.id);
    expect(records.checkIns).toHaveLength(1);
    expect(upload.signal?.aborted).toBe(true);
  });

  test("an upload that a check-in aborted resumes afterwards", async () => {
    const { stand, phone, postPhotoMessage, fetchMessages } =
      await createMemberPhone();
    await Promise.all([stallNextUpload(phone), postPhotoMessage()]);

    await queueCheckIn(phone, stand);

    await waitUntil(() => phone.photos.files.size === 0);
    expect(await fetchMessages()).toMatchObject([
      { photoUrl: expect.any(String) },
    ]);
  });

  test("a captive portal's 200 response does not count as an upload", async () => {
    const { phone, postPhotoMessage } = await createMemberPhone();
    interceptUploads(phone, async (config) => ({
      config,
      status: 200,
      statusText: "OK",
      headers: {},
      data: "<html>",
    }));

    await postPhotoMessage();
    await attemptUploads(phone);

    expect(phone.getUserServices().photoStore.getState()).toMatchObject([
      { status: "ready" },
    ]);
  });

  test.each([
    ["A photo can be at most 10 MB.", Buffer.alloc(MAX_PHOTO_BYTES + 1)],
    ["That file isn't a JPEG photo, or it's damaged.", Buffer.from("text")],
  ])("the record is kept after the refusal %p", async (refusalReason, file) => {
    const { phone, postPhotoMessage, fetchMessages } =
      await createMemberPhone();
    phone.photos.readSource = async () => file;

    const id = await postPhotoMessage();
    await attemptUploads(phone);

    expect(phone.getUserServices().photoStore.getState()).toMatchObject([
      { status: "refused", refusalReason },
    ]);
    expect(await fetchMessages()).toMatchObject([{ id, photoUrl: null }]);
  });

  test("a photo whose file is missing is not retried", async () => {
    const { phone, postPhotoMessage } = await createMemberPhone();
    phone.network.setOffline(true);
    await postPhotoMessage();

    phone.photos.files.clear();
    phone.network.setOffline(false);
    await attemptUploads(phone);

    expect(phone.getUserServices().photoStore.getState()).toMatchObject([
      { status: "refused" },
    ]);
  });
});

describe("the local file", () => {
  test("is kept while its form is open", async () => {
    const { lease, phone } = await createMemberPhone();
    await phone.getUserServices().addPhoto(lease.id, CAMERA_URI);

    await attemptUploads(phone);

    expect(phone.photos.files.size).toBe(1);
  });

  test("of an abandoned form is deleted after a restart", async () => {
    const { lease, phone } = await createMemberPhone();
    await phone.getUserServices().addPhoto(lease.id, CAMERA_URI);

    await phone.restartApp();
    await attemptUploads(phone);

    expect(phone.photos.files.size).toBe(0);
  });

  test("is deleted if its record is deleted before the upload", async () => {
    const { lease, manager, phone, postPhotoMessage } =
      await createMemberPhone();
    interceptUploads(phone, () => Promise.reject(createNetworkError()));
    const id = await postPhotoMessage();
    await attemptUploads(phone);

    await sendAcceptedMutation(manager, lease.id, "message.delete", { id });
    phone.network.interceptRequests(null);
    await attemptUploads(phone);

    expect(phone.photos.files.size).toBe(0);
  });

  test("is purged with the image cache when the member is removed", async () => {
    const { lease, manager, member, phone, postPhotoMessage } =
      await createMemberPhone();
    phone.network.setOffline(true);
    await postPhotoMessage();

    await sendAcceptedMutation(manager, lease.id, "membership.remove", {
      userId: member.id,
    });
    phone.network.setOffline(false);
    await waitUntil(
      () => phone.getUserServices().leaseListStore.getState()?.length === 0,
    );

    expect(phone.photos.files.size).toBe(0);
    expect(phone.photos.clearImageCache).toHaveBeenCalled();
  });

  test("is deleted with the image cache at sign-out", async () => {
    const { phone, postPhotoMessage } = await createMemberPhone();
    phone.network.setOffline(true);
    await postPhotoMessage();

    await phone.services.endSession();

    expect(phone.photos.files.size).toBe(0);
    expect(phone.photos.clearImageCache).toHaveBeenCalled();
  });

  test("is kept when another user signs in after the session expires", async () => {
    const { guest, phone, postPhotoMessage } = await createMemberPhone();
    await Promise.all([stallNextUpload(phone), postPhotoMessage()]);

    await phone.services.requestSession("/auth/sign-in", {
      email: guest.email,
      password: guest.password,
    });
    await attemptUploads(phone);

    expect(phone.photos.files.size).toBe(1);
  });
});
