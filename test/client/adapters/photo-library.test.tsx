import { Platform } from "react-native";

import { pickFromLibrary } from "@/adapters/phone/photo-library";

jest.mock("expo-image-picker", () => ({
  launchImageLibraryAsync: async () => ({
    assets: [{ uri: "file:///cache/buck.jpg" }],
  }),
}));
jest.useFakeTimers();

test("resolves to the URI of the chosen photo", async () => {
  const result = pickFromLibrary();

  await jest.advanceTimersByTimeAsync(1000);

  expect(await result).toBe("file:///cache/buck.jpg");
});

if (Platform.OS === "ios") {
  test("stays pending during the picker's dismissal animation", async () => {
    const onResolve = jest.fn();
    pickFromLibrary().then(onResolve);

    await jest.advanceTimersByTimeAsync(500);

    expect(onResolve).not.toHaveBeenCalled();
  });
}
