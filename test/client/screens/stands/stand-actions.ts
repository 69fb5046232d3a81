import type { RenderedApp } from "../../../fixtures/render-app";

export async function openStandForm(app: RenderedApp) {
  await app.openTab("Map");
  await app.pressButton("Add stand");
}

export async function openStandDetail(app: RenderedApp, standName: string) {
  await app.openTab("Map");
  await app.pressButton("List stands");
  await app.pressButton(new RegExp(`^${standName}`));
  await app.pressButton(new RegExp(`^Open ${standName}`));
}
