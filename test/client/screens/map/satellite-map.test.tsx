import { act, fireEvent } from "@testing-library/react-native";
import MapView, { Marker, Polygon } from "react-native-maps";

import { PhoneSatelliteMap } from "@/adapters/phone/PhoneSatelliteMap";
import { getPhoneSatelliteMap } from "@/adapters/phone/satellite-map";

import type { RenderedApp } from "../../../fixtures/render-app";
import { sendAcceptedMutation } from "../../../fixtures/test-api";
import { createTestLease, type TestLease } from "../../../fixtures/test-lease";
import { setUpTestServer } from "../../../fixtures/test-server";
import { renderMap } from "./map-actions";

// The real library loads, as if its native module and Google's view manager were installed.
jest.mock("react-native-maps", () => {
  const { NativeModules, UIManager } = jest.requireActual("react-native");
  NativeModules.RNMapsAirModule = {};
  UIManager.hasViewManagerConfig = (name: string) => name === "AIRGoogleMap";
  return jest.requireActual("react-native-maps");
});
const animateCamera = jest
  .spyOn(MapView.prototype, "animateCamera")
  .mockImplementation();
const getCamera = jest.spyOn(MapView.prototype, "getCamera");

const server = setUpTestServer();
let testLease: TestLease;

beforeAll(async () => {
  testLease = await createTestLease(server);
  await sendAcceptedMutation(
    testLease.manager,
    testLease.lease.id,
    "property.update",
    {
      id: testLease.property.id,
      boundary: [
        { lat: 30.74, lng: -99.24 },
        { lat: 30.76, lng: -99.24 },
        { lat: 30.75, lng: -99.22 },
      ],
    },
  );
});

function renderSatelliteMap() {
  return renderMap(testLease.manager, testLease.lease.id, {
    SatelliteMap: PhoneSatelliteMap,
  });
}

/** Emits `eventName` from the native view that `MapView` renders. */
async function emitMapEvent(
  app: RenderedApp,
  eventName: string,
  nativeEvent = {},
) {
  const nativeView = app
    .UNSAFE_getByType(MapView)
    .find((node) => typeof node.type === "string");
  await act(async () => fireEvent(nativeView, eventName, { nativeEvent }));
}

async function renderReadyMap() {
  const app = await renderSatelliteMap();
  await emitMapEvent(app, "mapReady");
  return app;
}

test("a build with no Google Maps key has no satellite map", () => {
  expect(getPhoneSatelliteMap()).toBeNull();
});

test("requests Google's satellite imagery", async () => {
  const app = await renderReadyMap();

  expect(app.UNSAFE_getByType(MapView).props).toMatchObject({
    provider: "google",
    mapType: "satellite",
  });
});

test("pads Google's logo above the tab bar", async () => {
  const app = await renderReadyMap();

  expect(app.UNSAFE_getByType(MapView).props.mapPadding.bottom).toBeGreaterThan(
    0,
  );
});

test("draws the boundary as a polygon", async () => {
  const app = await renderReadyMap();

  expect(app.UNSAFE_getByType(Polygon).props.coordinates).toEqual([
    { latitude: 30.74, longitude: -99.24 },
    { latitude: 30.76, longitude: -99.24 },
    { latitude: 30.75, longitude: -99.22 },
  ]);
});

test("the marker at a stand's coordinate opens its card", async () => {
  const app = await renderReadyMap();
  const [marker] = app.UNSAFE_getAllByType(Marker);
  expect(marker.props.coordinate).toEqual({
    latitude: 30.7489,
    longitude: -99.2306,
  });

  await act(async () => marker.props.onPress());
  await emitMapEvent(app, "press", { action: "marker-press" });

  expect(
    await app.findByRole("button", { name: /^Open Creek Bottom/ }),
  ).toBeOnTheScreen();
});

test("a long-press opens the stand form at that coordinate", async () => {
  const app = await renderReadyMap();

  await emitMapEvent(app, "longPress", {
    coordinate: { latitude: 30.751, longitude: -99.232 },
  });

  expect(await app.findByDisplayValue("30.75100, -99.23200")).toBeOnTheScreen();
});

test("Zoom in starts from the camera that a gesture left", async () => {
  const app = await renderReadyMap();
  const camera = {
    center: { latitude: 30.7, longitude: -99.2 },
    zoom: 12,
    heading: 0,
    pitch: 0,
  };
  getCamera.mockResolvedValueOnce(camera);
  await emitMapEvent(app, "regionChangeComplete");

  await app.pressButton("Zoom in");

  expect(animateCamera).toHaveBeenLastCalledWith({ ...camera, zoom: 13 });
});

test("the plain map takes over when the satellite map is not ready in 5 seconds", async () => {
  const app = await renderSatelliteMap();

  await act(async () => app.phone.clock.advanceBy(5000));

  expect(app.getByLabelText("Plain map")).toBeOnTheScreen();
});

test("a satellite map that became ready outlasts the timeout", async () => {
  const app = await renderReadyMap();

  await act(async () => app.phone.clock.advanceBy(5000));

  expect(app.UNSAFE_queryAllByType(MapView)).toHaveLength(1);
});

test("offers the plain map with no signal", async () => {
  const app = await renderReadyMap();
  await act(async () => app.phone.network.setOffline(true));

  await app.pressButton("Use the plain map");

  expect(await app.findByLabelText("Plain map")).toBeOnTheScreen();
});
