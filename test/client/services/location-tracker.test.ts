import { createTestPhone } from "../../fixtures/test-phone";
import { waitUntil } from "../../fixtures/wait-until";

const FIX = { lat: 30.7491, lng: -99.2304, accuracyMeters: 5 };

test("delivers a fix once location services are turned on while the app stays in the foreground", async () => {
  const phone = createTestPhone({ url: "", getNow: () => new Date() });
  const { locationStore, trackLocation } = phone.services;
  phone.location.setFix(FIX);
  jest
    .spyOn(phone.location, "watchPosition")
    .mockRejectedValueOnce(new Error("Location services are disabled"));
  trackLocation();
  await waitUntil(() => locationStore.getState().isUnavailable);

  phone.clock.advanceBy(2000);
  await waitUntil(() => !locationStore.getState().isUnavailable);

  expect(locationStore.getState().fix).toEqual(FIX);
});
