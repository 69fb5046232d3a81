import { act, fireEvent } from "@testing-library/react-native";

import type { Point } from "@/adapters/map";

import { renderLease, type RenderedApp } from "../../../fixtures/render-app";

/** Jest performs no layout, and a map draws nothing until it has a size. */
export async function layOutMap(app: RenderedApp) {
  const map = await app.findByLabelText("Property map");
  const layout = { width: 400, height: 700 };
  await act(async () => fireEvent(map, "layout", { nativeEvent: { layout } }));
}

export async function renderMap(...parameters: Parameters<typeof renderLease>) {
  const app = await renderLease(...parameters);
  await app.openTab("Map");
  await layOutMap(app);
  return app;
}

export async function pressPlainMap(
  app: RenderedApp,
  { x, y }: Point,
  eventName: "press" | "longPress" = "press",
) {
  const map = await app.findByRole("img", { name: "Plain map" });
  await act(async () => {
    fireEvent(map, "pressIn", { nativeEvent: { locationX: x, locationY: y } });
    fireEvent(map, eventName);
  });
}
