import { randomUUID } from "node:crypto";
import { readdir } from "node:fs/promises";
import path from "node:path";

import sharp from "sharp";

import { removeUnusedPhotos } from "@server/media/photo-cleanup";
import { MAX_PHOTO_BYTES } from "@shared/api/media";

import {
  getSnapshot,
  sendAcceptedMutation,
  sendRequest,
  type Caller,
} from "../fixtures/test-api";
import { createImage, createJpeg } from "../fixtures/test-images";
import { createTestLease } from "../fixtures/test-lease";
import { buildPhotoForm } from "../fixtures/test-photo-form";
import { setUpTestServer } from "../fixtures/test-server";

const server = setUpTestServer();

/** Creates a lease in which the member's harvest carries a `mediaId` that has no upload yet. */
async function createHarvest() {
  const testLease = await createTestLease(server, { today: "2027-11-06" });
  const { lease, member } = testLease;
  const id = randomUUID();
  const mediaId = randomUUID();
  await sendAcceptedMutation(member, lease.id, "harvest.create", {
    id,
    mediaId,
    species: "hog",
    sex: "m",
    date: "2027-11-06",
  });

  async function uploadPhoto(file?: Buffer) {
    const form = buildPhotoForm(
      { leaseId: lease.id, mediaId },
      file ?? (await createJpeg()),
    );
    return sendRequest(member, "POST", "/media", form);
  }
  return { ...testLease, id, uploadPhoto };
}

async function createHarvestWithPhoto(file?: Buffer) {
  const harvest = await createHarvest();
  const { body } = await harvest.uploadPhoto(file);
  return { ...harvest, photoUrl: body.url };
}

async function fetchMetadata({ url, token }: Caller, photoUrl: string) {
  const response = await fetch(url + photoUrl, {
    headers: { Authorization: `Bearer ${token}` },
  });
  return sharp(Buffer.from(await response.arrayBuffer())).metadata();
}

async function fetchStatus(caller: Caller, photoUrl: string) {
  return (await sendRequest(caller, "GET", photoUrl)).status;
}

function listStoredFiles(leaseId: string) {
  return readdir(path.join(server.mediaDirectory, leaseId));
}

describe("uploading a photo", () => {
  test("sets the record's photoUrl", async () => {
    const { lease, manager, photoUrl } = await createHarvestWithPhoto();

    const { records } = await getSnapshot(manager, lease.id);

    expect(records.harvests).toMatchObject([{ photoUrl }]);
  });

  test("stores one photo for concurrent repeats", async () => {
    const { lease, uploadPhoto } = await createHarvest();

    const [first, second] = await Promise.all([uploadPhoto(), uploadPhoto()]);

    expect(second).toMatchObject({ status: 200, body: first.body });
    expect(await listStoredFiles(lease.id)).toEqual([
      expect.stringContaining("full"),
      expect.stringContaining("thumbnail"),
    ]);
  });

  test("keeps the first file when a repeat has other content", async () => {
    const { member, photoUrl, uploadPhoto } = await createHarvestWithPhoto(
      await createJpeg({ width: 40, height: 30 }),
    );

    await uploadPhoto(await createJpeg({ width: 80, height: 60 }));

    expect(await fetchMetadata(member, photoUrl)).toMatchObject({ width: 40 });
  });

  test.each(["full", "thumbnail"])(
    "removes GPS data from the %s size",
    async (size) => {
      const file = await createImage()
        .withExif({
          IFD3: { GPSLatitudeRef: "N", GPSLatitude: "30/1 44/1 56/1" },
        })
        .jpeg()
        .toBuffer();
      expect((await sharp(file).metadata()).exif).toBeDefined();

      const { member, photoUrl } = await createHarvestWithPhoto(file);

      const { exif } = await fetchMetadata(member, `${photoUrl}?size=${size}`);
      expect(exif).toBeUndefined();
    },
  );

  test("applies the EXIF orientation", async () => {
    const file = await createImage({ width: 40, height: 30 })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();

    const { member, photoUrl } = await createHarvestWithPhoto(file);

    expect(await fetchMetadata(member, photoUrl)).toMatchObject({
      width: 30,
      height: 40,
    });
  });

  test("refuses a file over 10 MB", async () => {
    const { uploadPhoto } = await createHarvest();

    expect(await uploadPhoto(Buffer.alloc(MAX_PHOTO_BYTES + 1))).toMatchObject({
      status: 413,
      body: {
        code: "photo_too_large",
        message: "A photo can be at most 10 MB.",
      },
    });
  });

  test.each([
    ["text", async () => Buffer.from("not an image")],
    ["an empty file", async () => Buffer.alloc(0)],
    ["a PNG", () => createImage().png().toBuffer()],
    ["a truncated JPEG", async () => (await createJpeg()).subarray(0, 100)],
  ])("refuses %s", async (_, createFile) => {
    const { uploadPhoto } = await createHarvest();

    expect(await uploadPhoto(await createFile())).toMatchObject({
      status: 415,
      body: { code: "photo_invalid" },
    });
  });

  test("refuses a request with no file", async () => {
    const { lease, member } = await createTestLease(server);

    const { status } = await sendRequest(member, "POST", "/media", {
      leaseId: lease.id,
      mediaId: randomUUID(),
    });

    expect(status).toBe(400);
  });
});

describe("downloading a photo", () => {
  test.each([
    ["full", { width: 1600, height: 1200 }],
    ["thumbnail", { width: 640, height: 480 }],
  ])("limits the %s size to %j", async (size, expected) => {
    const { member, photoUrl } = await createHarvestWithPhoto(
      await createJpeg({ width: 2000, height: 1500 }),
    );

    expect(
      await fetchMetadata(member, `${photoUrl}?size=${size}`),
    ).toMatchObject(expected);
  });

  test("answers 404 once the record is deleted", async () => {
    const { lease, member, id, photoUrl } = await createHarvestWithPhoto();

    await sendAcceptedMutation(member, lease.id, "harvest.delete", { id });

    expect(await fetchStatus(member, photoUrl)).toBe(404);
  });

  test("answers 404 once the photo is replaced", async () => {
    const { lease, member, id, photoUrl } = await createHarvestWithPhoto();

    await sendAcceptedMutation(member, lease.id, "harvest.update", {
      id,
      mediaId: randomUUID(),
    });

    expect(await fetchStatus(member, photoUrl)).toBe(404);
  });
});

describe("removeUnusedPhotos", () => {
  test("removes the files of a deleted record", async () => {
    const { lease, member, id } = await createHarvestWithPhoto();
    await sendAcceptedMutation(member, lease.id, "harvest.delete", { id });

    await removeUnusedPhotos(server);

    expect(await listStoredFiles(lease.id)).toEqual([]);
  });

  test("removes the files of a replaced photo", async () => {
    const { lease, member, id } = await createHarvestWithPhoto();
    await sendAcceptedMutation(member, lease.id, "harvest.update", {
      id,
      mediaId: randomUUID(),
    });

    await removeUnusedPhotos(server);

    expect(await listStoredFiles(lease.id)).toEqual([]);
  });

  test("keeps a photo that is in use", async () => {
    const { member, photoUrl } = await createHarvestWithPhoto();

    await removeUnusedPhotos(server);

    expect(await fetchStatus(member, photoUrl)).toBe(200);
  });

  test("keeps the files of a record that the database does not have", async () => {
    const { lease, id } = await createHarvestWithPhoto();
    await server.runSql("delete from harvests where id = $1", [id]);

    await removeUnusedPhotos(server);

    expect(await listStoredFiles(lease.id)).toHaveLength(2);
  });
});
