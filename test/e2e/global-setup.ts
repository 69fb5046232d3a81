import { startPreviewServer } from "../../dev/browser/preview-server";

/** Serves one preview for all workers, and returns the global teardown. */
export default async function servePreview() {
  const preview = await startPreviewServer();
  process.env.PREVIEW_URL = preview.url;
  return preview.close;
}
