import { phonePhotos } from "@/adapters/phone/photos";

const CAMERA_URI = "file:///cache/camera.heic";
const mockFileUris = new Set<string>();

jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg" },
  ImageManipulator: { manipulate: jest.fn() },
}));

jest.mock("expo-file-system", () => {
  class Entry {
    uri: string;
    constructor(...segments) {
      this.uri = segments.map((segment) => segment.uri ?? segment).join("/");
    }
    create() {}
    delete() {
      mockFileUris.delete(this.uri);
    }
    async move(destination: Entry) {
      this.delete();
      mockFileUris.add(destination.uri);
    }
  }
  return {
    Directory: Entry,
    File: Entry,
    Paths: {
      cache: { uri: "file:///cache" },
      document: { uri: "file:///documents" },
    },
  };
});

function mockSourceImage(width: number, height: number) {
  const saveAsync = jest.fn(async () => ({
    uri: "file:///cache/compressed.jpg",
  }));
  const resize = jest.fn();
  const { ImageManipulator } = jest.requireMock("expo-image-manipulator");
  ImageManipulator.manipulate.mockReturnValue({
    resize,
    renderAsync: async () => ({ width, height, saveAsync, release() {} }),
    release() {},
  });
  return { resize, saveAsync };
}

beforeEach(() => mockFileUris.clear());

test.each([
  [4032, 3024, { width: 1600 }],
  [3024, 4032, { height: 1600 }],
])("resizes a %i by %i photo to %j", async (width, height, expected) => {
  const { resize } = mockSourceImage(width, height);

  await phonePhotos.saveFile(CAMERA_URI, "photo.jpg");

  expect(resize).toHaveBeenCalledWith(expected);
});

test("re-encodes a small photo as JPEG without enlarging it", async () => {
  const { resize, saveAsync } = mockSourceImage(800, 600);

  await phonePhotos.saveFile(CAMERA_URI, "photo.jpg");

  expect(resize).not.toHaveBeenCalled();
  expect(saveAsync).toHaveBeenCalledWith({ format: "jpeg", compress: 0.7 });
});

test("leaves only the compressed file, in the document directory", async () => {
  mockSourceImage(4032, 3024);
  mockFileUris.add(CAMERA_URI);

  await phonePhotos.saveFile(CAMERA_URI, "photo.jpg");

  expect([...mockFileUris]).toEqual(["file:///documents/photos/photo.jpg"]);
});

test("keeps a source file that is outside the app's cache", async () => {
  mockSourceImage(4032, 3024);
  mockFileUris.add("file:///library/original.jpg");

  await phonePhotos.saveFile("file:///library/original.jpg", "photo.jpg");

  expect(mockFileUris).toContain("file:///library/original.jpg");
});
