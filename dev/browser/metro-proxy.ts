import type { RequestHandler } from "express";

interface CachedResponse {
  contentType: string;
  body: Buffer;
}

async function fetchFromMetro(url: URL): Promise<CachedResponse> {
  const response = await fetch(url).catch(() => {
    throw new Error(`PREVIEW_URL is unreachable at ${url.origin}`);
  });
  if (!response.ok)
    throw new Error(
      `${url.pathname} returned ${response.status}: ${(await response.text()).slice(0, 2000)}`,
    );
  return {
    contentType:
      response.headers.get("Content-Type") ?? "application/octet-stream",
    body: Buffer.from(await response.arrayBuffer()),
  };
}

/**
 * Fetches each file from Metro once, so that a whole run sees one version of the code and Metro
 * serializes the bundle once. Rejects with Metro's error if the bundle does not build.
 */
export async function createMetroProxy(
  metroUrl: string,
): Promise<RequestHandler> {
  const cache = new Map<string, CachedResponse>();

  async function getResponse(path: string): Promise<CachedResponse> {
    const response =
      cache.get(path) ??
      (await fetchFromMetro(new URL(new URL(metroUrl).origin + path)));
    cache.set(path, response);
    return response;
  }

  const html = (await getResponse("/")).body.toString();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (!bundlePath) throw new Error(`The page at ${metroUrl} loads no bundle`);
  await getResponse(bundlePath);

  return async (request, response) => {
    const { contentType, body } = await getResponse(request.url);
    response.type(contentType).end(body);
  };
}
