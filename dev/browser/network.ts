import type { Page, WebSocketRoute } from "@playwright/test";

export type SetOffline = (isOffline: boolean) => Promise<void>;

/** Keeps an edit to a source file from reloading the page while it is being driven. */
export async function blockHotReload(page: Page): Promise<void> {
  await page.routeWebSocket(
    ({ pathname }) => pathname === "/hot" || pathname === "/message",
    () => {},
  );
}

/**
 * Returns a function that disconnects `page` from the API alone. The bundle and its fonts stay
 * reachable, as on a phone, so a reload while offline is an app restart with no signal.
 */
export async function createOfflineSwitch(
  page: Page,
  apiUrl: string,
): Promise<SetOffline> {
  const isApiUrl = (url: URL): boolean => url.port === new URL(apiUrl).port;
  const sockets: WebSocketRoute[] = [];
  let isApiBlocked = false;

  await page.routeWebSocket(isApiUrl, async (socket) => {
    if (isApiBlocked) await socket.close();
    else sockets.push(socket, socket.connectToServer());
  });

  return async (isOffline) => {
    isApiBlocked = isOffline;
    if (isOffline) {
      await page.route(isApiUrl, (route) =>
        route.abort("internetdisconnected"),
      );
      await Promise.all(sockets.splice(0).map((socket) => socket.close()));
    } else {
      await page.unroute(isApiUrl);
    }
    await page.evaluate(
      (type) => window.dispatchEvent(new Event(type)),
      isOffline ? "offline" : "online",
    );
  };
}
